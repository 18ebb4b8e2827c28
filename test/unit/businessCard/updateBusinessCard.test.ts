import { PROFILE_ID } from '@cuemark/domain';
import { PNG } from 'pngjs';
import { saveBusinessCardDetails, setBusinessCardPhoto } from '../../../src/businessCard';
import { createTestDatabase } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';

const DETAILS = { name: 'Ana Núñez', title: '', company: '', phone: '', email: '' };
const CONTENT_BY_FILE_NAME = {
  'photo.png': PNG.sync.write(new PNG({ width: 2, height: 2 })),
  'letter.txt': Buffer.from('Dear Ana'),
};

const createPickedFile = (fileName: string) => ({
  uri: fileName,
  fileName,
  mime: null,
  sizeBytes: CONTENT_BY_FILE_NAME[fileName].length,
});

let context;
const getProfile = () => context.database.getTable('profiles').get(PROFILE_ID);
const getAttachmentIds = () =>
  context.database
    .getTable('attachments')
    .getAll()
    .map(({ id }) => id);

beforeEach(async () => {
  const files = new MemoryFileStore();
  files.copyFromUri = (uri, path) => files.writeFile(path, new Uint8Array(CONTENT_BY_FILE_NAME[uri]));
  context = {
    files,
    database: await createTestDatabase({ files }),
    dependencies: { clock: { now: () => 1000 } },
  };
});

test('the first saved name initialises displayName and later names do not replace it', async () => {
  await saveBusinessCardDetails(context, DETAILS);
  await saveBusinessCardDetails(context, { ...DETAILS, name: 'Dr Ana Núñez' });
  expect(getProfile()).toMatchObject({ displayName: 'Ana Núñez', businessCard: { name: 'Dr Ana Núñez' } });
});

test('replacing or removing the photo deletes the previous attachment and keeps the details', async () => {
  await setBusinessCardPhoto(context, createPickedFile('photo.png'));
  await saveBusinessCardDetails(context, DETAILS);
  await setBusinessCardPhoto(context, createPickedFile('photo.png'));
  expect(getAttachmentIds()).toEqual([getProfile().businessCard.photoAttachmentId]);

  await setBusinessCardPhoto(context, null);
  expect(getAttachmentIds()).toEqual([]);
  expect(getProfile().businessCard).toEqual({ ...DETAILS, photoAttachmentId: null });
});

test('a file that is not an image is rejected and the previous photo is kept', async () => {
  await setBusinessCardPhoto(context, createPickedFile('photo.png'));
  await expect(setBusinessCardPhoto(context, createPickedFile('letter.txt'))).rejects.toMatchObject({
    code: 'photo_not_image',
  });
  expect(getAttachmentIds()).toEqual([getProfile().businessCard.photoAttachmentId]);
});
