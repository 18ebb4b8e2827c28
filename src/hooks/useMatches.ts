import { type Client, findMatches, type Match, type Product, rankByBudgetAndKeywords } from '@cuemark/domain';
import { useDeferredValue, useMemo } from 'react';
import { useClients, useProducts } from './useWorkspaceRecords';

/** Pairs `record` with the products or clients of its own workspace. A change of `record` is shown first. */
export function useMatches(record: Client | Product, mode: 'matches' | 'find'): Match[] {
  const subject = useDeferredValue(record);
  const clients = useDeferredValue(useClients(record.orgId));
  const products = useDeferredValue(useProducts(record.orgId));
  return useMemo(() => {
    const getMatches = mode === 'find' ? rankByBudgetAndKeywords : findMatches;
    return 'needs' in subject ? getMatches([subject], products) : getMatches(clients, [subject]);
  }, [subject, mode, clients, products]);
}
