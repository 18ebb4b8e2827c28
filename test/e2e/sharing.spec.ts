import { parseBuffer } from 'music-metadata';
import { synthesizeSignal, transcodeFixture } from '../support/speechFixtures';
import { meeting } from '../support/transcripts';
import { expect, getButton, test } from './support/fixtures';
import { MEETING_TITLE, openMeeting, selectTab } from './support/meetingNote';
import { chooseNoteAction, importFiles, openNote, readSharedFile, shareNote } from './support/notes';

test('shared subtitles import as a transcript that gets AI notes', async ({ page }) => {
  await openMeeting(page);
  const { content } = await shareNote(page, 'Web subtitles', 'Transcript');
  await getButton(page, 'Back').click();
  await importFiles(page, { name: 'Call.vtt', mimeType: 'text/vtt', buffer: content });
  await openNote(page, 'Call');
  await getButton(page, 'Write notes').click();
  await expect(page.getByText('AI notes updated')).toBeVisible({ timeout: 60_000 });
  await selectTab(page, 'Decisions');
  await expect(page.getByRole('listitem').first()).toBeVisible();
});

test('a processed WMA recording plays, and a range of it is shared as a clip', async ({ page }) => {
  const audioPath = transcodeFixture(synthesizeSignal('sine', meeting.segments.at(-1).endMs), 'wma', []);
  await openMeeting(page, meeting.segments, { audioPath });
  await chooseNoteAction(page, /^Share$/);
  await selectTab(page, 'Audio');
  await getButton(page, 'Choose a clip').click();
  const sheet = page.getByRole('dialog', { name: 'Share a clip' });
  await sheet.getByRole('textbox', { name: 'Start' }).fill('0:10');
  await sheet.getByRole('textbox', { name: 'End' }).fill('0:05');
  await expect(sheet.getByText('Enter a time after the start')).toBeVisible();
  await sheet.getByRole('textbox', { name: 'End' }).fill('0:14');
  await getButton(sheet, 'Listen (4 s)').click();
  await expect(getButton(sheet, 'Pause')).toBeVisible({ timeout: 60_000 });
  await expect(getButton(sheet, 'Listen (4 s)')).toBeVisible();

  const { fileName, content } = await readSharedFile(page, () => getButton(sheet, 'Share clip').click());
  expect(fileName).toBe(`${MEETING_TITLE} (0.10–0.14).m4a`);
  expect((await parseBuffer(content)).format.duration).toBeCloseTo(4, 0);
});
