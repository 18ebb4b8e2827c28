import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { CHUNK_FORMATS, getRequiredMinutes, sumValues } from '@cuemark/domain';
import { grantPlan } from '../../dev/demo/serverSeeds';
import { preparePurchase } from '../../functions/src/features/billing/applyPurchase';
import { getServerContext } from '../support/emulatorAdmin';
import { readLedger } from '../support/processingSeeds';
import { synthesizeSpeech } from '../support/speechFixtures';
import { MICROPHONE_SPEECH } from './support/browserOptions';
import { expect, getButton, openApp, openTab, signIn, test } from './support/fixtures';
import { chooseLineAction, getTranscript, selectTab } from './support/meetingNote';
import { getNoteRow, importFiles, openNote } from './support/notes';
import { expectText, openOrganization, seedAgency } from './support/organizations';
import { PROCESSING_TIMEOUT_MS, processOpenNote } from './support/processing';
import {
  getRecordedSeconds,
  openRecorder,
  startRecording,
  stopRecording,
  waitForRecordedSeconds,
} from './support/recording';

const expectAfterJob = expect.configure({ timeout: PROCESSING_TIMEOUT_MS });

async function signInWithPlan(page: Page): Promise<string> {
  await openApp(page);
  const { userId } = await signIn(page);
  await grantPlan(userId);
  await openTab(page, 'Me');
  await expect(page.getByText('600 minutes left')).toBeVisible();
  return userId;
}

/** The returned array grows by the length of each piece of audio that the server accepts from `page`. */
function recordSentLengths(page: Page): number[] {
  const sentLengths: number[] = [];
  page.on('response', (response) => {
    const request = response.request();
    if (request.method() === 'PATCH') sentLengths.push(request.postDataBuffer()?.length ?? Infinity);
    if (request.method() === 'POST' && request.url().endsWith('/transcribeLiveChunks')) {
      const { chunksBase64 } = request.postDataJSON().data;
      sentLengths.push(...chunksBase64.map((chunk: string) => Buffer.byteLength(chunk, 'base64')));
    }
  });
  return sentLengths;
}

test('live text appears, catches up after a cut connection, and becomes notes with one upload and one charge', async ({
  page,
  context,
}) => {
  test.slow();
  const userId = await signInWithPlan(page);
  const sentLengths = recordSentLengths(page);
  await openTab(page, 'Notes');
  await openRecorder(page);
  const liveSwitch = page.getByRole('switch', { name: /Live transcript.*Sends audio.*uses your minutes/ });
  await expect(liveSwitch).not.toBeChecked();
  await liveSwitch.click();
  await startRecording(page);
  const transcript = page.getByRole('group', { name: 'Live transcript' });
  await expectAfterJob(transcript).toContainText(/send the contract by Friday/i);

  await context.setOffline(true);
  await expect(transcript).toContainText("You're offline. Recording continues");
  const { length: offlineLength } = await transcript.innerText();
  await waitForRecordedSeconds(page, (await getRecordedSeconds(page)) + 11);
  await getButton(page, 'Pause').click();
  await context.setOffline(false);
  await expectAfterJob
    .poll(async () => (await transcript.innerText()).length)
    .toBeGreaterThan(offlineLength + MICROPHONE_SPEECH.length / 2);
  await getButton(page, 'Resume').click();
  await waitForRecordedSeconds(page, (await getRecordedSeconds(page)) + 2);

  await stopRecording(page);
  await page.getByRole('tab', { name: 'Decisions' }).click();
  await expectAfterJob(
    page
      .getByRole('listitem')
      .filter({ hasText: /new website in March/i })
      .first(),
  ).toBeVisible();
  const readNote = async () =>
    (await getServerContext().firestore.collection(`users/${userId}/notes`).get()).docs[0].data();
  await expectAfterJob.poll(async () => (await readNote()).remoteUrl).not.toBeNull();
  const { audio, durationMs } = await readNote();
  expect(sumValues(sentLengths)).toBe(audio.sizeBytes - CHUNK_FORMATS.wav.fileHeaderLength);
  expect(await readLedger(userId)).toEqual([`charge -${getRequiredMinutes(durationMs)}`, 'purchase 600']);

  await openApp(page, '/recorder');
  await expect(liveSwitch).toBeChecked();
});

