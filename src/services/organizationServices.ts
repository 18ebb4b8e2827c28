import { hasErrorCode } from '@cuemark/domain';
import { QueryClient } from '@tanstack/react-query';
import { OrganizationApi, startDisplayNameSync } from '../organizations';
import type { AccountContext } from './accountContext';
import type { SyncServices } from './syncServices';

const MAX_QUERY_RETRY_COUNT = 3;

export interface OrganizationServices {
  organizationApi: OrganizationApi;
  /** Holds what is read from the server and not replicated, for as long as a screen shows it. */
  queryClient: QueryClient;
}

/** At launch, a screen can open before Firebase Auth has restored its user. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < MAX_QUERY_RETRY_COUNT && hasErrorCode(error, 'unauthenticated');
}

export function createOrganizationServices({
  dependencies: { network },
  server,
  database,
  sync,
  onDispose,
}: AccountContext & SyncServices): OrganizationServices {
  const organizationApi = new OrganizationApi(server, network, sync);
  const queryClient = new QueryClient({
    // The app's own network monitor enables the queries.
    defaultOptions: { queries: { networkMode: 'always', retry: shouldRetryQuery, gcTime: 0 } },
  });
  onDispose(() => queryClient.clear());
  onDispose(startDisplayNameSync({ database, network, sync, organizationApi }));
  return { organizationApi, queryClient };
}
