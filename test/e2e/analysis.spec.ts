import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { grantPlan, seedProcessedNote } from '../../dev/demo/serverSeeds';
import { createTestUser } from '../support/emulatorAdmin';
import { seedOrganization } from '../support/organizationSeeds';
import { synthesizeSignal } from '../support/speechFixtures';
import { meeting } from '../support/transcripts';
import { expect, getButton, openApp, signIn, test } from './support/fixtures';
import { chooseNoteAction, getPlaybackSeconds, openNote } from './support/notes';
import { getProcessButton } from './support/processing';
import {
  parseOffsetSeconds,
  startRecording,
  stopRecording,
  waitForRecordedSeconds,
} from './support/recording';
import { updateSyncedNote } from './support/updateSyncedNote';

const TITLE = 'Spring food festival';

const getItem = (parent: Page | Locator, text: string | RegExp) =>
  parent.getByRole('listitem').filter({ hasText: text });
const getGroup = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const selectTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

function seedMeeting(userId: string, fields = {}) {
  const audioPath = synthesizeSignal('anullsrc', meeting.segments.at(-1).endMs);
  return seedProcessedNote(userId, meeting.segments, { title: TITLE, audioPath, ...fields });
}

async function openMeeting(page: Page) {
  const user = await createTestUser();
  await Promise.all([seedMeeting(user.userId), grantPlan(user.userId), openApp(page)]);
  await signIn(page, user);
  await openNote(page, TITLE);
}

/** Presses `button`, whose label ends in a timestamp, and expects playback from there. Ends paused. */
async function expectPlaybackFrom(page: Page, button: Locator): Promise<number> {
  const startSeconds = parseOffsetSeconds((await button.getAttribute('aria-label')).split(' ').at(-1));
  await button.click();
  await getButton(page, 'Pause').click();
  const elapsedSeconds = (await getPlaybackSeconds(page)) - startSeconds;
  expect(elapsedSeconds).toBeGreaterThanOrEqual(0);
  expect(elapsedSeconds).toBeLessThan(8);
  return startSeconds;
}

const playItem = (page: Page, item: Locator) =>
  expectPlaybackFrom(page, getButton(item, /^Play from /).first());

async function saveSheet(page: Page) {
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('every tab plays the moment of its items, and the audio downloads on demand', async ({
  page,
  context,
}) => {
  await openMeeting(page);
  await expect(page.getByRole('region', { name: 'Transcript' })).toContainText('good morning everyone');
  await context.setOffline(true);
  await getButton(page, 'Play').click();
  await expect(page.getByRole('region', { name: 'Player' }).getByRole('alert')).toContainText(
    'Go online to play it',
  );
  await context.setOffline(false);
  await getButton(page, 'Play from 0:08').click();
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
  const branches = page.getByRole('list', { name: 'Mind map' }).getByRole('button', { expanded: true });
  await getButton(page, 'Collapse all').click();
  await expect(branches).toHaveCount(1);
  await getButton(page, 'Full screen').click();
  await expect(page.getByRole('heading', { name: 'Mind map' })).toBeVisible();
  expect(await playItem(page, getItem(page, 'Adult ticket'))).toBe(120);
  await branches.first().click();
  await expect(page.getByRole('listitem')).toHaveCount(1);
});

test('regeneration uses the corrections and keeps ticked, edited and added to-dos', async ({ page }) => {
  await openMeeting(page);
  await selectTab(page, 'To-dos');
  await page.getByRole('checkbox', { name: /rental agreement/ }).click();
  await getButton(page, /ticket shop/).click();
  await page.getByRole('textbox', { name: 'To-do' }).fill('Publish the new prices');
  await saveSheet(page);
  await getButton(page, 'Add to-do').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter what needs doing')).toBeVisible();
  await page.getByRole('textbox', { name: 'To-do' }).fill('Book the band 乐队');
  await page.getByRole('radio', { name: 'Maria' }).click();
  await page.getByLabel('Due date', { exact: true }).fill('2020-01-31');
  await saveSheet(page);

  await selectTab(page, 'Transcript');
  await getButton(page, 'Correct the line at 0:40').click();
  await page
    .getByRole('textbox', { name: 'What was said' })
    .fill('We decided to rent the riverside market hall.');
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await saveSheet(page);
  await expect(page.getByRole('region', { name: 'Transcript' })).toContainText('riverside market hall');

  await selectTab(page, 'Speakers');
  await getButton(page, 'Rename or merge Maria').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('María José');
  await saveSheet(page);
  await getButton(page, 'Rename or merge Speaker 1').click();
  await page.getByRole('radio', { name: 'Tom' }).click();
  await saveSheet(page);
  await expect(page.getByRole('group').getByRole('heading', { name: /^(Priya|Tom|Mar|Speaker)/ })).toHaveText(
    ['Priya', 'Tom', 'María José'],
  );

  await getButton(page, 'Regenerate').click();
  await selectTab(page, 'Decisions');
  await expect(getItem(page, 'riverside market hall')).toContainText('Tom', { timeout: 30_000 });
  await expect(getButton(page, 'Regenerate')).toBeHidden();

  await selectTab(page, 'To-dos');
  await expect(page.getByRole('checkbox', { name: /rental agreement/ })).toBeChecked();
  await expect(getItem(page, 'Publish the new prices')).toHaveCount(1);
  await expect(getItem(page, 'ticket shop')).toHaveCount(0);
  await expect(getItem(page, 'Book the band 乐队')).toContainText(/María José.*Overdue 31 Jan 2020/);

  await getButton(page, /Book the band/).click();
  await getButton(page, 'Delete to-do').click();
  await getButton(page, 'Delete').click();
  await expect(getItem(page, 'Publish the new prices')).toBeVisible();
  await expect(getItem(page, 'Book the band')).toHaveCount(0);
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

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share as image').click(),
  ]);
  expect(download.suggestedFilename()).toBe(`${TITLE}.png`);
  const { data, width, height } = PNG.sync.read(await readFile(await download.path()));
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

  await expect(page.getByRole('region', { name: 'Transcript' })).toContainText('good morning everyone');
  await expect(getButton(page, /^(Correct|Rename)/)).toHaveCount(0);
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
