import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { createTestUser } from '../support/emulatorAdmin';
import { seedOrganization } from '../support/organizationSeeds';
import { meeting } from '../support/transcripts';
import { expect, getButton, openApp, signIn, test } from './support/fixtures';
import {
  chooseLineAction,
  getGroup,
  getItem,
  getTranscript,
  MEETING_TITLE,
  openMeeting,
  seedMeeting,
  selectTab,
} from './support/meetingNote';
import { chooseNoteAction, getPlaybackSeconds, readSharedFile } from './support/notes';
import { getProcessButton } from './support/processing';
import {
  parseOffsetSeconds,
  startRecording,
  stopRecording,
  waitForRecordedSeconds,
} from './support/recording';
import { freezePlayback } from './support/transientStates';
import { updateSyncedNote } from './support/updateSyncedNote';

/** Presses `button`, whose label ends in a timestamp, and expects playback from there. Ends paused. */
async function expectPlaybackFrom(page: Page, button: Locator): Promise<number> {
  const startSeconds = parseOffsetSeconds((await button.getAttribute('aria-label')).split(' ').at(-1));
  const unfreezePlayback = await freezePlayback(page);
  await button.click();
  await getButton(page, 'Pause').click();
  expect(await getPlaybackSeconds(page)).toBe(startSeconds);
  await unfreezePlayback();
  return startSeconds;
}

const playItem = (page: Page, item: Locator) =>
  expectPlaybackFrom(page, getButton(item, /^Play from /).first());

test('every tab plays the moment of its items, and the audio downloads on demand', async ({
  page,
  context,
}) => {
  await openMeeting(page);
  await selectTab(page, 'Transcript');
  await expect(getTranscript(page)).toContainText('good morning everyone');
  await context.setOffline(true);
  await getButton(page, 'Play').click();
  await expect(page.getByRole('region', { name: 'Player' }).getByRole('alert')).toContainText(
    'Go online to play it',
  );
  await context.setOffline(false);
  await getTranscript(page).getByText(meeting.segments[1].text).click();
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(8);
  await context.setOffline(true);

  await selectTab(page, 'Summary');
  expect(await playItem(page, getItem(page, 'only 60 parking spaces'))).toBe(24);

  await selectTab(page, 'Chapters');
  const chapter = page.getByRole('listitem').filter({ has: page.getByRole('heading', { name: /ticket/i }) });
  await playItem(page, chapter);
  await expect(chapter).toHaveAttribute('aria-current', 'true');

  await selectTab(page, 'Decisions');
  expect(await playItem(page, getItem(page, 'harbour warehouse'))).toBe(40);

  await selectTab(page, 'To-dos');
  expect(await playItem(page, getItem(page, 'ticket shop'))).toBe(128);

  await selectTab(page, 'Recap');
  expect(await playItem(page, getItem(page, 'whether to pay'))).toBe(168);

  await selectTab(page, 'Speakers');
  await expect(getGroup(page, 'Maria')).toContainText('28% of speaking time');
  await expect(getItem(getGroup(page, 'Maria'), /Agreed with.*harbour warehouse/)).toBeVisible();
  expect(await playItem(page, getItem(getGroup(page, 'Maria'), 'parking spaces'))).toBe(24);

  await selectTab(page, 'Mind map');
  expect(await playItem(page, getItem(page, 'Adult ticket'))).toBe(120);
  await getButton(page, 'Collapse all').click();
  await expect(getItem(page, 'Adult ticket')).toHaveCount(0);
});

test('the starter quiz plays its answers, and the starter e-mail holds the next steps', async ({ page }) => {
  await openMeeting(page);
  await chooseNoteAction(page, 'Run a Skill');
  for (const name of ['Quiz', 'Follow-up e-mail']) {
    await getButton(page, 'New Skill').click();
    await getButton(page, name).click();
    await getButton(page, 'Save').click();
    await getButton(getGroup(page, name), 'Run').click();
  }
  await expect(getGroup(page, 'Follow-up e-mail')).toContainText('Tom: Sign the rental agreement', {
    timeout: 30_000,
  });
  const question = getItem(getGroup(page, 'Quiz'), 'holds 900 people and costs _____');
  await getButton(question, 'Show answer').click();
  await expect(question).toContainText('4,000 euros');
  expect(await playItem(page, question)).toBe(8);
});