test('shared minutes pay for the live transcript of a recording that the member shares', async ({ page }) => {
  test.slow();
  const { orgId, admin, member, getCollection } = await seedAgency();
  await preparePurchase(getServerContext(), { userId: admin.userId, orgId });
  await grantPlan(admin.userId, 'minutes_120', orgId);
  await openOrganization(page, member);
  await expectText(page, '120 minutes');
  await openTab(page, 'Notes');
  await openRecorder(page);
  const liveSwitch = page.getByRole('switch', { name: /Live transcript/ });
  await liveSwitch.click();
  await getButton(page, 'Share this recording').click();
  await expectText(page, 'Shares with Harbour Homes');
  await startRecording(page);
  await expectAfterJob(page.getByRole('group', { name: 'Live transcript' })).toContainText(/contract/i);
  await stopRecording(page);

  const readValues = async (collection: string, field: string) =>
    (await getCollection(collection).orderBy(field).get()).docs.map((document) => document.get(field));
  await expectAfterJob.poll(() => readValues('notes', 'status')).toEqual(['processed']);
  const [durationMs] = await readValues('notes', 'durationMs');
  expect(await readValues('creditLedger', 'minutes')).toEqual([-getRequiredMinutes(durationMs), 120]);
  await expectText(page, 'Shared with everyone in Harbour Homes');

  await getButton(page, 'Back').click();
  await openRecorder(page);
  await expect(liveSwitch).not.toBeChecked();
});

test('"Process automatically" processes an import and posts a notification', async ({ page }) => {
  // Headless Chromium denies every notification.
  await page.addInitScript(`
    window.notificationTexts = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (Notification.permission = 'granted');
      constructor(title, { body }) {
        notificationTexts.push(title + ': ' + body);
      }
    };
  `);
  await signInWithPlan(page);
  await getButton(page, /Process automatically/).click();
  await page.getByRole('switch', { name: 'Imported audio' }).click();
  await getButton(page.getByRole('dialog'), 'Close').click();
  await openTab(page, 'Notes');
  const buffer = readFileSync(synthesizeSpeech([{ voice: 'slt', text: MICROPHONE_SPEECH }]));
  await importFiles(page, { name: 'Kickoff.wav', mimeType: 'audio/wav', buffer });

  await expectAfterJob(getNoteRow(page, 'Kickoff')).toContainText('Processed');
  await expect.poll(() => page.evaluate('notificationTexts')).toEqual(['Your notes are ready: Kickoff']);
});

test('"Process automatically" processes the recordings of a card', async ({ page }) => {
  const userId = await signInWithPlan(page);
  await getButton(page, /Process automatically/).click();
  await page.getByRole('switch', { name: 'Meetings' }).click();
  await getButton(page.getByRole('dialog'), 'Close').click();
  await openTab(page, 'Notes');
  await openRecorder(page);
  await page.getByRole('radio', { name: 'Recorder card' }).click();
  await getButton(page, 'Pair a card').click();
  await getButton(page, 'Pair Slate Card').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Recorder card' }).click();

  const jobs = getServerContext().firestore.collection(`users/${userId}/jobs`);
  await expectAfterJob.poll(async () => (await jobs.get()).size).toBe(2);
});

test('a notepad line keeps the moment at which it was started, also when Stop interrupts it', async ({
  page,
}) => {
  await openApp(page, '/recorder');
  await startRecording(page);
  await waitForRecordedSeconds(page, 1);
  await getButton(page, 'Pause').click();
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  const position = await page.getByRole('timer').innerText();
  const notepad = page.getByRole('textbox', { name: 'Notepad' });
  await notepad.fill('Ask about');
  await getButton(page, 'Resume').click();
  await waitForRecordedSeconds(page, (await getRecordedSeconds(page)) + 2);
  await notepad.fill('Ask about parking');
  await notepad.press('Enter');
  await expect(notepad).toBeFocused();
  await notepad.fill('Budget is flexible');
  await stopRecording(page);

  await expect(page.getByText('Ask about parking')).toBeVisible();
  await expect(page.getByText('Budget is flexible')).toBeVisible();
  await expect(getButton(page, `Play from ${position}`)).toHaveCount(1);
});

test('a remembered correction spells the name right in the next recording', async ({ page }) => {
  test.slow();
  async function transcribeSpeech(title: string, text: string) {
    const buffer = readFileSync(synthesizeSpeech([{ voice: 'slt', text }]));
    await importFiles(page, { name: `${title}.wav`, mimeType: 'audio/wav', buffer });
    await openNote(page, title);
    await processOpenNote(page);
    await selectTab(page, 'Transcript');
  }
  const sentence = 'I spoke with Okonkwo about the contract yesterday.';
  await signInWithPlan(page);
  await openTab(page, 'Notes');
  await transcribeSpeech('First call', sentence);
  await expect(getTranscript(page)).toContainText('about the contract');
  await expect(getTranscript(page)).not.toContainText('Okonkwo');
  await chooseLineAction(page, 'about the contract', 'Correct');
  await page.getByRole('textbox', { name: 'What was said' }).fill(sentence);
  await getButton(page, 'Fix everywhere and remember').click();
  await expect(getTranscript(page)).toContainText(sentence);

  await getButton(page, 'Back').click();
  await transcribeSpeech('Second call', 'I spoke with Okonkwo about the price this morning.');
  await expect(getTranscript(page)).toContainText('Okonkwo about the price');
});
