import { cacheClientCriteria, cacheProductCriteria, SECOND_MS } from '@cuemark/domain';
import { cacheClientListKeys } from '../clients';
import { cacheProductListKeys } from '../products';
import type { LocalDatabase } from '../storage';
import { runInBackground } from '../utils/logError';
import { mapInSlices } from '../utils/mapInSlices';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import type { AccountContext } from './accountContext';
import type { NoteServices } from './noteServices';

/** Keeps this work out of start-up. */
const WARM_UP_DELAY_MS = 2 * SECOND_MS;

async function warmRecordCaches(database: LocalDatabase): Promise<void> {
  // A table is parsed, and an index built, when it is first read.
  for (const name of ['clients', 'followUps', 'todos', 'products'] as const) {
    database.getTable(name).findBy('orgId', null);
    await yieldToEventLoop();
  }
  const clients = database.getTable('clients').getAll();
  const products = database.getTable('products').getAll();
  await mapInSlices(clients, cacheClientListKeys);
  await mapInSlices(products, cacheProductListKeys);
  await mapInSlices(clients, cacheClientCriteria);
  await mapInSlices(products, cacheProductCriteria);
}

/** Computes in short slices what the first search, list or match would otherwise compute all at once. */
export function scheduleCacheWarmUp({ database, search, onDispose }: AccountContext & NoteServices): void {
  const timeout = setTimeout(
    () => runInBackground('Warming caches', Promise.all([search.openIndex(), warmRecordCaches(database)])),
    WARM_UP_DELAY_MS,
  );
  onDispose(() => clearTimeout(timeout));
}
