import type { Client } from '@cuemark/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { View } from 'react-native';
import { searchClients } from '../../clients';
import { Checkbox, ListRow, MinorEmptyState, PoolList, VirtualList } from '../../components';
import { useMemberName } from '../../hooks/useMemberName';
import { usePoolQuery } from '../../hooks/useOrganizationQueries';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import { useClients, useValueMask } from '../../hooks/useWorkspaceRecords';
import { formatDate } from '../../utils/format';
import { useStyles } from './AssignClientsScreen.styles';

interface SelectionProps {
  selection: readonly Client[];
  onChange: (selection: readonly Client[]) => void;
}

interface SelectorProps extends SelectionProps {
  orgId: string;
  query: string;
}

/** The checkbox state of a group of clients, and the handler that selects or deselects all of them. */
function bindSelection({ selection, onChange }: SelectionProps, clients: readonly Client[]) {
  const clientIds = new Set(clients.map(({ id }) => id));
  const otherClients = selection.filter(({ id }) => !clientIds.has(id));
  const checked = selection.length - otherClients.length === clients.length;
  return { checked, onChange: () => onChange(checked ? otherClients : [...otherClients, ...clients]) };
}

function SelectAllRow({ clients, ...selectionProps }: SelectionProps & { clients: readonly Client[] }) {
  const styles = useStyles();
  if (clients.length === 0) return null;
  return (
    <View style={styles.selectAll}>
      <Checkbox label={`Select all ${clients.length} listed`} {...bindSelection(selectionProps, clients)} />
    </View>
  );
}

function SelectableRow({ client, ...selectionProps }: SelectionProps & { client: Client }) {
  const assigneeName = useMemberName(client.orgId, client.assigneeId) ?? 'You';
  const binding = bindSelection(selectionProps, [client]);
  const activity =
    client.lastFollowUpAt === null
      ? 'No follow-up yet'
      : `Last follow-up ${formatDate(client.lastFollowUpAt)}`;
  return (
    <ListRow
      title={client.name}
      subtitle={client.inPool ? activity : `${assigneeName} · ${activity}`}
      selected={binding.checked}
      onPress={binding.onChange}
      trailing={<Checkbox label={client.name} labelHidden {...binding} />}
    />
  );
}

export function PooledClientSelector({ orgId, query, ...selectionProps }: SelectorProps) {
  const poolQuery = usePoolQuery(orgId, query);
  return (
    <>
      <SelectAllRow clients={poolQuery.data ?? []} {...selectionProps} />
      <PoolList
        query={poolQuery}
        isSearching={query !== ''}
        renderClient={(client) => <SelectableRow client={client} {...selectionProps} />}
      />
    </>
  );
}

/** A null `assigneeId` lists the clients of every member whom the user manages. */
export function AssignedClientSelector({
  orgId,
  query,
  assigneeId,
  ...selectionProps
}: SelectorProps & { assigneeId: string | null }) {
  const allClients = useClients(orgId);
  const maskValues = useValueMask(useWorkspaceById(orgId));
  const clients = useMemo(
    () =>
      searchClients(allClients, query, maskValues).filter(
        (client) => assigneeId === null || client.assigneeId === assigneeId,
      ),
    [allClients, assigneeId, query, maskValues],
  );
  return (
    <>
      <SelectAllRow clients={clients} {...selectionProps} />
      <VirtualList
        data={clients}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SelectableRow client={item} {...selectionProps} />}
        ListEmptyComponent={
          <MinorEmptyState icon={SearchX} message="No clients found. Try another member, or the pool." />
        }
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}
