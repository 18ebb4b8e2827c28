import {
  COLLECTION_SCHEMAS,
  type CollectionName,
  getCollectionDefinition,
  isCollectionName,
  sumBy,
  type SyncRecord,
} from '@cuemark/domain';
import { z } from 'zod';
import { type Omission, parseDataEntryName } from '../account';
import type { ZipEntry, ZipReader } from '../archive';
import { getRecordLabel } from '../sync';
import { readJsonEntry } from './readJsonEntry';
import { createRestoreError } from './restoreErrors';

const MAX_DATA_BYTES = 256 * 1024 * 1024;
/** One more makes the whole entry damaged. */
const MAX_INVALID_RECORD_COUNT = 100;

const titleSchema = z.object({ title: z.string().max(200), name: z.string().max(200) }).partial();

function describeInvalidRecord(collection: CollectionName, value: unknown): Omission {
  const { title, name } = titleSchema.safeParse(value).data ?? {};
  const label = getRecordLabel(collection);
  return { title: title || name ? `${label} “${title || name}”` : label, reason: 'Its data is damaged.' };
}

/** The valid records of every collection that its owner writes. The server's own collections are ignored. */
export async function readRecords(
  reader: ZipReader,
  entries: readonly ZipEntry[],
  omissions: Omission[],
): Promise<Map<CollectionName, SyncRecord[]>> {
  const dataEntries = entries.filter(({ name }) => parseDataEntryName(name));
  const dataBytes = sumBy(dataEntries, ({ sizeBytes }) => sizeBytes);
  if (dataBytes > MAX_DATA_BYTES)
    throw createRestoreError('restore_too_large', `dataBytes ${dataBytes} exceeds ${MAX_DATA_BYTES}`);

  const recordsByCollection = new Map<CollectionName, SyncRecord[]>();
  for (const entry of dataEntries) {
    const collection = parseDataEntryName(entry.name) ?? '';
    if (!isCollectionName(collection)) {
      omissions.push({ title: entry.name, reason: 'Update Cuemark, then import this export again.' });
    } else if (Object.values(getCollectionDefinition(collection).writers).includes('owner')) {
      const records: SyncRecord[] = [];
      let invalidCount = 0;
      await readJsonEntry(reader, entry, (value) => {
        const { data: record, error } = COLLECTION_SCHEMAS[collection].safeParse(value);
        if (record) records.push(record);
        else if (++invalidCount > MAX_INVALID_RECORD_COUNT) throw error;
        else omissions.push(describeInvalidRecord(collection, value));
      });
      recordsByCollection.set(collection, records);
    }
  }
  return recordsByCollection;
}
