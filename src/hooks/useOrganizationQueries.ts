import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { OrganizationApi, PoolPage } from '../organizations';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** A query reads again each time it is enabled: on return to its screen, and after an outage. */
function useIsQueryEnabled(): boolean {
  const isOnline = useIsOnline();
  return useIsFocused() && isOnline;
}

export function useOrganizationQuery<Result>(
  queryKey: readonly unknown[],
  readResult: (api: OrganizationApi) => Promise<Result>,
) {
  const { organizationApi } = useServices();
  return useQuery({ queryKey, queryFn: () => readResult(organizationApi), enabled: useIsQueryEnabled() });
}

const joinPages = ({ pages }: { pages: PoolPage[] }) => pages.flatMap(({ clients }) => clients);

export function usePoolQuery(orgId: string, searchText: string) {
  const { organizationApi } = useServices();
  return useInfiniteQuery({
    queryKey: ['pool', orgId, searchText],
    queryFn: ({ pageParam }) => organizationApi.readPoolPage(orgId, searchText, pageParam),
    initialPageParam: null as PoolPage['nextCursor'],
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    select: joinPages,
    enabled: useIsQueryEnabled(),
  });
}

export type PoolQuery = ReturnType<typeof usePoolQuery>;
