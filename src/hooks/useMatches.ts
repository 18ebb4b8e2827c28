import {
  type Client,
  findMatches,
  type Match,
  type Product,
  rankByBudgetAndKeywords,
  sortMatchesByTier,
} from '@cuemark/domain';
import { useDeferredValue, useMemo } from 'react';
import { useWorkspaceById } from './useWorkspace';
import { useClients, useProducts, useValueMask } from './useWorkspaceRecords';

/** Pairs `record` with the products or clients of its own workspace. A change of `record` is shown first. */
export function useMatches(record: Client | Product, mode: 'matches' | 'find'): Match[] {
  const maskValues = useValueMask(useWorkspaceById(record.orgId));
  const subject = maskValues(useDeferredValue(record));
  const clients = useDeferredValue(useClients(record.orgId));
  const products = useDeferredValue(useProducts(record.orgId));
  return useMemo(() => {
    const getMatches = mode === 'find' ? rankByBudgetAndKeywords : findMatches;
    return sortMatchesByTier(
      'needs' in subject
        ? getMatches([subject], products.map(maskValues))
        : getMatches(clients.map(maskValues), [subject]),
    );
  }, [subject, mode, clients, products, maskValues]);
}
