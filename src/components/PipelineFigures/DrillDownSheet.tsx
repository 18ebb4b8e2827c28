import { useCallback } from 'react';
import { type ClientSummary, queryClients, selectFigureClients, sortDeals } from '../../clients';
import { useIsDownloading } from '../../hooks/useIsDownloading';
import type { PipelineClients } from '../../hooks/usePipelineClients';
import { useValueMask } from '../../hooks/useWorkspaceRecords';
import { ClientRow } from '../ClientRow';
import { PickerSheet } from '../PickerSheet';
import { Text } from '../Text';
import { DealRow } from './DealRow';

/** Selects the clients that meet each of the given criteria. */
export interface DrillDown {
  title: string;
  figureKey?: string;
  assigneeId?: string;
  clientIds?: ReadonlySet<string | null>;
  /** Lists values and close dates instead of follow-ups by risk. */
  showsDeals?: boolean;
}

interface DrillDownSheetProps {
  /** The sheet is open while this is set. */
  drillDown: DrillDown | null;
  pipeline: PipelineClients;
  onClose: () => void;
}

/** The clients behind a figure. */
export function DrillDownSheet({ drillDown, pipeline, onClose }: DrillDownSheetProps) {
  const { workspace, clients, figureContext } = pipeline;
  const { today } = figureContext;
  const {
    title = '',
    figureKey = 'all',
    assigneeId,
    clientIds,
    showsDeals,
  }: Partial<DrillDown> = drillDown ?? {};
  const maskValues = useValueMask(workspace);
  const isDownloading = useIsDownloading('clients');
  const findClients = useCallback(
    (text: string) => {
      const candidates = clients.filter(
        ({ client }) =>
          (!assigneeId || client.assigneeId === assigneeId) && (!clientIds || clientIds.has(client.id)),
      );
      const summaries = queryClients(
        selectFigureClients(candidates, figureKey, figureContext),
        { text, filter: 'all', sortOrder: showsDeals ? 'name' : 'risk' },
        maskValues,
      );
      return (showsDeals ? sortDeals(summaries) : summaries).map((summary) => ({
        id: summary.client.id,
        summary,
      }));
    },
    [clients, figureContext, figureKey, assigneeId, clientIds, showsDeals, maskValues],
  );

  function renderClient({ summary }: { summary: ClientSummary }) {
    if (showsDeals) return <DealRow summary={summary} currency={workspace.currency} today={today} />;
    return <ClientRow client={summary.client} priority={summary.risk.priority} today={today} />;
  }

  return (
    <PickerSheet
      visible={drillDown !== null}
      title={title}
      searchLabel="Search clients"
      emptyMessage="No current client is behind this figure."
      findItems={findClients}
      renderItem={renderClient}
      footer={
        isDownloading && (
          <Text variant="supporting" color="textSecondary">
            More clients appear here as they download.
          </Text>
        )
      }
      onClose={onClose}
    />
  );
}
