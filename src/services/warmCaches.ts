import {
  cacheClientCriteria,
  cacheClientIdentity,
  cacheProductCriteria,
  getValueMask,
  toCalendarDate,
} from '@cuemark/domain';
import {
  cacheClientListKeys,
  cacheDealTally,
  excludePooledClients,
  getFigureContext,
  groupFollowUpsByClientId,
} from '../clients';
import { groupByDuplicateKey } from '../duplicates';
import { cacheProductListKeys, getKnownAreas } from '../products';
import type { LocalDatabase } from '../storage';
import { deferCall } from '../utils/deferCall';
import { runInBackground } from '../utils/logError';
import { TimeSlicer } from '../utils/TimeSlicer';
import { waitForState } from '../utils/waitForState';
import { getNameWords, groupByFirstName } from '../visits';
import { readWorkspace, type Workspace } from '../workspaces';
import type { AccountContext } from './accountContext';
import type { NoteServices } from './noteServices';

const RECORD_BATCH_SIZE = 16;

async function warmListCaches(database: LocalDatabase, slicer: TimeSlicer): Promise<void> {
  for (const name of ['clients', 'followUps', 'products'] as const)
    await database.getTable(name).preload('orgId');
  await slicer.visitItems(database.getTable('clients').getAll(), RECORD_BATCH_SIZE, cacheClientListKeys);
  await slicer.visitItems(database.getTable('products').getAll(), RECORD_BATCH_SIZE, cacheProductListKeys);
  const organizations = database.getTable('organizations').getAll();
  await slicer.visitItems([null, ...organizations.map(({ id }) => id)], 1, (orgId) =>
    groupFollowUpsByClientId(database.getTable('followUps').findBy('orgId', orgId)),
  );
}

/** Only for one workspace, because these caches take about as much memory as the records. */
async function warmDetailCaches(
  database: LocalDatabase,
  workspace: Workspace,
  now: number,
  slicer: TimeSlicer,
): Promise<void> {
  for (const name of ['notes', 'followUps', 'tasks'] as const) {
    await database.getTable(name).preload('clientId');
    await slicer.yieldIfDue();
  }
  const { orgId, timeZone } = workspace;
  const clients = database.getTable('clients').findBy('orgId', orgId);
  const products = database.getTable('products').findBy('orgId', orgId);
  const maskValues = getValueMask(database.getTable('fieldDefs').getAll(), workspace);
  await slicer.visitItems(products, RECORD_BATCH_SIZE, (product) =>
    cacheProductCriteria(maskValues(product)),
  );
  await slicer.visitItems(clients, RECORD_BATCH_SIZE, (client) => {
    cacheClientCriteria(maskValues(client));
    cacheClientIdentity(client);
    getNameWords(client);
  });
  await slicer.visitItems([groupByDuplicateKey, groupByFirstName], 1, (groupClients) =>
    groupClients(clients),
  );
  getKnownAreas(products, clients);
  await cacheDealTally(
    excludePooledClients(clients),
    getFigureContext(workspace, toCalendarDate(now, timeZone)),
  );
}

/** Computes in short slices what the first search, list or match would otherwise compute all at once. */
export async function warmCaches(
  { database, search, preferences, dependencies: { clock }, onDispose }: AccountContext & NoteServices,
  onListsReady: () => void,
): Promise<void> {
  const waitForRendering = () => new Promise<void>((resolve) => onDispose(deferCall(resolve)));
  await waitForRendering();
  runInBackground('Opening the search index', search.openIndex());
  // Notes is the visible tab, so its search comes first.
  await waitForState(search.store, ({ pendingCount }) => pendingCount === 0);
  await waitForRendering();
  const slicer = new TimeSlicer();
  await warmListCaches(database, slicer);
  onListsReady();
  const workspace = readWorkspace(database, preferences.getState().selectedOrgId, clock.getTimeZone());
  await warmDetailCaches(database, workspace, clock.now(), slicer);
}
