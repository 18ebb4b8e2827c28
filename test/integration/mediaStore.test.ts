import { randomBytes } from 'node:crypto';
import { createDirectoryMediaStore, FakeMediaStore } from '../../dev/FakeMediaStore';
import { createTusMediaStore } from '../../src/api/tusMediaStore';
import { TRANSFER_CHUNK_BYTES } from '../../src/api/tusUpload';
import { getServerContext } from '../support/emulatorAdmin';
import { connectTestUser } from '../support/emulatorClient';
import { MemoryFileStore } from '../support/MemoryFileStore';
import { buildNote } from '../support/noteFixtures';

async function createRecording(sizeBytes = 1000) {
  const { userId, server } = await connectTestUser();
  const files = new MemoryFileStore();
  const content = randomBytes(sizeBytes);
  await files.writeFile('audio.m4a', content);
  const audio = { extension: 'm4a', mime: 'audio/mp4', sizeBytes, chunkCount: 1 };
  const note = buildNote({ ownerId: userId, scenario: 'memo', createdAt: 1, audio });
  const reference = getServerContext().firestore.doc(`users/${userId}/notes/${note.id}`);
  await reference.set(note);
  return {
    files,
    content,
    reference,
    target: { collection: 'notes' as const, recordId: note.id },
    store: createTusMediaStore(server, files),
  };
}

function abortAtFraction(threshold: number) {
  const abortController = new AbortController();
  return {
    signal: abortController.signal,
    onProgress: (fraction: number) => fraction > threshold && abortController.abort(),
  };
}

test.each(['tus', 'fake'])('the %s store uploads, downloads and removes a file', async (kind) => {
  const { files, content, target, store: tusStore } = await createRecording();
  const store = kind === 'tus' ? tusStore : new FakeMediaStore(createDirectoryMediaStore(files));
  const remoteUrl = await store.upload('audio.m4a', target);
  expect(await store.upload('audio.m4a', target)).toBe(remoteUrl);

  await store.download(remoteUrl, 'copy.m4a');
  expect(content.equals(await files.readBytes('copy.m4a'))).toBe(true);

  await store.remove(remoteUrl);
  await expect(store.download(remoteUrl, 'second.m4a')).rejects.toThrow();
  expect(await files.getSize('second.m4a')).toBeNull();
});

test('interrupted transfers resume at their offsets', async () => {
  const { files, content, target, reference, store } = await createRecording(3 * TRANSFER_CHUNK_BYTES);
  await expect(store.upload('audio.m4a', target, abortAtFraction(0.5))).rejects.toMatchObject({
    code: 'network_unavailable',
  });
  expect((await reference.get()).get('remoteUrl')).toBeNull();

  const readSpy = jest.spyOn(files, 'readBytes');
  const remoteUrl = await store.upload('audio.m4a', target);
  // The first read is of the file's header.
  expect(readSpy.mock.calls[1][1].offset).toBeGreaterThanOrEqual(TRANSFER_CHUNK_BYTES);
  expect((await reference.get()).get('remoteUrl')).toBe(remoteUrl);

  await expect(store.download(remoteUrl, 'copy.m4a', abortAtFraction(0.5))).rejects.toMatchObject({
    code: 'network_unavailable',
  });
  const onProgress = jest.fn();
  await store.download(remoteUrl, 'copy.m4a', { onProgress });
  expect(onProgress.mock.calls[0][0]).toBeGreaterThan(0.5);
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(content.equals(await files.readBytes('copy.m4a'))).toBe(true);
});

test("a file whose size differs from its record's is not confirmed", async () => {
  const { files, target, reference, store } = await createRecording();
  await files.writeFile('audio.m4a', 'truncated');
  await expect(store.upload('audio.m4a', target)).rejects.toMatchObject({ code: 'media_transfer_failed' });
  expect((await reference.get()).get('remoteUrl')).toBeNull();
});

test('another user cannot download, replace or remove a private file', async () => {
  const [owner, other] = [await createRecording(), await createRecording()];
  const remoteUrl = await owner.store.upload('audio.m4a', owner.target);
  await expect(other.store.download(remoteUrl, 'copy.m4a')).rejects.toMatchObject({ code: 'not_found' });
  await expect(other.store.upload('audio.m4a', owner.target)).rejects.toMatchObject({ code: 'not_found' });
  await expect(other.store.remove(remoteUrl)).rejects.toMatchObject({ code: 'not_found' });
});
