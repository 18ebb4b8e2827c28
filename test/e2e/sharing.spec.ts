import { parseBuffer } from 'music-metadata';
import { readActivePlans, readLedger } from '../support/processingSeeds';
import { synthesizeSignal, transcodeFixture } from '../support/speechFixtures';
import { meeting } from '../support/transcripts';
import { expect, getButton, openApp, test } from './support/fixtures';
import {
  chooseLineAction,
  getGroup,
  getItem,
  MEETING_TITLE,
  openMeeting,
  saveSheet,
  selectTab,
} from './support/meetingNote';
import { chooseNoteAction, importFiles, openNote, readSharedFile, shareNote } from './support/notes';
import { expectTransientText, freezePlayback, pauseToastTimers } from './support/transientStates';

test('shared subtitles import as a transcript that gets AI notes and Skill results without using minutes', async ({
  page,
}) => {
  const { userId } = await openMeeting(page);
  const readBilling = () => Promise.all([readLedger(userId), readActivePlans(userId)]);
  const expectedBilling = await readBilling();
  const { content } = await shareNote(page, 'Web subtitles', 'Transcript');
  await getButton(page, 'Back').click();
  await importFiles(page, { name: 'Call.vtt', mimeType: 'text/vtt', buffer: content });
  await openNote(page, 'Call');
  await expectTransientText(page, 'AI notes updated', () => getButton(page, 'Write notes').click(), {
    timeout: 60_000,
  });
  await selectTab(page, 'Decisions');
  await expect(getItem(page, 'harbour warehouse')).toBeVisible();

  await selectTab(page, 'Transcript');
  await chooseLineAction(page, 'good morning everyone', 'Correct');
  await saveSheet(page, "Okay, so we've decided to hire a brass band.");
  await getButton(page, 'Regenerate').click();
  await selectTab(page, 'Decisions');
  await expect(getItem(page, 'brass band')).toBeVisible({ timeout: 30_000 });

  await chooseNoteAction(page, 'Run a Skill');
  for (const name of ['New Skill', 'Follow-up e-mail', 'Save']) await getButton(page, name).click();
  const skillCard = getGroup(page, 'Follow-up e-mail');
  await getButton(skillCard, 'Run').click();
  await expect(skillCard).toContainText('Sign the rental agreement', { timeout: 30_000 });
  await expect(getButton(skillCard, /^Play from/)).toHaveCount(0);
  expect(await readBilling()).toEqual(expectedBilling);
});

test('a processed WMA recording plays, and a range of it is shared as a clip', async ({ page }) => {
  const audioPath = transcodeFixture(synthesizeSignal('sine', meeting.segments.at(-1).endMs), 'wma', []);
  await openMeeting(page, meeting.segments, { audioPath });
  await chooseNoteAction(page, /^Share$/);
  await selectTab(page, 'Audio');
  const sheet = page.getByRole('dialog', { name: 'Share' });
  await sheet.getByRole('textbox', { name: 'Start' }).fill('0:10');
  await sheet.getByRole('textbox', { name: 'End' }).fill('0:05');
  await expect(sheet.getByText('Enter a time after the start')).toBeVisible();
  await sheet.getByRole('textbox', { name: 'End' }).fill('0:14');
  const unfreezePlayback = await freezePlayback(page);
  await getButton(sheet, 'Listen (4 s)').click();
  await expect(getButton(sheet, 'Pause')).toBeVisible({ timeout: 60_000 });
  await unfreezePlayback();
  await expect(getButton(sheet, 'Listen (4 s)')).toBeVisible();

  const { fileName, content } = await readSharedFile(page, () => getButton(sheet, 'Share clip').click());
  expect(fileName).toBe(`${MEETING_TITLE} (0.10–0.14).m4a`);
  expect((await parseBuffer(content)).format.duration).toBeCloseTo(4, 0);

  await getButton(sheet, 'Close').click();
  await expect(sheet).toBeHidden();
  await selectTab(page, 'Transcript');
  await chooseLineAction(page, 'good morning', 'Share clip');
  const lineClip = await readSharedFile(page, () => getButton(sheet, 'Share clip').click());
  expect(lineClip.fileName).toBe(`${MEETING_TITLE} (0.00–0.08).m4a`);
});

test('a file that another app shares becomes a note', async ({ page }) => {
  await openApp(page, '/expo-sharing');
  await pauseToastTimers(page);
  await page.evaluate(() => {
    const uri = URL.createObjectURL(new Blob(['Bring the keys']));
    const files = [{ uri, fileName: 'Viewing.md', mime: null, sizeBytes: 0 }];
    globalThis.cuemarkDev.dependencies.sharing.consumeIncomingFiles = async (importFiles) =>
      void (await importFiles(files.splice(0)));
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.getByText('Imported 1 file').first()).toBeVisible();
  await openNote(page, 'Viewing');
  await expect(page.getByText('Bring the keys').last()).toBeVisible();
});
