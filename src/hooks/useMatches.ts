import { type Client, findMatches, type Match, type Product, rankByBudgetAndKeywords } from '@cuemark/domain';
import { useMemo } from 'react';
import { useClients, useProducts } from './useWorkspaceRecords';

/** Pairs `record` with the products or clients of its own workspace. */
export function useMatches(record: Client | Product, mode: 'matches' | 'find'): Match[] {
  const clients = useClients(record.orgId);
  const products = useProducts(record.orgId);
  return useMemo(() => {
    const getMatches = mode === 'find' ? rankByBudgetAndKeywords : findMatches;
    return 'needs' in record ? getMatches([record], products) : getMatches(clients, [record]);
  }, [record, mode, clients, products]);
}
