import {
  COLLECTION_NAMES,
  type CollectionName,
  getCollectionDefinition,
  getParents,
  getWriter,
  mergeRecords,
  splitIntoBatches,
  type SyncRecord,
} from '@cuemark/domain';
import type { LocalDatabase, RecordWriter, ReplicaTransaction } from '../storage';
import { getRecordLabel, getRecordTitle, getRestoredCopyId, MOVED_RECORDS, replaceIds } from '../sync';
import { TimeSlicer } from '../utils/TimeSlicer';
import type { RestoreContext } from './restoreContext';

const TRANSACTION_RECORD_COUNT = 100;

type ExportedRecords = ReadonlyMap<CollectionName, readonly SyncRecord[]>;

/** Such a record has no private form, or a member's device lacks it because it was reassigned or removed. */
function isManagedByOrganization(database: LocalDatabase, collection: CollectionName, { orgId }: SyncRecord) {
  if (!getWriter(collection, null)) return true;
  if (!orgId || !database.getTable('organizationLinks').get(orgId)) return false;
  return (
    getWriter(collection, orgId) !== 'owner' || getCollectionDefinition(collection).orgCallable !== undefined
  );
}

/**
 * Maps the exporting user to this one, and an organisation's record to a private copy that cannot collide with it.
 * That includes a record that moved to an organisation after the export.
 */
async function createIdMap(database: LocalDatabase, records: ExportedRecords): Promise<Map<unknown, string>> {
  const idByExportedId = new Map<unknown, string>();
  const slicer = new TimeSlicer();
  for (const [collection, rows] of records) {
    await slicer.visitItems(rows, TRANSACTION_RECORD_COUNT, (record) => {
      const { id, orgId, ownerId } = record;
      if (ownerId) idByExportedId.set(ownerId, database.ownerId);
      const wasShared = orgId ?? database.getLocalTable(MOVED_RECORDS).get(id);
      if (
        wasShared &&
        !database.getTable(collection).get(id) &&
        !isManagedByOrganization(database, collection, record)
      )
        idByExportedId.set(id, getRestoredCopyId(record));
    });
  }
  return idByExportedId;
}

function toPrivateRecord(
  { database, dependencies }: RestoreContext,
  idByExportedId: ReadonlyMap<unknown, string>,
  collection: CollectionName,
  exportedRecord: SyncRecord,
): SyncRecord {
  const record = replaceIds(exportedRecord, idByExportedId);
  // The original time could have Trash purge the record at once.
  if (typeof record.deletedAt === 'number') record.deletedAt = dependencies.clock.now();
  const { serverFields } = getCollectionDefinition(collection);
  return { ...record, ...serverFields, ownerId: database.ownerId, workspace: 'private', orgId: null };
}

function stageRecord(
  transaction: ReplicaTransaction,
  collection: CollectionName,
  record: SyncRecord,
  isManaged: boolean,
): 'added' | 'existing' | 'skipped' {
  const writer: RecordWriter = transaction;
  const existing = transaction.getRecord(collection, record.id);
  if (existing) {
    if (existing.orgId === null && getCollectionDefinition(collection).isProvisional?.(record))
      writer.update(collection, record.id, mergeRecords(collection, null, record, existing));
    return 'existing';
  }
  const hasPrivateParents = getParents(collection, record).every(
    (parent) => transaction.getRecord(parent.collection, parent.id)?.orgId === null,
  );
  if (isManaged || !hasPrivateParents) return 'skipped';
  writer.create(collection, record);
  return 'added';
}

/** Adds the missing records to the private workspace, parents first. Overwrites no value and shares nothing. */
export async function restoreRecords(context: RestoreContext, records: ExportedRecords): Promise<void> {
  const { database, report, exportedIdById } = context;
  const idByExportedId = await createIdMap(database, records);
  const slicer = new TimeSlicer();
  for (const collection of COLLECTION_NAMES) {
    for (const batch of splitIntoBatches(records.get(collection) ?? [], TRANSACTION_RECORD_COUNT)) {
      await database.runReplicaTransaction((transaction) => {
        for (const exportedRecord of batch) {
          const record = toPrivateRecord(context, idByExportedId, collection, exportedRecord);
          const isManaged = isManagedByOrganization(database, collection, exportedRecord);
          const outcome = stageRecord(transaction, collection, record, isManaged);
          if (outcome === 'added') report.addedCount += 1;
          if (outcome !== 'skipped') exportedIdById.set(record.id, exportedRecord.id);
          else {
            report.omissions.push({
              title: `${getRecordLabel(collection)} “${getRecordTitle(collection, record)}”`,
              reason: 'It belongs to an organisation.',
            });
          }
        }
      });
      await slicer.yieldIfDue();
    }
  }
}
