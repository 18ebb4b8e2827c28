import { useMemo } from 'react';
import { type DatabaseReader, observeQueries } from '../storage';
import { useServices } from './useServices';
import { useSubscription } from './useSubscription';

/** The database for queries during a render. A change of any result renders again, with a new reader. */
export function useDatabaseReader(): DatabaseReader {
  const { database } = useServices();
  const queries = useMemo(() => observeQueries(database), [database]);
  return useSubscription(queries, queries.getState);
}
