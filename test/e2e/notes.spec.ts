import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { MAX_MEDIA_SIZE_BYTES } from '@cuemark/domain';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { buildSegments } from '../support/noteFixtures';
import { synthesizeSignal, transcodeFixture } from '../support/speechFixtures';
import { createClient, selectTemplate } from './support/clients';
import { expect, getButton, openApp, signIn, test } from './support/fixtures';
import {
  chooseFiles,
  chooseNoteAction,
  createTextNote,
  getNoteRow,
  getPlaybackSeconds,
  importFiles,
  openNote,
  shareNote,
} from './support/notes';
import { pauseToastTimers } from './support/transientStates';
import { updateSyncedNote } from './support/updateSyncedNote';
import { waitUntilSynced } from './support/waitUntilSynced';

const createFile = (name: string, content: Buffer | string) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});
const encodeAudio = (extension: string, durationMs: number) =>
  readFileSync(transcodeFixture(synthesizeSignal('anullsrc', durationMs), extension));
const encodeImage = () => PNG.sync.write(new PNG({ width: 8, height: 8 }));

async function deleteOpenNote(page: Page) {
  await chooseNoteAction(page, 'Delete');
  await page.getByLabel('Delete this note?').getByRole('button', { name: 'Delete' }).click();
}

test('imports several files offline by content and explains each refusal', async ({
  page,
  context,
}, testInfo) => {
  await openApp(page);
  await context.setOffline(true);
  await expect(page.getByText('No notes yet – tap Record')).toBeVisible();

  const oversizedPath = testInfo.outputPath('long.wav');
  writeFileSync(oversizedPath, '');
  truncateSync(oversizedPath, MAX_MEDIA_SIZE_BYTES + 1);
  await importFiles(page, oversizedPath);
  await expect(page.getByText('File too large (max 500 MB)')).toBeVisible();
  await getButton(page, 'OK').click();

  await importFiles(page, [
    createFile('Interview.TXT', encodeAudio('m4a', 12_000)),
    createFile('Dictation.caf', encodeAudio('caf', 3000)),
    createFile('Whiteboard.pdf', encodeImage()),
    createFile('Nothing.mp3', ''),
  ]);
  await expect(page.getByText('This file is empty.')).toBeVisible();
  await getButton(page, 'OK').click();
  await expect(getNoteRow(page, 'Interview')).toContainText('12 s');

  await openNote(page, 'Dictation');
  await getButton(page, 'Play').click();
  await expect(page.getByText("This device can't play this audio format.")).toBeVisible();
  await getButton(page, 'Back').click();

  await openNote(page, 'Whiteboard');
  await page.getByRole('button', { name: 'Whiteboard.png' }).click();
  await expect(page.getByRole('img', { name: 'Whiteboard.png' })).toHaveJSProperty('naturalWidth', 8);
});

test('plays, seeks, continues in the compact player and remembers its position', async ({ page }) => {
  const audio = encodeAudio('m4a', 120_000);
  await openApp(page);
  await importFiles(page, createFile('Lecture 1.m4a', audio));
  await openNote(page, 'Lecture 1');
  expect(await shareNote(page, 'Whole recording', 'Audio')).toEqual({
    fileName: 'Lecture 1.m4a',
    content: audio,
  });

  await page.getByRole('slider').click();
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThanOrEqual(59);
  await getButton(page, 'Speed 1×').click();
  await page.getByRole('radio', { name: '2×', exact: true }).click();
  await getButton(page, 'Play').click();
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(60);
  await getButton(page, 'Skip 15 seconds').click();
  expect(await page.evaluate(() => navigator.mediaSession.metadata?.title)).toBe('Lecture 1');

  await getButton(page, 'Back').click();
  const compactPlayer = page.getByRole('region', { name: 'Now playing' });
  await expect(compactPlayer).toContainText('Playing');
  await getButton(page, 'Stop playback').click();
  await expect(compactPlayer).toBeHidden();

  await openApp(page);
  await openNote(page, 'Lecture 1');
  expect(await getPlaybackSeconds(page)).toBeGreaterThan(75);
  await expect(getButton(page, 'Speed 2×')).toBeVisible();
});

