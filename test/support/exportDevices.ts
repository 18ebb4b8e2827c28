import { randomBytes } from 'node:crypto';
import { COLLECTION_NAMES, getWriter } from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import { exportEverything } from '../../src/account';
import { listOwnFiles, MediaTransfers } from '../../src/media';
import { NoteResults, storeRestoredResults } from '../../src/processing';
import { restoreExport } from '../../src/restore';
import { createTestDatabase, storePulledRecords } from './createTestDatabase';
import { MemoryFileStore } from './MemoryFileStore';
import { createSampleRecord, SAMPLE_AUDIO } from './sampleRecords';

const OWNER_WRITTEN_NAMES = COLLECTION_NAMES.filter((name) => getWriter(name, null) === 'owner');
export const NOW = 1_900_000_000_000;
export const SEGMENT = { id: 'first', speaker: 'Speaker 1', startMs: 0, endMs: 900, text: 'As transcribed' };

export async function createDevice(ownerId: string, files = new MemoryFileStore()) {
  const database = await createTestDatabase({ files, ownerId });
  const network = createStore(() => ({ isOnline: true }));
  const sharing = { shareFile: jest.fn() };
  const services = {
    files,
    database,
    network,
    dependencies: { clock: { now: () => NOW, getTimeZone: () => 'UTC' }, sharing },
    noteResults: new NoteResults({ database, files, network, documents: null }),
    mediaTransfers: new MediaTransfers({ database, files, network, preferences: network, mediaStore: null }),
    sync: { isFirstDownloadPending: jest.fn(() => false) },
    automaticUploads: { retryUploads: jest.fn() },
  };
  return {
    ...services,
    getRecords: () => OWNER_WRITTEN_NAMES.flatMap((name) => database.getTable(name).getAll()),
    findNote: (title: string) => database.getTable('notes').findBy('title', title)[0],
    async exportArchive() {
      await exportEverything(services);
      return files.readBytes(sharing.shareFile.mock.lastCall[0].uri.replace('memory:', ''));
    },
    /** Picks the parts in reverse order. */
    restoreParts(...parts: Uint8Array[]) {
      const pickedFiles = parts.map((bytes, index) => {
        const fileName = `Export (${index + 1} of ${parts.length}).zip`;
        files.contentByPath.set(fileName, bytes);
        return { uri: `memory:${fileName}`, fileName, sizeBytes: bytes.length };
      });
      return restoreExport(services, pickedFiles.reverse());
    },
  };
}

/** One record of every owner-written collection, under the id that its children's samples refer to. */
export async function createFullDevice() {
  const device = await createDevice('ana');
  const scope = { userId: 'ana', orgId: null };
  const fieldsByName = {
    notes: {
      title: 'Visit',
      audio: { ...SAMPLE_AUDIO, sizeBytes: 2_500_000 },
      speakerNames: { 'Speaker 1': 'Ana' },
    },
    products: { name: 'Flat 2/3' },
    corrections: { segmentId: SEGMENT.id, text: 'As corrected' },
  };
  for (const name of OWNER_WRITTEN_NAMES) {
    const fields = { id: name.slice(0, -1), ...fieldsByName[name] };
    await storePulledRecords(device.database, name, [createSampleRecord(name, scope, fields)]);
  }
  await storePulledRecords(device.database, 'notes', [
    createSampleRecord('notes', scope, { id: 'old', title: 'Old', deletedAt: NOW }),
  ]);
  await storePulledRecords(device.database, 'attachments', [
    createSampleRecord('attachments', scope, { id: 'plan', noteId: null, productId: 'product' }),
  ]);
  for (const { localPath, sizeBytes } of listOwnFiles(device.database))
    await device.files.writeFile(localPath, randomBytes(sizeBytes));
  await storeRestoredResults(device.noteResults, {
    noteId: 'note',
    suggestedTitle: 'Roof',
    segments: [SEGMENT],
    outputs: [],
  });
  return device;
}

export async function readMedia({ database, files }) {
  const contents = await Promise.all(
    listOwnFiles(database).map(({ localPath }) => files.readBytes(localPath)),
  );
  return Buffer.concat(contents).toString('base64');
}
