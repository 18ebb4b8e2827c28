import { type Client, CLIENT_STATUS_LABELS } from '@cuemark/domain';
import { useCallback, useDeferredValue, useMemo } from 'react';
import {
  type ClientFilter,
  type ClientQuery,
  type ClientSortOrder,
  type ClientSummary,
  queryClients,
  summarizeClients,
} from '../../clients';
import { ClientRow, QueryList } from '../../components';
import { useRecordsBy } from '../../hooks/useRecords';
import { useReleaseWarnings } from '../../hooks/useReleaseWarnings';
import { useRiskContext } from '../../hooks/useRiskContext';
import { useValueMask } from '../../hooks/useWorkspaceRecords';
import type { Workspace } from '../../workspaces';
import { AgendaSummary } from './AgendaSummary';
import { ReleaseBanner } from './ReleaseBanner';

const FILTER_LABELS: Record<ClientFilter, string> = {
  all: 'All',
  at_risk: 'At risk',
  ...CLIENT_STATUS_LABELS,
};
const SORT_LABELS: Record<ClientSortOrder, string> = {
  name: 'Name',
  risk: 'Highest risk',
  next_follow_up: 'Next follow-up',
  newest: 'Newest',
};

const getClientKey = ({ client }: ClientSummary) => client.id;

export function ClientBrowser({ clients, workspace }: { clients: readonly Client[]; workspace: Workspace }) {
  const deferredClients = useDeferredValue(clients);
  const followUps = useRecordsBy('followUps', 'orgId', workspace.orgId);
  const riskContext = useRiskContext(workspace);
  const summaries = useMemo(
    () => summarizeClients(deferredClients, followUps, riskContext),
    [deferredClients, followUps, riskContext],
  );
  const { today } = riskContext;
  const maskValues = useValueMask(workspace);
  const findClients = useCallback(
    (query: ClientQuery) => queryClients(summaries, query, maskValues),
    [summaries, maskValues],
  );
  const renderClient = useCallback(
    ({ item }: { item: ClientSummary }) => (
      <ClientRow client={item.client} priority={item.risk.priority} today={today} />
    ),
    [today],
  );
  const releaseWarnings = useDeferredValue(useReleaseWarnings(workspace, workspace.userId));
  const listHeader = useMemo(
    () => (
      <>
        <ReleaseBanner warnings={releaseWarnings} />
        <AgendaSummary />
      </>
    ),
    [releaseWarnings],
  );

  return (
    <QueryList
      noun="clients"
      filterLabels={FILTER_LABELS}
      sortLabels={SORT_LABELS}
      findItems={findClients}
      getKey={getClientKey}
      renderItem={renderClient}
      unfilteredHeader={listHeader}
    />
  );
}