test('a text note autosaves, previews, and takes tags and attachments', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'New text note').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Offer');
  await page.getByRole('textbox', { name: 'Note text' }).fill('# Steps\nCall the bank');
  await getButton(page, 'Checklist').click();
  await getButton(page, 'Preview').click();
  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await openApp(page);
  await createTextNote(page, { title: 'Untagged' });
  await getButton(page, 'Back').click();
  await openNote(page, 'Offer');
  await page.getByRole('checkbox', { name: 'Call the bank' }).click();
  await getButton(page, 'Add attachment').click();
  await chooseFiles(page, createFile('terms.pdf', '%PDF-1.4\n%%EOF\n'));
  await expect(page.getByRole('button', { name: 'terms.pdf' })).toBeVisible();
  await page.getByRole('button', { name: 'Tags' }).click();
  await page.getByRole('textbox', { name: 'Tags' }).fill('urgent');
  await getButton(page, 'Save tags').click();
  const { fileName, content } = await shareNote(page, 'Whole note as Markdown');
  expect(fileName).toBe('Offer.md');
  expect(String(content)).toMatch(/Tags: urgent[^]*- \[x\] Call the bank[^]*- terms\.pdf/);

  await getButton(page, 'Back').click();
  await getButton(page, 'Filter by tag').click();
  await page.getByRole('radio', { name: 'urgent' }).click();
  await expect(getNoteRow(page, 'Offer')).toBeVisible();
  await expect(getNoteRow(page, 'Untagged')).toBeHidden();
});

test('a deleted note can be restored from the Trash or deleted forever', async ({ page }) => {
  await openApp(page);
  await createTextNote(page, { title: 'Draft' });
  await deleteOpenNote(page);
  await getButton(page, 'Trash').click();
  await expect(page.getByText('30 days left')).toBeVisible();
  await getButton(page, 'Restore Draft').click();
  await getButton(page, 'Back').click();

  await openNote(page, 'Draft');
  await deleteOpenNote(page);
  await getButton(page, 'Trash').click();
  await getButton(page, 'Empty Trash').click();
  await getButton(page, 'Delete forever').click();
  await expect(page.getByText('Trash is empty')).toBeVisible();
});

test('offline search opens a transcript hit at its moment, and the transcript follows playback', async ({
  page,
  context,
}) => {
  const texts = Array.from({ length: 120 }, (_, index) => `Sentence ${index}`);
  texts[80] = 'Meet at the Café 项目预算';
  await openApp(page);
  const { userId } = await signIn(page);
  await importFiles(page, createFile('Visit.m4a', encodeAudio('m4a', 120_000)));
  await updateSyncedNote(userId, 'Visit', {
    segments: buildSegments(texts, 1000),
    markers: [{ id: 'm1', kind: 'text', atMs: 82_500, text: 'Check parking' }],
  });
  await page.getByRole('searchbox').fill('预算');
  await expect(getNoteRow(page, 'Visit')).toContainText('1:20 Meet at the Café');

  await context.setOffline(true);
  await page.getByRole('searchbox').fill('cafeteria');
  await expect(page.getByText('No notes match.')).toBeVisible();
  await page.getByRole('searchbox').fill('CAFE');
  await openNote(page, 'Visit');
  const activeSegment = page.getByRole('region', { name: 'Transcript' }).locator('[aria-current=true]');
  await expect(activeSegment).toContainText(/Sentence 8[1-9]/);
  await getButton(page, 'Pause').click();
  await expect(activeSegment).toBeInViewport();
  await expect(page.getByText('Check parking')).toBeAttached();
  await expect(page.getByLabel('Marker at 1:22')).toBeVisible();

  const { content } = await shareNote(page, 'Subtitles', 'Transcript');
  expect(String(content)).toContain(
    '81\n00:01:20,000 --> 00:01:21,000\nSpeaker 1: Meet at the Café 项目预算',
  );
});

