import { readFileSync } from 'node:fs';
import { DAY_MS, MAX_NOTE_BODY_LENGTH, MEDIA_FILES_PATH } from '@cuemark/domain';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { grantPlan } from '../../dev/demo/serverSeeds';
import { addSyncStamp } from '../../functions/src/data/common/records';
import { createTusMediaStore } from '../../src/api/tusMediaStore';
import { getServerContext } from '../support/emulatorAdmin';
import { connectTestUser } from '../support/emulatorClient';
import { MemoryFileStore } from '../support/MemoryFileStore';
import { synthesizeSignal } from '../support/speechFixtures';
import { createClient, fillFields, saveForm } from './support/clients';
import { expect, getButton, openApp, openTab, signIn, test } from './support/fixtures';
import {
  chooseNoteAction,
  createTextNote,
  getNoteRow,
  getPlaybackSeconds,
  importFiles,
  openNote,
} from './support/notes';
import { expectTransientText } from './support/transientStates';
import { updateSyncedNote } from './support/updateSyncedNote';
import { waitUntilSynced } from './support/waitUntilSynced';

const getVisibleText = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

async function readServerNotes(userId: string) {
  const { docs } = await getServerContext().firestore.collection(`users/${userId}/notes`).get();
  return docs.map((note) => note.data());
}

async function editNote(page: Page, valueByLabel: Record<string, string>) {
  await getButton(page, 'Edit note').click();
  for (const [name, value] of Object.entries(valueByLabel))
    await page.getByRole('textbox', { name }).fill(value);
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Edit note')).toBeVisible();
}

async function chooseMeItem(page: Page, name: RegExp) {
  await openTab(page, 'Me');
  await getButton(page, name).click();
}

/** Holds the media request until its progress is shown. */
async function expectDownloadOnPlay(page: Page) {
  const progress = getVisibleText(page, /^Downloading audio/);
  await page.route(`**${MEDIA_FILES_PATH}/*`, (route) => progress.waitFor().then(() => route.continue()));
  const response = page.waitForResponse(`**${MEDIA_FILES_PATH}/*`);
  await getButton(page, 'Play').click();
  expect((await response).status()).toBe(206);
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(0);
}

