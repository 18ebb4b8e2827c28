import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { PNG } from 'pngjs';
import { addSyncStamp } from '../../functions/src/data/common/records';
import { decodeQrCode } from '../support/decodeQrCode';
import { getServerContext } from '../support/emulatorAdmin';
import { synthesizeSignal } from '../support/speechFixtures';
import { addCardPhoto, downloadFile, PHOTO_PIXEL } from './support/account';
import { expect, getButton, openApp, openTab, setDevSettings, signIn, test } from './support/fixtures';
import { createTextNote, getNoteRow, importFiles } from './support/notes';
import { expectTransientText } from './support/transientStates';

test('the business card is shared as a light image whose QR code decodes to its vCard', async ({ page }) => {
  await openApp(page, '/me');
  await getButton(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('heading', { name: 'Me', exact: true })).toHaveCSS(
    'color',
    'rgb(243, 236, 223)',
  );
  await getButton(page, /^Business card/).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter your name');

  const valueByLabel = {
    Name: 'Ana Núñez',
    'Job title': 'Agent; lettings',
    Company: 'Stone, Reed & Co',
    Phone: '+44 20 7946 0958',
    'E-mail': 'ana@example.com',
  };
  for (const [name, value] of Object.entries(valueByLabel))
    await page.getByRole('textbox', { name }).fill(value);
  await expect(page.getByRole('group', { name: 'Card preview' })).toContainText('Stone, Reed & Co');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await addCardPhoto(page);
  await getButton(page, 'Save').click();

  const { fileName, bytes } = await downloadFile(page, 'Share as image');
  expect(fileName).toBe('Ana Núñez.png');
  expect(decodeQrCode(bytes)?.split('\r\n')).toEqual([
    'BEGIN:VCARD',
    'VERSION:3.0',
    'N:Núñez;Ana;;;',
    'FN:Ana Núñez',
    'ORG:Stone\\, Reed & Co',
    'TITLE:Agent\\; lettings',
    'TEL;TYPE=WORK,VOICE:+44 20 7946 0958',
    'EMAIL;TYPE=INTERNET:ana@example.com',
    'END:VCARD',
    '',
  ]);
  const pixels = PNG.sync.read(bytes).data;
  expect(pixels.includes(PHOTO_PIXEL), 'contains the photo').toBe(true);
  expect(pixels.includes(Buffer.from('FFFDF8FF', 'hex')), 'contains the light surface colour').toBe(true);

  await getButton(page, 'Edit card').click();
  await getButton(page, 'Change photo').click();
  await getButton(page, 'Remove photo').click();
  await expect(getButton(page, 'Add photo')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /^Discard/).click();
  const unchangedCard = await downloadFile(page, 'Share as image');
  expect(PNG.sync.read(unchangedCard.bytes).data.includes(PHOTO_PIXEL), 'Discard keeps the photo').toBe(true);
});

test('storage lists the largest first and frees only audio with a verified upload', async ({ page }) => {
  await openApp(page);
  const { userId } = await signIn(page);
  await importFiles(
    page,
    Object.entries({ Short: 2000, Long: 6000 }).map(([title, durationMs]) => ({
      name: `${title}.wav`,
      mimeType: 'audio/wav',
      buffer: readFileSync(synthesizeSignal('anoisesrc', durationMs)),
    })),
  );
  const noteQuery = getServerContext()
    .firestore.collection(`users/${userId}/notes`)
    .where('title', '==', 'Short');
  await expect.poll(async () => (await noteQuery.get()).size).toBe(1);
  // Stands for the server's write after it has verified an upload.
  const [noteDocument] = (await noteQuery.get()).docs;
  await noteDocument.ref.update(
    addSyncStamp({ title: 'Uploaded', remoteUrl: `media:notes/${noteDocument.id}/${randomUUID()}` }),
  );
  await expect(getNoteRow(page, 'Uploaded')).toBeVisible();

  await openTab(page, 'Me');
  await getButton(page, /^Storage/).click();
  const itemRows = getButton(page, /Only on this phone|Also in your account/);
  await expect(itemRows).toHaveText([/^Long/, /^Uploaded/]);
  await getButton(page, /^Free up/).click();
  await getButton(page, 'Remove from this phone').click();
  await expect(itemRows).toHaveText([/^Long/]);
  await expect(getButton(page, /^Free up/)).toBeHidden();

  await itemRows.click();
  await expect(page.getByRole('dialog')).toContainText('This phone holds the only copy');
  await expect(getButton(page, 'Remove audio from this phone')).toBeHidden();
});

test('unsynced work is exported, named in the sign-out warning and kept for the next sign-in', async ({
  page,
  context,
}) => {
  await openApp(page);
  const user = await signIn(page);
  await context.setOffline(true);
  await createTextNote(page, { title: 'Site visit', body: 'Check the boiler' });
  await getButton(page, 'Back').click();
  await openTab(page, 'Me');
  const { bytes } = await downloadFile(page, /^Export everything/);
  expect(
    Object.values(unzipSync(bytes))
      .map((content) => strFromU8(content))
      .join(),
  ).toContain('Check the boiler');

  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change not synced yet');
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('Not signed in')).toBeVisible();
  await openTab(page, 'Notes');
  await expect(page.getByText('No notes yet – tap Record')).toBeVisible();

  await context.setOffline(false);
  await signIn(page, user);
  await expect(getNoteRow(page, 'Site visit')).toBeVisible();
});

test('deleting the account removes the user and returns to local-only mode', async ({ page }) => {
  await openApp(page, '/me');
  const { userId } = await signIn(page);
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete account for good').click();
  await expect(page.getByText('Not signed in')).toBeVisible();
  await expect(getServerContext().auth.getUser(userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('a failing, cancelled or pending purchase grants nothing until the store completes it', async ({
  page,
}) => {
  await openApp(page, '/me');
  const { userId } = await signIn(page);
  await setDevSettings(page, { billing: 'failing' });
  await getButton(page, /^Free plan/).click();
  await expect(page.getByText("Plans aren't available right now")).toBeVisible();

  await setDevSettings(page, { billing: 'cancelled' });
  await getButton(page, 'Try again').click();
  await getButton(page, 'Subscribe to AI Basic').click();
  await expect(page.getByText('Purchase cancelled')).toBeVisible();

  await setDevSettings(page, { billing: 'pending' });
  await getButton(page, 'Subscribe to AI Basic').click();
  await expect(page.getByText('Payment pending')).toBeVisible();
  expect((await getServerContext().firestore.collection(`users/${userId}/entitlements`).get()).size).toBe(0);

  await setDevSettings(page, { billing: 'unentitled' });
  await expect(page.getByRole('group', { name: 'AI Basic' })).toContainText('Your current plan');
  await expectTransientText(page, '120-minute pack added', () =>
    getButton(page, 'Buy 120-minute pack').click(),
  );
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^AI Basic/)).toBeVisible();
  await expect(getButton(page, /^720 minutes left/)).toBeVisible();
});

test('Restore reports what the store account owns and grants its minutes once', async ({ page }) => {
  await openApp(page, '/me');
  await signIn(page);
  await getButton(page, /^Free plan/).click();
  await expectTransientText(page, 'No purchases to restore', () =>
    getButton(page, 'Restore purchases').click(),
  );

  await setDevSettings(page, { billing: 'entitled' });
  await expectTransientText(page, 'Purchases restored', () => getButton(page, 'Restore purchases').click());
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^600 minutes left/)).toBeVisible();
});
