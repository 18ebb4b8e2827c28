import { AppError, hasErrorCode } from '@cuemark/domain';
import { hashKey, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import type { NetworkMonitor, Observable } from '../types';
import { getObjectId } from '../utils/getObjectId';
import { logError } from '../utils/logError';

const MAX_RETRY_COUNT = 3;

/** At launch, a screen can open before Firebase Auth has restored its user. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < MAX_RETRY_COUNT && hasErrorCode(error, 'unauthenticated');
}

/**
 * Caches asynchronous reads for as long as a screen shows them. A mounted `useQuery` keeps its first client and
 * screens stay mounted at sign-in, so all accounts share one client, and every key hash includes the session.
 */
export function createQueryClient(sessionStore: Observable<object>, network: NetworkMonitor): QueryClient {
  onlineManager.setEventListener((setOnline) => {
    setOnline(network.getState().isOnline);
    return network.subscribe(({ isOnline }) => setOnline(isOnline));
  });
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, { queryKey: [queryName] }) {
        if (!(error instanceof AppError)) logError(`Query ${String(queryName)}`, error);
      },
    }),
    defaultOptions: {
      queries: {
        queryKeyHashFn: (queryKey) => hashKey([getObjectId(sessionStore.getState()), ...queryKey]),
        // Most queries read local files. One that needs the server is disabled while offline.
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: shouldRetryQuery,
        gcTime: 0,
      },
    },
  });
  sessionStore.subscribe(() => queryClient.clear());
  return queryClient;
}
