import type { CalendarDate } from '@cuemark/domain';
import { useCallback } from 'react';
import { type ClientSummary, queryClients } from '../../clients';
import { ClientRow, PickerSheet } from '../../components';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useValueMask } from '../../hooks/useWorkspaceRecords';

export interface DrillDown {
  title: string;
  clientIds: readonly string[];
}

interface DrillDownSheetProps {
  /** The sheet is open while this is set. */
  drillDown: DrillDown | null;
  clients: readonly ClientSummary[];
  today: CalendarDate;
  onClose: () => void;
}

/** The clients behind a figure, the highest risk first. */
export function DrillDownSheet({ drillDown, clients, today, onClose }: DrillDownSheetProps) {
  const maskValues = useValueMask(useWorkspace());
  const findClients = useCallback(
    (text: string) => {
      const clientIds = new Set(drillDown?.clientIds);
      const summaries = clients.filter(({ client }) => clientIds.has(client.id));
      return queryClients(summaries, { text, filter: 'all', sortOrder: 'risk' }, maskValues).map(
        (summary) => ({
          ...summary,
          id: summary.client.id,
        }),
      );
    },
    [drillDown, clients, maskValues],
  );
  return (
    <PickerSheet
      visible={drillDown !== null}
      title={drillDown?.title ?? ''}
      searchLabel="Search clients"
      emptyMessage="None of your team's current clients is behind this figure."
      findItems={findClients}
      renderItem={({ client, risk }) => <ClientRow client={client} priority={risk.priority} today={today} />}
      onClose={onClose}
    />
  );
}
