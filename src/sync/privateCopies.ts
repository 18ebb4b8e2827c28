import {
  type CollectionName,
  createNote,
  deriveId,
  getCollectionDefinition,
  getParents,
  getWriter,
  groupBy,
  MAX_NOTE_BODY_LENGTH,
  type SyncRecord,
} from '@cuemark/domain';
import { getQueueEntryId, type LocalDatabase, SYNC_QUEUE } from '../storage';
import { formatDateTime } from '../utils/format';
import { truncateText } from '../utils/truncateText';
import { getRecordLabel, getRecordTitle, getTypedText } from './describeRecord';
import { describeEdit, getAddedPart } from './lateEdits';
import { replaceIds } from './replaceIds';

export interface StoredRecord {
  collection: CollectionName;
  record: SyncRecord;
}

/** A new private record. It takes over the files and the links of `sourceId`. */
export interface PrivateCopy extends StoredRecord {
  sourceId: string | null;
}

/** A private copy needs its own id: the organisation keeps the original, and access can return. */
const getCopyId = ({ id, updatedAt = 0 }: SyncRecord) => deriveId('private-copy', id, updatedAt);

/** Stable, so that a repeated restore finds the copy. */
export const getRestoredCopyId = ({ id }: SyncRecord) => deriveId('restored-copy', id);

export function getQueueEntry(database: LocalDatabase, collection: CollectionName, id: string) {
  return database.getLocalTable(SYNC_QUEUE).get(getQueueEntryId(collection, id));
}

/** The note, client or product that `item` is or belongs to. Undefined once that has left the device. */
function findSubject(database: LocalDatabase, item: StoredRecord): StoredRecord | undefined {
  const [parent] = getParents(item.collection, item.record);
  if (!parent) return item;
  const record = database.getTable(parent.collection).get(parent.id);
  return record && { collection: parent.collection, record };
}

/** True for the user's own note, and for a record that never reached the organisation. */
function isAuthoredByUser(database: LocalDatabase, { collection, record }: StoredRecord): boolean {
  if (collection === 'notes') return record.ownerId === database.ownerId && !record.isHandedOver;
  return getQueueEntry(database, collection, record.id)?.base === null && !record.assigneeId;
}

function createCopy(
  database: LocalDatabase,
  { collection, record }: StoredRecord,
  changes: Pick<SyncRecord, 'id'> & Record<string, unknown>,
): PrivateCopy {
  const { serverFields } = getCollectionDefinition(collection);
  const identity = { ownerId: database.ownerId, workspace: 'private', orgId: null };
  return {
    collection,
    sourceId: record.id,
    record: { ...record, ...serverFields, ...changes, ...identity },
  };
}

/** References among `items` follow the copies; those to the organisation's records are dropped. */
function copyRecords(database: LocalDatabase, items: readonly StoredRecord[]): PrivateCopy[] {
  const itemById = new Map(items.map((item) => [item.record.id, item]));
  const copyIdById = new Map<unknown, string>(items.map(({ record }) => [record.id, getCopyId(record)]));
  return [...itemById.values()].map((item) => {
    const references = Object.keys(getCollectionDefinition(item.collection).parents ?? {}).map(
      (field) => [field, copyIdById.get(item.record[field]) ?? null] as const,
    );
    return createCopy(database, item, {
      ...replaceIds(item.record, copyIdById),
      ...Object.fromEntries(references),
    });
  });
}

/** Copies of the private `items` under unused ids, with all their references. */
export function copyPrivateRecords(database: LocalDatabase, items: readonly StoredRecord[]): PrivateCopy[] {
  const hasRestoredCopy = items.some(({ collection, record }) =>
    database.getTable(collection).get(getRestoredCopyId(record)),
  );
  const getId = hasRestoredCopy ? getCopyId : getRestoredCopyId;
  const copyIdById = new Map(items.map(({ record }) => [record.id, getId(record)]));
  return items.map((item) => createCopy(database, item, replaceIds(item.record, copyIdById)));
}

function describeContribution(database: LocalDatabase, { collection, record }: StoredRecord): string[] {
  const base = getQueueEntry(database, collection, record.id)?.base;
  if (base) return describeEdit(database, { collection, base, record }, getAddedPart);
  const text = getTypedText(record);
  return text
    ? [`${getRecordLabel(collection)}, ${formatDateTime(Number(record.at ?? record.createdAt))}: ${text}`]
    : [];
}

/** A note with only the text and files that the user added to one of the organisation's records. */
function createContributionNote(
  database: LocalDatabase,
  subject: StoredRecord | undefined,
  items: readonly StoredRecord[],
): PrivateCopy[] {
  const lines = items.flatMap((item) => describeContribution(database, item));
  const attachments = items.filter(
    ({ collection, record }) => collection === 'attachments' && record.remoteUrl === null,
  );
  const source = items[0]?.record;
  if (!source || lines.length + attachments.length === 0) return [];
  const note = createNote({
    id: deriveId('contribution', ...items.map(({ record }) => getCopyId(record))),
    ownerId: database.ownerId,
    scenario: 'memo',
    source: 'mic',
    createdAt: Math.max(...items.map(({ record }) => record.updatedAt ?? 0)),
    timeZone: database.getTable('organizations').get(source.orgId ?? '')?.timeZone ?? 'UTC',
    title: `My notes on ${subject ? getRecordTitle(subject.collection, subject.record) : 'a former client'}`,
    body: truncateText(lines.join('\n\n'), MAX_NOTE_BODY_LENGTH),
  });
  return [
    { collection: 'notes', sourceId: null, record: note },
    ...attachments.map((item) =>
      createCopy(database, item, {
        id: getCopyId(item.record),
        noteId: note.id,
        productId: null,
        atMs: null,
      }),
    ),
  ];
}

/** What a former member keeps of `unsyncedRecords`: their own work, and never the organisation's records. */
export function planPrivateCopies(
  database: LocalDatabase,
  unsyncedRecords: readonly StoredRecord[],
): PrivateCopy[] {
  const ownRecords: StoredRecord[] = [];
  const notes: PrivateCopy[] = [];
  const getSubjectId = ({ collection, record }: StoredRecord) =>
    getParents(collection, record)[0]?.id ?? record.id;
  for (const items of groupBy(unsyncedRecords, getSubjectId).values()) {
    const subject = items[0] && findSubject(database, items[0]);
    const copiedItems =
      subject && isAuthoredByUser(database, subject)
        ? [subject, ...items].filter(({ collection }) => getWriter(collection, null) === 'owner')
        : [];
    ownRecords.push(...copiedItems);
    notes.push(
      ...createContributionNote(
        database,
        subject,
        items.filter((item) => !copiedItems.includes(item)),
      ),
    );
  }
  return [...copyRecords(database, ownRecords), ...notes];
}
