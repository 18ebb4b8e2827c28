import { type Client, type Figure, formatMoney } from '@cuemark/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useMemo } from 'react';
import { canEditRecord, formatCount, selectFigureClients, sortDeals } from '../../clients';
import { DealRow, IconButton, MinorEmptyState, Text, VirtualList } from '../../components';
import type { PipelineClients } from '../../hooks/usePipelineClients';
import { useStyles } from './PipelineScreen.styles';

interface StageDealsProps {
  figure: Figure;
  pipeline: PipelineClients;
  onEdit: (client: Client) => void;
}

export function StageDeals({
  figure,
  pipeline: { workspace, clients, figureContext },
  onEdit,
}: StageDealsProps) {
  const styles = useStyles();
  const deals = useMemo(
    () => sortDeals(selectFigureClients(clients, figure.key, figureContext)),
    [clients, figure.key, figureContext],
  );
  if (deals.length === 0)
    return (
      <MinorEmptyState icon={SquareKanban} message="No deals here. Change a deal's stage to move it here." />
    );
  return (
    <VirtualList
      data={deals}
      keyExtractor={({ client }) => client.id}
      renderItem={({ item }) => (
        <DealRow
          summary={item}
          currency={workspace.currency}
          today={figureContext.today}
          trailing={
            canEditRecord(workspace, item.client) && (
              <IconButton
                icon={Pencil}
                color="accent"
                label={`Update the deal with ${item.client.name}`}
                onPress={() => onEdit(item.client)}
              />
            )
          }
        />
      )}
      ListHeaderComponent={
        <Text variant="label" color="textSecondary" style={styles.total}>
          {`${formatCount(figure.count, 'deal')} worth ${formatMoney(figure.value, workspace.currency)}`}
        </Text>
      }
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
