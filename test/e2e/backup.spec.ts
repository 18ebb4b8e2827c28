import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { createUsage, FREE_LIMITS } from '@cuemark/domain';
import { addSyncStamp } from '../../functions/src/data/common/records';
import { encodeLine } from '../../src/storage/fileFormat';
import { createTestEmail, getServerContext, readSignInCode } from '../support/emulatorAdmin';
import { synthesizeSignal } from '../support/speechFixtures';
import { damageDatabase } from './support/damageDatabase';
import {
  expect,
  getButton,
  loadUrl,
  openApp,
  openTab,
  openWithDefaultPreferences,
  setDevSettings,
  signIn,
  test,
} from './support/fixtures';
import { getNoteRow, getPlaybackSeconds, importFiles, openNote } from './support/notes';
import { recordNote } from './support/recording';
import { addCardPhoto } from './support/account';
import { fillFields, saveForm } from './support/clients';

function listAccountFiles(page: Page, userId: string) {
  return page.evaluate(
    (path) => globalThis.cuemarkDev.dependencies.files.listDirectory(path),
    `accounts/${userId}`,
  );
}

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const getBackupSwitch = (page: Page) => page.getByRole('switch', { name: /^Back up recordings and files/ });

function importRecording(page: Page) {
  const buffer = readFileSync(synthesizeSignal('anoisesrc', 2000));
  return importFiles(page, { name: 'Visit.wav', mimeType: 'audio/wav', buffer });
}

test("a free user's recording plays on a new phone, and their card has its photo", async ({
  page: oldPhone,
  createDevice,
}) => {
  const email = createTestEmail();
  await openApp(oldPhone);
  await recordNote(oldPhone, { durationSeconds: 4 });
  await openApp(oldPhone, '/me');
  await getButton(oldPhone, /^Business card/).click();
  await fillFields(oldPhone, { Name: 'Ana' });
  await addCardPhoto(oldPhone);
  await saveForm(oldPhone);
  await expect(getButton(oldPhone, 'Share as image')).toBeVisible();

  await setDevSettings(oldPhone, { connection: 'cellular' });
  await openWithDefaultPreferences(oldPhone, '/sign-in');
  await expect(getBackupSwitch(oldPhone)).toBeChecked();
  await fillFields(oldPhone, { 'E-mail': email });
  await getButton(oldPhone, 'Send code').click();
  await expect(getHeading(oldPhone, 'Check your inbox')).toBeVisible();
  await test.step('a restart returns to the code step', async () => {
    await openApp(oldPhone);
    await fillFields(oldPhone, { Code: await readSignInCode(email) });
    await expect(getNoteRow(oldPhone, 'Meeting')).toBeVisible();
  });
  await openApp(oldPhone, '/sync');
  await expect(getHeading(oldPhone, '2 files not backed up')).toBeVisible();

  const { uid: userId } = await getServerContext().auth.getUserByEmail(email);
  const newPhone = await createDevice();
  await openApp(newPhone);
  await test.step('the first download replaces the empty state', async () => {
    let releaseQueries: () => void;
    const release = new Promise<void>((resolve) => (releaseQueries = resolve));
    await newPhone.route(/:runQuery/, (route) => release.then(() => route.continue()));
    await signIn(newPhone, {
      userId,
      email,
      customToken: await getServerContext().auth.createCustomToken(userId),
    });
    await expect(newPhone.getByText('Downloading your notes…')).toBeVisible();
    await expect(newPhone.getByText(/No notes yet/)).toBeHidden();
    releaseQueries();
    await expect(getNoteRow(newPhone, 'Meeting')).toBeVisible();
    await newPhone.unrouteAll({ behavior: 'wait' });
  });
  await openApp(newPhone, '/sync');
  await expect(getHeading(newPhone, '2 files only on another phone')).toBeVisible();

  await setDevSettings(oldPhone, { connection: 'wifi' });
  for (const phone of [oldPhone, newPhone]) await expect(getHeading(phone, 'Up to date')).toBeVisible();
  await oldPhone.close();

  await openApp(newPhone);
  await openNote(newPhone, 'Meeting');
  await getButton(newPhone, 'Play').click();
  await expect.poll(() => getPlaybackSeconds(newPhone), { intervals: [100] }).toBeGreaterThan(0);
  await openApp(newPhone, '/me');
  await expect(newPhone.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 32);
});

test("an existing account is asked once; the quota and a note's switch decide what the server holds", async ({
  page,
}) => {
  const { firestore, mediaServer } = getServerContext();
  await openApp(page);
  const { userId } = await signIn(page);
  await importRecording(page);
  const usageReference = firestore.doc(`users/${userId}/usage/personal`);
  const setStoredBytes = (storedBytes: number) =>
    usageReference.set(addSyncStamp({ ...createUsage(null), storedBytes }));

  await openWithDefaultPreferences(page, '/me');
  await getButton(
    page.getByRole('dialog', { name: 'Back up your recordings?' }),
    'Keep on this phone',
  ).click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toContainText(
    '1 recording or file not backed up',
  );
  await openApp(page, '/sync');
  await expect(page.getByText('Backup is off')).toBeVisible();
  expect((await usageReference.get()).exists).toBe(false);

  await setStoredBytes(FREE_LIMITS.storageBytes);
  await getBackupSwitch(page).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Review').click();
  await expect(page.getByText('Your cloud storage is full')).toBeVisible();
  await setStoredBytes(0);
  await expect(getHeading(page, 'Up to date')).toBeVisible();
  const remoteUrl = (await firestore.collection(`users/${userId}/notes`).get()).docs[0].get('remoteUrl');
  expect(await mediaServer.getSize(remoteUrl)).toBeGreaterThan(0);

  await openApp(page);
  await openNote(page, 'Visit');
  await page.getByRole('switch', { name: /^Keep on this phone only/ }).click();
  await getButton(page, 'Remove from my account').click();
  await expect(page.getByText("Its files aren't backed up")).toBeVisible();
  await openApp(page, '/sync');
  await expect(page.getByText('except 1 file that you keep on this phone only')).toBeVisible();
  expect(await mediaServer.getSize(remoteUrl)).toBeNull();
  expect((await usageReference.get()).get('storedBytes')).toBe(0);
});

