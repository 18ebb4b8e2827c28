import type { LocalDatabase } from '../storage';
import { getKnownAreas } from './productList';

export function readKnownAreas(database: LocalDatabase, orgId: string | null): string[] {
  return getKnownAreas(
    database.getTable('products').findBy('orgId', orgId),
    database.getTable('clients').findBy('orgId', orgId),
  );
}
