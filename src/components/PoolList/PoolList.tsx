import type { Client } from '@cuemark/domain';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PoolQuery } from '../../hooks/useOrganizationQueries';
import { useTheme } from '../../theme';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { MinorEmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { LoadingState } from '../LoadingState';
import { useAsyncAction } from '../useAsyncAction';
import { VirtualList } from '../VirtualList';

interface PoolStatusProps {
  query: PoolQuery;
  isSearching: boolean;
}

interface PoolListProps extends PoolStatusProps {
  renderClient: (client: Client) => ReactElement;
}

function PoolStatus({ query, isSearching }: PoolStatusProps) {
  if (!useIsOnline()) {
    return (
      <MinorEmptyState icon={WifiOff} message="You're offline. The pool loads when you're connected again." />
    );
  }
  if (query.isPending || query.isFetchingNextPage) return <LoadingState label="Loading the pool" />;
  if (query.isError)
    return <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />;
  if (query.data.length > 0) return null;
  return isSearching ? (
    <MinorEmptyState
      icon={SearchX}
      message="No client in the pool matches. Try a name, phone number or area."
    />
  ) : (
    <MinorEmptyState
      icon={Inbox}
      message="The pool is empty. Released clients appear here for anyone to claim."
    />
  );
}

/** The public pool, read from the server page by page. */
export function PoolList({ query, isSearching, renderClient }: PoolListProps) {
  const { sizes } = useTheme();
  const [refreshPool, isRefreshing] = useAsyncAction(() => query.refetch());
  return (
    <VirtualList
      data={query.data ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderClient(item)}
      ListFooterComponent={<PoolStatus query={query} isSearching={isSearching} />}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
      refreshing={isRefreshing}
      onRefresh={refreshPool}
      contentContainerStyle={{ paddingBottom: sizes.listBottomPadding }}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