test('a Skill is created, run in each format and deleted', async ({ page }) => {
  await openMeeting(page);
  await chooseNoteAction(page, 'Run a Skill');
  await getButton(page, 'New Skill').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Risks');
  await page.getByRole('textbox', { name: 'Prompt' }).fill('x'.repeat(2001));
  await getButton(page, 'Save').click();
  await expect(page.getByText('Use at most 2,000 characters')).toBeVisible();
  await page.getByRole('textbox', { name: 'Prompt' }).fill('List the risks and the prices.');
  await getButton(page, 'Save').click();

  const card = getGroup(page, 'Risks');
  await getButton(card, 'Run').click();
  await expect(card).toContainText('No language model wrote this', { timeout: 30_000 });
  expect(await playItem(page, getItem(card, 'parking spaces'))).toBe(24);

  async function rerunInFormat(format: string) {
    await getButton(card, 'Edit Risks').click();
    await page.getByRole('radio', { name: format }).click();
    await getButton(page, 'Save').click();
    await getButton(card, 'Run again').click();
  }
  await rerunInFormat('Markdown');
  await expect(card.getByRole('heading').nth(1)).toBeVisible();
  await rerunInFormat('Table');
  expect(await playItem(page, card.getByRole('row', { name: /Maria.*university exams/ }))).toBe(152);

  await openApp(page, '/skills');
  await getButton(page, /^Risks/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('An unsaved name');
  await getButton(page, 'Delete Skill').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No Skills yet' })).toBeVisible();
});

test('a comic needs the Comic pack, plays its panels and is shared in light colours', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openMeeting(page);
  await chooseNoteAction(page, 'Generate comic');
  await expect(page.getByText(/needs the Comic pack/)).toBeVisible();
  await getButton(page, 'Generate comic').click();
  await getButton(page, 'Buy Comic pack').click();

  const panels = getGroup(page, 'Comic').getByRole('button');
  await expect(panels).toHaveCount(6, { timeout: 30_000 });
  expect(await expectPlaybackFrom(page, panels.nth(3))).toBeGreaterThan(0);

  const defaultDrawing = await panels.first().innerHTML();
  await getButton(page, 'Change the character of Priya').click();
  await page.getByRole('radio', { name: 'Character 9' }).click();
  await expect.poll(() => panels.first().innerHTML()).not.toBe(defaultDrawing);

  const { fileName, content } = await readSharedFile(page, () => getButton(page, 'Share as image').click());
  expect(fileName).toBe(`${MEETING_TITLE}.png`);
  const { data, width, height } = PNG.sync.read(content);
  expect(height).toBeCloseTo((await getGroup(page, 'Comic').boundingBox()).height, -1);
  const pixelColors = Array.from({ length: width * height }, (_, index) =>
    data.toString('hex', index * 4, index * 4 + 3),
  );
  expect(pixelColors[2 * width + 2]).toBe('fffdf8');
  // The first speaker's clothing shows that the characters were captured.
  expect(pixelColors.filter((color) => color === '6f9fe0').length).toBeGreaterThan(1000);
});

test("a teammate's note is read-only", async ({ page }) => {
  const [author, member] = await Promise.all([createTestUser(), createTestUser()]);
  const organization = await seedOrganization(author);
  await organization.addMember(member, 'Noah North');
  const note = await seedMeeting(author.userId, { orgId: organization.orgId });
  await openApp(page, `/notes/${note.id}`);
  await signIn(page, member);

  await expect(getItem(getGroup(page, 'Decisions'), 'harbour warehouse').getByRole('button')).toHaveText([
    '0:40',
  ]);
  await selectTab(page, 'Transcript');
  await chooseLineAction(page, 'good morning everyone', 'Next line');
  await expect(getButton(page, /^(Correct|Highlight|To-do|Decision)$/)).toHaveCount(0);
  await getButton(page, 'Close').click();
  await selectTab(page, 'To-dos');
  await expect(page.getByRole('checkbox', { name: /rental agreement/ })).toBeDisabled();
  await expect(getButton(page, /Add to-do|rental agreement/)).toHaveCount(0);
  await selectTab(page, 'Speakers');
  await expect(getGroup(page, 'Maria')).toBeVisible();
  await expect(getButton(page, /^Rename/)).toHaveCount(0);

  await getButton(page, 'More actions').click();
  await expect(getButton(page, 'Ask about this')).toBeVisible();
  await expect(getButton(page, /comic|Skill|Regenerate|Delete/)).toHaveCount(0);
  await getButton(page, 'Ask about this').click();
  await expect(page).toHaveURL(`/assistant?noteId=${note.id}`);
});

test('markers and photos appear on the scrubber, and in the transcript once there is one', async ({
  page,
}) => {
  await openApp(page, '/recorder');
  const { userId } = await signIn(page);
  await startRecording(page);
  await waitForRecordedSeconds(page, 1);
  await getButton(page, 'Add marker').click();
  await getButton(page, /Tap to add text/).click();
  await page.getByLabel('Marker text').fill('Check the venue');
  await getButton(page, 'Save marker').click();
  await getButton(page, 'Add photo').click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose from library').click(),
  ]);
  const buffer = PNG.sync.write(new PNG({ width: 8, height: 8 }));
  await fileChooser.setFiles({ name: 'whiteboard.png', mimeType: 'image/png', buffer });
  await waitForRecordedSeconds(page, 3);
  await stopRecording(page);

  const scrubber = page.getByRole('slider', { name: 'Playback position' });
  await expect(scrubber.getByLabel(/^Marker at /)).toBeVisible();
  await expect(scrubber.getByLabel(/^Photo at /)).toBeVisible();
  await selectTab(page, 'Summary');
  await expect(page.getByText(/appears here once this recording is processed/)).toBeVisible();
  await expect(getProcessButton(page)).toBeVisible();

  await updateSyncedNote(userId, '', { segments: meeting.segments.slice(0, 1) });
  await selectTab(page, 'Transcript');
  const transcript = page.getByRole('region', { name: 'Transcript' });
  await expect(transcript).toContainText(/good morning everyone.*Check the venue.*Photo/);
  await getButton(transcript, 'Open whiteboard.png').click();
  await expect(page.getByRole('heading', { name: 'whiteboard.png' })).toBeVisible();
});
