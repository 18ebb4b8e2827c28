import { cacheClientCriteria, cacheClientIdentity, cacheProductCriteria, toCalendarDate } from '@cuemark/domain';
import { cacheClientListKeys, cacheDealTally, excludePooledClients, getFigureContext, groupFollowUpsByClientId } from '../clients';
import { groupByDuplicateKey } from '../duplicates';
import { cacheProductListKeys } from '../products';
import { readKnownAreas } from '../products/readKnownAreas';
import type { LocalDatabase } from '../storage';
import { deferCall } from '../utils/deferCall';
import { runInBackground } from '../utils/logError';
import { TimeSlicer } from '../utils/TimeSlicer';
import { waitForState } from '../utils/waitForState';
import { getNameWords, groupByFirstName } from '../visits';
import { readWorkspace } from '../workspaces';
import type { AccountContext } from './accountContext';
import type { NoteServices } from './noteServices';

const RECORD_BATCH_SIZE = 16;

const listOrgIds = (database: LocalDatabase) => [
  null,
  ...database
    .getTable('organizations')
    .getAll()
    .map(({ id }) => id),
];

async function warmListCaches(database: LocalDatabase, slicer: TimeSlicer): Promise<void> {
  for (const name of ['clients', 'followUps', 'products'] as const)
    await database.getTable(name).preload('orgId');
  await slicer.visitItems(database.getTable('clients').getAll(), RECORD_BATCH_SIZE, cacheClientListKeys);
  await slicer.visitItems(database.getTable('products').getAll(), RECORD_BATCH_SIZE, cacheProductListKeys);
  await slicer.visitItems(listOrgIds(database), 1, (orgId) =>
    groupFollowUpsByClientId(database.getTable('followUps').findBy('orgId', orgId)),
  );
}

async function warmDetailCaches(database: LocalDatabase, slicer: TimeSlicer): Promise<void> {
  for (const name of ['notes', 'followUps', 'tasks'] as const) {
    await database.getTable(name).preload('clientId');
    await slicer.yieldIfDue();
  }
  const clients = database.getTable('clients');
  await slicer.visitItems(database.getTable('products').getAll(), RECORD_BATCH_SIZE, cacheProductCriteria);
  for (const cacheValue of [cacheClientCriteria, cacheClientIdentity, getNameWords])
    await slicer.visitItems(clients.getAll(), RECORD_BATCH_SIZE, cacheValue);
  for (const groupClients of [groupByDuplicateKey, groupByFirstName])
    await slicer.visitItems(listOrgIds(database), 1, (orgId) => groupClients(clients.findBy('orgId', orgId)));
  await slicer.visitItems(listOrgIds(database), 1, (orgId) => readKnownAreas(database, orgId));
}

function warmPipelineCache({ database, preferences, dependencies: { clock } }: AccountContext): Promise<void> {
  const workspace = readWorkspace(database, preferences.getState().selectedOrgId, clock.getTimeZone());
  return cacheDealTally(
    excludePooledClients(database.getTable('clients').findBy('orgId', workspace.orgId)),
    getFigureContext(workspace, toCalendarDate(clock.now(), workspace.timeZone)),
  );
}

/** Computes in short slices what the first search, list or match would otherwise compute all at once. */
export async function warmCaches(
  context: AccountContext & NoteServices,
  onListsReady: () => void,
): Promise<void> {
  const { database, search, onDispose } = context;
  const waitForRendering = () => new Promise<void>((resolve) => onDispose(deferCall(resolve)));
  await waitForRendering();
  runInBackground('Opening the search index', search.openIndex());
  // Notes is the visible tab, so its search comes first.
  await waitForState(search.store, ({ pendingCount }) => pendingCount === 0);
  await waitForRendering();
  const slicer = new TimeSlicer();
  await warmListCaches(database, slicer);
  onListsReady();
  await warmDetailCaches(database, slicer);
  await warmPipelineCache(context);
}
