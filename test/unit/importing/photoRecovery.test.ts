import * as ImagePicker from 'expo-image-picker';
import { PNG } from 'pngjs';
import { createStore } from 'zustand/vanilla';
import { setBusinessCardPhoto } from '../../../src/businessCard';
import {
  createImporter,
  pickAttachments,
  runPickerRequest,
  startPhotoRecovery,
} from '../../../src/importing';
import { expoFilePicker } from '../../../src/platform/expoFilePicker';
import { createTestDatabase } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';
import { storeNote, TEST_CLOCK } from '../../support/noteFixtures';

// As in the Kotlin source: after the activity's destruction the launch never settles, and its result is kept once.
jest.mock('expo-image-picker', () => {
  const result = { assets: [{ uri: 'memory:photo', fileName: 'Roof.png' }] };
  const activity = { isDestroyed: false, isCancelled: false };
  const pendingResults = [];
  function launchPicker() {
    if (!activity.isDestroyed) return Promise.resolve(result);
    if (!activity.isCancelled) pendingResults.push(result);
    return new Promise(() => {});
  }
  return {
    activity,
    UIImagePickerPreferredAssetRepresentationMode: {},
    requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
    requestCameraPermissionsAsync: async () => ({ granted: true }),
    launchCameraAsync: launchPicker,
    launchImageLibraryAsync: launchPicker,
    getPendingResultAsync: async () => pendingResults.pop() ?? null,
  };
});
jest.mock('expo-document-picker', () => ({}));

const runPendingWork = () => jest.advanceTimersByTimeAsync(5000);

async function launchApp(files = new MemoryFileStore()) {
  await files.writeFile('photo', PNG.sync.write(new PNG({ width: 2, height: 2 })));
  const database = await createTestDatabase({ files });
  const lifecycle = createStore(() => ({ isForeground: true }));
  const context = {
    files,
    database,
    dependencies: { clock: TEST_CLOCK, lifecycle, filePicker: expoFilePicker },
  };
  startPhotoRecovery(context, {
    importer: createImporter(context),
    setCardPhoto: (photo) => setBusinessCardPhoto(context, photo),
  });
  await runPendingWork();

  async function setForeground(isForeground: boolean) {
    lifecycle.setState({ isForeground });
    await runPendingWork();
  }
  async function openCamera() {
    const { id: noteId, ownerId: userId } = await storeNote(database, { id: 'visit', title: 'Visit' });
    void pickAttachments(
      context,
      { noteId, atMs: 20_000, scope: { userId, orgId: null } },
      async () => (await expoFilePicker.capturePhoto()).files,
    );
    await setForeground(false);
  }
  const listPhotos = () =>
    database
      .getTable('attachments')
      .getAll()
      .map(({ noteId, atMs }) => [database.getTable('notes').get(noteId).title, atMs]);
  return { files, database, setForeground, openCamera, listPhotos };
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(ImagePicker.activity, { isDestroyed: true, isCancelled: false });
});

test('picks photos without the library permission', async () => {
  ImagePicker.activity.isDestroyed = false;
  expect(await expoFilePicker.pickPhotos({ allowsMultiple: true })).toMatchObject({ kind: 'picked' });
});

test.each([false, true])('attaches a photo once, with isDestroyed %s', async (isDestroyed) => {
  ImagePicker.activity.isDestroyed = isDestroyed;
  const app = await launchApp();
  await app.openCamera();
  for (const isForeground of [true, false, true]) await app.setForeground(isForeground);
  expect(app.listPhotos()).toEqual([['Visit', 20_000]]);
});

test('attaches a photo after the process is killed', async () => {
  const app = await launchApp();
  await app.openCamera();
  expect((await launchApp(app.files)).listPhotos()).toEqual([['Visit', 20_000]]);
});

test('a recovered card photo goes to the card and creates no note', async () => {
  const app = await launchApp();
  const scope = { userId: app.database.ownerId, orgId: null };
  void runPickerRequest(app.database, { scope }, () => expoFilePicker.capturePhoto());
  await app.setForeground(false);

  const { database } = await launchApp(app.files);
  const { photoAttachmentId } = database.getTable('profiles').get('profile').businessCard;
  expect(database.getTable('attachments').getAll()).toMatchObject([
    { id: photoAttachmentId, fileName: 'Roof.png' },
  ]);
  expect(database.getTable('notes').getAll()).toEqual([]);
});

test("a photo without a parent becomes a note, not an attachment of a cancelled request's parent", async () => {
  const app = await launchApp();
  ImagePicker.activity.isCancelled = true;
  await app.openCamera();
  await app.setForeground(true);

  ImagePicker.activity.isCancelled = false;
  void expoFilePicker.capturePhoto();
  for (const isForeground of [false, true]) await app.setForeground(isForeground);
  expect(app.listPhotos()).toEqual([['Roof', null]]);
});
