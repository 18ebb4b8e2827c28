import {
  type Client,
  findMatches,
  type Match,
  memoizeByRecord,
  type Product,
  rankByBudgetAndKeywords,
  sortMatchesByTier,
  type ValueMask,
} from '@cuemark/domain';
import { useDeferredValue, useMemo } from 'react';
import { createIncrementalMap } from '../utils/incrementalLists';
import { useWorkspaceById } from './useWorkspace';
import { useClients, useProducts, useValueMask } from './useWorkspaceRecords';

const getListMasks = memoizeByRecord((maskValues: ValueMask) => ({
  maskClients: createIncrementalMap<Client, Client>(maskValues),
  maskProducts: createIncrementalMap<Product, Product>(maskValues),
}));

/** Pairs `record` with the products or clients of its own workspace. A change of `record` is shown first. */
export function useMatches(record: Client | Product, mode: 'matches' | 'find'): Match[] {
  const maskValues = useValueMask(useWorkspaceById(record.orgId));
  const subject = maskValues(useDeferredValue(record));
  const clients = useClients(record.orgId);
  const products = useProducts(record.orgId);
  const matchedClients = useDeferredValue('needs' in record ? undefined : clients);
  const matchedProducts = useDeferredValue('needs' in record ? products : undefined);
  return useMemo(() => {
    const getMatches = mode === 'find' ? rankByBudgetAndKeywords : findMatches;
    const { maskClients, maskProducts } = getListMasks(maskValues);
    return sortMatchesByTier(
      'needs' in subject
        ? getMatches([subject], maskProducts(matchedProducts ?? []))
        : getMatches(maskClients(matchedClients ?? []), [subject]),
    );
  }, [subject, mode, matchedClients, matchedProducts, maskValues]);
}