test('two devices keep both offline edits, and an edit against a delete ends in Trash', async ({
  page: phone,
  createDevice,
}) => {
  await openApp(phone);
  await createTextNote(phone, { title: 'Viewing', body: 'Agenda' });
  const user = await signIn(phone);
  const tablet = await createDevice();
  await openApp(tablet);
  await signIn(tablet, user);
  await openNote(tablet, 'Viewing');

  await phone.context().setOffline(true);
  await editNote(phone, { Title: 'Riverside viewing', 'Note text': 'Agenda\n\nBring the keys' });
  await editNote(tablet, { 'Note text': 'Agenda\n\nAsk about parking' });
  await updateSyncedNote(user.userId, 'Viewing', {
    suggestedTitle: 'Suggested title',
  });
  await phone.context().setOffline(false);
  for (const device of [phone, tablet]) {
    await expect(device.getByRole('heading', { name: 'Riverside viewing' })).toBeVisible();
    await expect(getVisibleText(device, 'Bring the keys')).toBeVisible();
    await expect(getVisibleText(device, 'Ask about parking')).toBeVisible();
  }

  await phone.context().setOffline(true);
  await editNote(phone, { Title: 'Edited offline' });
  await chooseNoteAction(tablet, 'Delete');
  await tablet
    .getByRole('dialog', { name: 'Delete this note?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await chooseMeItem(tablet, /^Trash/);
  await phone.context().setOffline(false);
  await expect(getButton(tablet, 'Restore Edited offline')).toBeVisible();
  await expect(getButton(phone, 'Restore')).toBeVisible();
});

test('the user chooses between two phone numbers and between two budgets', async ({ page, context }) => {
  const clientId = await createClient(page, {
    Name: 'Ana Silva',
    'Minimum budget': '300000',
    'Maximum budget': '400000',
  });
  const { userId } = await signIn(page);
  const reference = getServerContext().firestore.doc(`users/${userId}/clients/${clientId}`);
  const readClient = async () => (await reference.get()).data();
  await waitUntilSynced(page);
  await context.setOffline(true);
  await getButton(page, 'Edit').click();
  await fillFields(page, { Phone: '+1 202 555 0102', 'Minimum budget': '380000' });
  await saveForm(page);
  await expect(getButton(page, 'Edit')).toBeVisible();
  await reference.update(addSyncStamp({ phone: '+12025550177', budgetMax: '350000' }));
  await context.setOffline(false);

  await getButton(page, 'Choose').click();
  await page.getByRole('radio', { name: /0177/ }).click();
  await getButton(page, 'Keep selected: Phone of Ana Silva').click();
  await page.getByRole('radio', { name: /380,000.*400,000/ }).click();
  await getButton(page, 'Keep selected: Budget of Ana Silva').click();
  await expect(page.getByRole('heading', { name: 'Nothing left to choose' })).toBeVisible();
  await expect
    .poll(readClient)
    .toMatchObject({ phone: '+12025550177', budgetMin: '380000', budgetMax: '400000' });
});

test('a clock that is a year ahead does not end a subscription', async ({ page }) => {
  await page.clock.setSystemTime(Date.now() + 365 * DAY_MS);
  await openApp(page, '/usage');
  await grantPlan((await signIn(page)).userId);
  await expect(getVisibleText(page, '600 minutes left')).toBeVisible();
});

test('a second device gets the transcript, and audio downloads on demand there and after freeing space', async ({
  page,
  createDevice,
}) => {
  const audio = readFileSync(synthesizeSignal('anoisesrc', 20_000));
  await openApp(page);
  const user = await signIn(page);
  await importFiles(page, { name: 'Visit.wav', mimeType: 'audio/wav', buffer: audio });
  await updateSyncedNote(user.userId, 'Visit', {
    segments: [{ id: 's1', speaker: 'Speaker 1', startMs: 0, endMs: 1000, text: 'The garden faces south' }],
  });
  const [{ id: recordId }] = await readServerNotes(user.userId);
  const mediaStore = createTusMediaStore(
    (await connectTestUser(user)).server,
    new MemoryFileStore(new Map([['audio', audio]])),
  );
  await mediaStore.upload('audio', { collection: 'notes', recordId });

  const tablet = await createDevice();
  await openApp(tablet);
  await signIn(tablet, user);
  await openNote(tablet, 'Visit');
  await tablet.getByRole('tab', { name: 'Transcript' }).click();
  await expect(getVisibleText(tablet, 'The garden faces south')).toBeVisible();
  await expectDownloadOnPlay(tablet);

  await openApp(page);
  await chooseMeItem(page, /^Storage/);
  await getButton(page, /^Free up/).click();
  await getButton(page, 'Remove from this phone').click();
  await expect(getButton(page, /^Free up/)).toBeHidden();
  await openApp(page);
  await openNote(page, 'Visit');
  await expectDownloadOnPlay(page);
});

test('the Sync screen shows what waits and what was refused, with retry and discard', async ({
  page,
  context,
}) => {
  await openApp(page);
  const { userId } = await signIn(page);
  await createTextNote(page, { title: 'Lecture' });
  await waitUntilSynced(page);
  await context.setOffline(true);
  await editNote(page, { 'Note text': 'Does not fit' });
  await getButton(page, 'Back').click();
  await createTextNote(page, { title: 'Shopping' });
  await getButton(page, 'Back').click();
  await chooseMeItem(page, /^Sync/);
  await expect(getVisibleText(page, '2 changes will sync when you reconnect.')).toBeVisible();
  await expect(getVisibleText(page, 'Note added')).toBeVisible();

  await updateSyncedNote(userId, 'Lecture', { body: 'word '.repeat(MAX_NOTE_BODY_LENGTH / 5) });
  await context.setOffline(false);
  await expect(getVisibleText(page, /this is too long/)).toBeVisible();
  await expect.poll(() => readServerNotes(userId)).toHaveLength(2);
  await expectTransientText(page, 'Sending 1 change', () => getButton(page, 'Retry Lecture').click());
  await expect(page.getByRole('heading', { name: "1 change couldn't sync" })).toBeVisible();
  await getButton(page, 'Discard Lecture').click();
  await getButton(page, 'Discard change').click();
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
});

test('sign-out warns of unsynced work and keeps it from the next account', async ({ page, context }) => {
  await openApp(page);
  const firstUser = await signIn(page);
  await context.setOffline(true);
  await createTextNote(page, { title: 'Unsynced' });
  await getButton(page, 'Back').click();
  await chooseMeItem(page, /^Sign out/);
  await expect(page.getByRole('dialog')).toContainText('1 change not synced yet');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getVisibleText(page, 'Not signed in')).toBeVisible();

  await context.setOffline(false);
  const secondUser = await signIn(page);
  await expect(getButton(page, /^Sync/)).toContainText('Up to date');
  await openTab(page, 'Notes');
  await expect(getVisibleText(page, /No notes yet/)).toBeVisible();
  expect([await readServerNotes(firstUser.userId), await readServerNotes(secondUser.userId)]).toEqual([
    [],
    [],
  ]);

  await signIn(page, firstUser);
  await expect(getNoteRow(page, 'Unsynced')).toBeVisible();
  await expect.poll(() => readServerNotes(firstUser.userId)).toMatchObject([{ title: 'Unsynced' }]);
});

test('a user exports everything, then deletes the account', async ({ page }) => {
  await openApp(page);
  const { userId } = await signIn(page);
  await createTextNote(page, { title: 'Diary', body: 'Keep this text' });
  await expect.poll(() => readServerNotes(userId)).toHaveLength(1);
  await getButton(page, 'Back').click();

  const download = page.waitForEvent('download');
  await chooseMeItem(page, /^Export everything/);
  const entries = unzipSync(readFileSync(await (await download).path()), {
    filter: ({ name }) => name.endsWith('note.md'),
  });
  expect(Object.values(entries).map((bytes) => strFromU8(bytes))).toEqual([
    expect.stringContaining('Keep this text'),
  ]);

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete account for good').click();
  await expect(getVisibleText(page, 'Not signed in')).toBeVisible();
  await expect.poll(() => readServerNotes(userId)).toEqual([]);
});
