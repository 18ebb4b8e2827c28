import type { Note } from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import { createDirectoryMediaStore } from '../../../dev/FakeMediaStore';
import { MediaTransfers } from '../../../src/media';
import { getMediaPath } from '../../../src/storage';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { buildNote } from '../../support/noteFixtures';

export const OWNER_ID = 'owner';
export const AUDIO = { extension: 'm4a', mime: 'audio/mp4', sizeBytes: 5, chunkCount: 1 };

export async function createFixture() {
  const files = new MemoryFileStore();
  const database = await createTestDatabase({ ownerId: OWNER_ID });
  const network = createStore(() => ({ isOnline: true, isCellular: false }));
  const preferences = createStore(() => ({
    uploadsOnWifiOnly: true,
    isBackupEnabled: true,
    backsUpOnCellular: false,
  }));
  const mediaStore = createDirectoryMediaStore(files);
  const transfers = new MediaTransfers({
    database,
    files,
    mediaStore,
    network,
    preferences,
    flushRecord: async () => undefined,
  });

  async function addNote(fields: Partial<Note> = {}) {
    const note = buildNote({ ownerId: OWNER_ID, scenario: 'memo', createdAt: 1, audio: AUDIO, ...fields });
    const localPath = getMediaPath(note.id, AUDIO);
    await files.writeFile(localPath, 'audio');
    await storePulledRecords(database, 'notes', [note]);
    return { note, localPath, target: { collection: 'notes' as const, recordId: note.id } };
  }
  return {
    files,
    database,
    network,
    preferences,
    mediaStore,
    transfers,
    addNote,
    uploadSpy: jest.spyOn(mediaStore, 'upload'),
  };
}
