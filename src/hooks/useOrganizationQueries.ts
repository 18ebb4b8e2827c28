import { SECOND_MS } from '@cuemark/domain';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { createClientPredicate } from '../clients';
import type { OrganizationApi, PoolPage } from '../organizations';
import { useIsOnline } from './useIsOnline';
import { useObservable } from './useObservable';
import { useServices } from './useServices';
import { useWorkspaceById } from './useWorkspace';
import { useValueMask } from './useWorkspaceRecords';

const REFETCH_INTERVAL_MS = 15 * SECOND_MS;

/** A query polls while its screen is shown, and reads again on return to it and after an outage. */
function usePollingOptions() {
  const isOnline = useIsOnline();
  const isForeground = useObservable(useServices().dependencies.lifecycle, (state) => state.isForeground);
  return { enabled: useIsFocused() && isOnline && isForeground, refetchInterval: REFETCH_INTERVAL_MS };
}

export function useOrganizationQuery<Result>(
  queryKey: readonly unknown[],
  readResult: ((api: OrganizationApi) => Promise<Result>) | null,
) {
  const { organizationApi } = useServices();
  return useQuery({
    queryKey,
    queryFn: readResult ? () => readResult(organizationApi) : skipToken,
    ...usePollingOptions(),
  });
}

export function usePoolQuery(orgId: string, searchText: string) {
  const { organizationApi } = useServices();
  const maskValues = useValueMask(useWorkspaceById(orgId));
  // The server's index also holds the values of hidden fields.
  const joinPages = useCallback(
    ({ pages }: { pages: PoolPage[] }) =>
      pages.flatMap(({ clients }) => clients).filter(createClientPredicate(searchText, maskValues)),
    [searchText, maskValues],
  );
  return useInfiniteQuery({
    queryKey: ['pool', orgId, searchText],
    queryFn: ({ pageParam }) => organizationApi.readPoolPage(orgId, searchText, pageParam),
    initialPageParam: null as PoolPage['nextCursor'],
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    select: joinPages,
    ...usePollingOptions(),
  });
}

export type PoolQuery = ReturnType<typeof usePoolQuery>;