test('an ended session says so, and offers sign-in with the same address', async ({ page }) => {
  await openApp(page);
  const { userId, email } = await signIn(page);
  await getServerContext().auth.updateUser(userId, { disabled: true });
  await openApp(page);
  await getButton(page.getByRole('dialog', { name: "You've been signed out" }), 'Sign in again').click();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(email);
});

test('deleting an account empties every phone, also a signed-out one and the one that lost the reply', async ({
  page: firstPhone,
  createDevice,
}) => {
  const [secondPhone, signedOutPhone] = [await createDevice(), await createDevice()];
  await openApp(secondPhone);
  const user = await signIn(secondPhone);
  await importRecording(secondPhone);
  for (const phone of [firstPhone, signedOutPhone]) {
    await openApp(phone);
    await signIn(phone, user);
    await expect(getNoteRow(phone, 'Visit')).toBeVisible();
    await openTab(phone, 'Me');
  }
  await getButton(signedOutPhone, 'Sign out').click();
  await getButton(signedOutPhone.getByRole('dialog'), 'Sign out').click();
  await expect(signedOutPhone.getByText('Not signed in')).toBeVisible();
  expect(await listAccountFiles(signedOutPhone, user.userId)).not.toEqual([]);
  await loadUrl(signedOutPhone, 'about:blank');

  await firstPhone.route('**/deleteAccount', (route) => route.fetch().then(() => route.abort()));
  await getButton(firstPhone, 'Delete account').click();
  await getButton(firstPhone, 'Delete account for good').click();
  await expect(firstPhone.getByTestId('account-local')).toBeAttached();

  await openApp(signedOutPhone);
  for (const phone of [secondPhone, signedOutPhone]) {
    await getButton(phone.getByRole('dialog', { name: 'Your account was deleted' }), 'Continue').click();
    await expect(phone.getByText(/No notes yet/)).toBeVisible();
  }
  for (const phone of [firstPhone, secondPhone, signedOutPhone])
    expect(await listAccountFiles(phone, user.userId)).toEqual([]);
  await firstPhone.unrouteAll({ behavior: 'wait' });
});

test('opens the app on a damaged database with its audio intact', async ({ page }) => {
  async function expectPlayback() {
    await getButton(page, 'Play').click();
    await expect.poll(() => getPlaybackSeconds(page), { intervals: [50] }).toBeGreaterThan(0);
    await getButton(page, 'Back').click();
  }
  const buffer = readFileSync(synthesizeSignal('anoisesrc', 30_000));
  await openApp(page);
  await importFiles(page, { name: 'Visit.wav', mimeType: 'audio/wav', buffer });
  await expect(page.getByText('Visit', { exact: true }).first()).toBeAttached();
  await openApp(page);
  await recordNote(page, { durationSeconds: 3 });

  await damageDatabase(page, 'local');
  await openApp(page);
  await expect(page.getByText('Recording recovered')).toBeVisible();
  await openNote(page, 'Meeting');
  await expectPlayback();
  await getButton(page, 'Review').click();
  await expect(page.getByText('Recent notes and changes')).toBeVisible();
  await getButton(page, /^Recovered recording/).click();
  await expectPlayback();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Cuemark repaired its data')).toHaveCount(0);

  // With an account, the notes are downloaded again and find their audio.
  const { userId } = await signIn(page);
  await recordNote(page, { scenario: 'Lecture', durationSeconds: 3 });
  const serverNotes = getServerContext().firestore.collection(`users/${userId}/notes`);
  await expect.poll(async () => (await serverNotes.get()).size).toBe(3);
  const readServerNotes = async () => (await serverNotes.get()).docs.map((document) => document.data());
  const expectedNotes = await readServerNotes();
  await damageDatabase(page, userId);
  await openApp(page);
  await openNote(page, 'Lecture');
  await expectPlayback();
  await expect(page.getByText('3 notes', { exact: true })).toBeVisible();
  await getButton(page, 'Review').click();
  await expect(page.getByText('Restored from your account')).toBeVisible();
  await getButton(page, 'Delete damaged files').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('Set aside')).toBeHidden();
  expect(await readServerNotes()).toEqual(expectedNotes);
});

test('records while the database has a newer format, and keeps that note after the update', async ({
  page,
}) => {
  async function openWithFormat(formatVersion: number) {
    await page.evaluate(
      (header) =>
        globalThis.cuemarkDev.dependencies.files.writeFile(
          'accounts/local/database/changes.9.journal',
          header,
        ),
      encodeLine(JSON.stringify({ formatVersion, snapshots: {} })),
    );
    await openApp(page);
  }
  await openApp(page);
  await openWithFormat(2);
  await expect(getHeading(page, 'Update Cuemark to open your notes')).toBeVisible();
  await getButton(page, 'Record meanwhile').click();
  await recordNote(page, { durationSeconds: 2 });
  await expect(page.getByText("Your other notes aren't open")).toBeAttached();

  await openWithFormat(1);
  await openNote(page, 'Meeting');
  await getButton(page, 'Play').click();
  await expect.poll(() => getPlaybackSeconds(page), { intervals: [50] }).toBeGreaterThan(0);
});
