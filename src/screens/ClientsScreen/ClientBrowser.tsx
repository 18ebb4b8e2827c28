import { type Client, CLIENT_STATUS_LABELS } from '@cuemark/domain';
import { useDeferredValue, useMemo, useState } from 'react';
import {
  type ClientFilter,
  type ClientQuery,
  type ClientSortOrder,
  queryClients,
  summarizeClients,
} from '../../clients';
import { ClientRow } from '../../components/ClientRow';
import { QueryList } from '../../components/QueryList';
import { useRecordsBy } from '../../hooks/useRecords';
import { useRiskContext } from '../../hooks/useRiskContext';
import type { Workspace } from '../../workspaces';
import { TodaySection } from './TodaySection';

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

export function ClientBrowser({ clients, workspace }: { clients: readonly Client[]; workspace: Workspace }) {
  const [query, setQuery] = useState<ClientQuery>({ text: '', filter: 'all', sortOrder: 'name' });
  const deferredQuery = useDeferredValue(query);
  // A save on a covering screen is then shown before this list is updated.
  const deferredClients = useDeferredValue(clients);
  const followUps = useRecordsBy('followUps', 'orgId', workspace.orgId);
  const riskContext = useRiskContext(workspace);
  const summaries = useMemo(
    () => summarizeClients(deferredClients, followUps, riskContext),
    [deferredClients, followUps, riskContext],
  );
  const results = useMemo(() => queryClients(summaries, deferredQuery), [summaries, deferredQuery]);

  return (
    <QueryList
      noun="clients"
      filterLabels={FILTER_LABELS}
      sortLabels={SORT_LABELS}
      query={query}
      onQueryChange={setQuery}
      items={results}
      getKey={({ client }) => client.id}
      renderItem={({ client, risk }) => (
        <ClientRow client={client} priority={risk.priority} today={riskContext.today} />
      )}
      unfilteredHeader={
        <TodaySection clients={deferredClients} userId={workspace.userId} today={riskContext.today} />
      }
    />
  );
}