test('an edit from another device joins the open editor', async ({ page }) => {
  await openApp(page);
  const { userId } = await signIn(page);
  await createTextNote(page, { title: 'Shared', body: 'first' });
  await waitUntilSynced(page);
  await getButton(page, 'Edit note').click();
  await updateSyncedNote(userId, 'Shared', { body: 'synced\nfirst' });
  const editor = page.getByRole('textbox', { name: 'Note text' });
  await expect(editor).toHaveValue('synced\nfirst');

  await editor.press('Control+End');
  await editor.pressSequentially(' typed');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Edit note')).toBeVisible();
  await expect(page.getByText('synced first typed').filter({ visible: true })).toBeVisible();
});

test('an imported recording is marked during playback, and a new note is not hidden by a search', async ({
  page,
}) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const buffer = readFileSync(synthesizeSignal('anoisesrc', 20_000));
  await openApp(page);
  await importFiles(page, { name: 'Lecture.wav', mimeType: 'audio/wav', buffer });
  await openNote(page, 'Lecture');
  await pressButton('Skip 15 seconds');
  await expect.poll(() => getPlaybackSeconds(page)).toBe(15);
  await pressButton('Add marker');
  await pressButton('Save marker');
  await expect(page.getByLabel('Marker text')).toHaveCount(0);
  await pressButton('Edit the 0:15 marker');
  await page.getByLabel('Marker text').fill('Exam topic');
  await pressButton('Save marker');
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await pressButton('Edit the 0:15 marker');
  await pauseToastTimers(page);
  await pressButton('Delete marker');
  await expect(page.getByRole('heading', { name: 'Markers' })).toBeHidden();
  await pressButton('Undo');
  await pressButton('Back');

  await page.getByRole('searchbox').fill('exam');
  await expect(getNoteRow(page, 'Lecture')).toContainText(/0:15\s+Exam topic/);
  await createTextNote(page, { title: 'Reading list' });
  await pressButton('Back');
  await expect(getNoteRow(page, 'Reading list')).toBeVisible();
});

test('the list survives a resize, as by the keyboard, while it renders search results', async ({
  page,
  context,
}) => {
  await openApp(page);
  await importFiles(
    page,
    Array.from({ length: 8 }, (_, index) => createFile(`Note ${index}.txt`, 'Text')),
  );
  await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 3 });
  await page.getByRole('searchbox').evaluate(async (input: HTMLInputElement) => {
    const sleep = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs));
    for (let index = 0; index < 30; index++) {
      input.select();
      document.execCommand('insertText', false, index % 2 ? 'note' : 'note 3');
      await sleep(15 + index * 4);
      document.getElementById('root').style.height = `${700 + index * 3}px`;
      await sleep(150);
    }
  });
  await expect(page.getByText('8 results')).toBeVisible();
});

test("the client filter ignores the values of another template's fields", async ({ page }) => {
  await selectTemplate(page, 'Real estate');
  await createClient(page, { Name: 'Maya Chen', 'Preferred areas': 'Riverside' });
  await openApp(page);
  await createTextNote(page, { title: 'Visit' });
  await getButton(page, /^Link to a client/).click();
  await getButton(page.getByRole('dialog'), /^Maya Chen/).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const rowCountsByTemplate = {
    'Real estate': { nobody: 0, riverside: 1 },
    Retail: { maya: 1, riverside: 0 },
  };
  for (const [templateName, rowCountByQuery] of Object.entries(rowCountsByTemplate)) {
    await selectTemplate(page, templateName);
    await openApp(page);
    await getButton(page, 'Filter by client').click();
    const clientRow = page.getByRole('dialog').getByText('Maya Chen');
    for (const [query, rowCount] of Object.entries(rowCountByQuery)) {
      await page.getByLabel('Search clients', { exact: true }).fill(query);
      await expect(clientRow).toHaveCount(rowCount);
    }
  }
});
