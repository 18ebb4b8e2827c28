import { cacheClientCriteria, cacheClientIdentity, cacheProductCriteria } from '@cuemark/domain';
import { cacheClientListKeys, cacheClientOrder, groupFollowUpsByClientId } from '../clients';
import { cacheProductListKeys, cacheProductOrder } from '../products';
import type { LocalDatabase } from '../storage';
import { runInBackground } from '../utils/logError';
import { TimeSlicer } from '../utils/TimeSlicer';
import { waitForState } from '../utils/waitForState';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import type { AccountContext } from './accountContext';
import type { NoteServices } from './noteServices';

const RECORD_BATCH_SIZE = 16;

async function loadTables(database: LocalDatabase, slicer: TimeSlicer): Promise<void> {
  for (const name of ['clients', 'todos', 'followUps', 'products'] as const) {
    await database.getTable(name).preload();
    await slicer.yieldIfDue();
    // An index is built when it is first used.
    database.getTable(name).findBy('orgId', null);
    await slicer.yieldIfDue();
  }
}

async function warmListCaches(database: LocalDatabase, slicer: TimeSlicer): Promise<void> {
  const clients = database.getTable('clients');
  const products = database.getTable('products');
  await slicer.visitItems(clients.getAll(), RECORD_BATCH_SIZE, cacheClientListKeys);
  await slicer.visitItems(products.getAll(), RECORD_BATCH_SIZE, cacheProductListKeys);
  const organizations = database.getTable('organizations').getAll();
  for (const orgId of [null, ...organizations.map(({ id }) => id)]) {
    groupFollowUpsByClientId(database.getTable('followUps').findBy('orgId', orgId));
    await slicer.yieldIfDue();
    await cacheClientOrder(
      clients.findBy('orgId', orgId).filter(({ inPool }) => !inPool),
      slicer,
    );
    await cacheProductOrder(products.findBy('orgId', orgId), slicer);
  }
}

async function warmDetailCaches(database: LocalDatabase, slicer: TimeSlicer): Promise<void> {
  for (const name of ['notes', 'followUps', 'tasks'] as const) {
    await database.getTable(name).preload();
    database.getTable(name).findBy('clientId', '');
    await slicer.yieldIfDue();
  }
  const clients = database.getTable('clients');
  await slicer.visitItems(clients.getAll(), RECORD_BATCH_SIZE, cacheClientCriteria);
  await slicer.visitItems(database.getTable('products').getAll(), RECORD_BATCH_SIZE, cacheProductCriteria);
  await slicer.visitItems(clients.getAll(), RECORD_BATCH_SIZE, cacheClientIdentity);
}

/** Computes in short slices what the first search, list or match would otherwise compute all at once. */
export async function warmCaches(
  { database, search }: AccountContext & NoteServices,
  onListsReady: () => void,
): Promise<void> {
  await yieldToEventLoop();
  const slicer = new TimeSlicer();
  runInBackground('Opening the search index', search.openIndex());
  await loadTables(database, slicer);
  // Notes is the visible tab, so its search comes first.
  await waitForState(search.store, ({ pendingCount }) => pendingCount === 0);
  await warmListCaches(database, slicer);
  onListsReady();
  await warmDetailCaches(database, slicer);
}
