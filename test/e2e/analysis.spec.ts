import type { Page } from '@playwright/test';
import { grantPlan } from '../../dev/demo/serverSeeds';
import { createInput, meeting } from '../support/transcripts';
import { expect, getButton, openApp, signIn, test } from './support/fixtures';
import {
  chooseLineAction,
  getGroup,
  getItem,
  openMeeting,
  saveSheet,
  selectTab,
} from './support/meetingNote';
import { chooseNoteAction, shareNote } from './support/notes';
import { expectTransientText } from './support/transientStates';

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
  await chooseLineAction(page, meeting.segments[5].text, 'Correct');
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

async function exportMarkdown(page: Page): Promise<string> {
  const { content } = await shareNote(page, 'Whole note as Markdown');
  return String(content).split('## Transcript')[0];
}

async function regenerateNotes(page: Page) {
  await expectTransientText(page, 'AI notes updated', () => chooseNoteAction(page, 'Regenerate AI notes'));
}

test('lines are edited, deleted and added once for every tab, the export and the Assistant, and outlast Regenerate', async ({
  page,
}) => {
  await openMeeting(page);
  await getButton(getGroup(page, 'Decisions'), /harbour warehouse/).click();
  await saveSheet(page, 'Lease the old customs hall');
  await getButton(getGroup(page, 'Decisions'), /14 euros/).click();
  await getButton(page, 'Delete decision').click();
  await getButton(page, /ticket shop/).click();
  await saveSheet(page, 'Publish the new prices');
  await getButton(page, /rental agreement/).click();
  await getButton(page, 'Delete to-do').click();
  await getButton(page, 'Delete').click();

  await selectTab(page, 'Summary');
  await getButton(page, /worried that the warehouse/).click();
  await saveSheet(page, 'Parking needs a shuttle');
  await getButton(page, /university exams/).click();
  await getButton(page, 'Delete summary line').click();
  await getButton(page, 'Add a line').click();
  await saveSheet(page, 'The mayor is coming');

  await selectTab(page, 'Chapters');
  await getButton(page, /^ticket/i).click();
  await saveSheet(page, 'What it costs');
  await getButton(page, /^volunteers/i).click();
  await getButton(page, 'Delete chapter').click();

  await selectTab(page, 'Transcript');
  await chooseLineAction(page, 'tram stops right outside', 'Decision');
  await expect(page.getByRole('textbox')).toHaveValue(meeting.segments[4].text);
  await saveSheet(page, 'Promote the tram');
  await chooseLineAction(page, 'tram stops right outside', 'Chapter');
  await saveSheet(page, 'Getting there');
  await chooseLineAction(page, 'That works for me', 'Summary line');
  await saveSheet(page);

  const markdown = await exportMarkdown(page);
  await regenerateNotes(page);
  expect(await exportMarkdown(page)).toBe(markdown);
  const expectedTexts = {
    Summary: ['customs hall', 'Promote the tram', 'new prices', 'shuttle', 'mayor', 'works for me'],
    Decisions: ['customs hall', 'Promote the tram'],
    Chapters: ['Getting there', 'What it costs'],
    Recap: [],
    'Mind map': ['What it costs'],
  };
  for (const [tabName, texts] of Object.entries(expectedTexts)) {
    await selectTab(page, tabName);
    const section = markdown.split(/^## /m).find((text) => text.startsWith(tabName));
    for (const text of texts) {
      await expect(getItem(page, text)).toHaveCount(1);
      expect(section).toContain(text);
    }
    const removedPattern =
      tabName === 'Chapters' ? /^(### )?Volunteers/m : /rental agreement|ticket shop|raise the adult/i;
    await expect(getItem(page, removedPattern)).toHaveCount(0);
    expect(section).not.toMatch(removedPattern);
    if (tabName === 'Summary') expect(section).not.toMatch(/university exams|worried/);
  }

  await chooseNoteAction(page, 'Ask about this');
  await page.getByRole('textbox').fill('What did we decide?');
  await getButton(page, 'Send').click();
  const getAnswerLines = (text: string) =>
    page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
  await expect(getAnswerLines('Lease the old customs hall')).toBeVisible();
  await expect(getAnswerLines('14 euros')).toHaveCount(0);
});

test('owners and talk shares follow a reassigned line and an undone merge, in the export too', async ({
  page,
}) => {
  await openMeeting(page);
  await selectTab(page, 'Speakers');
  await getButton(page, 'Rename or merge Maria').click();
  await saveSheet(page, 'Priya');
  await regenerateNotes(page);
  await getButton(page, 'Rename or merge Priya').click();
  await getButton(page, 'Undo renaming and merging').click();

  await selectTab(page, 'Transcript');
  await chooseLineAction(page, 'do it by Friday', 'Correct');
  await page.getByRole('radio', { name: 'Maria' }).click();
  await saveSheet(page);
  await selectTab(page, 'To-dos');
  await expect(getItem(page, /ticket shop/).getByText('Maria', { exact: true })).toBeVisible();
  await expect(getItem(page, /rental agreement/).getByText('Maria', { exact: true })).toBeVisible();

  await selectTab(page, 'Speakers');
  await expect(getGroup(page, 'Maria')).toContainText('32% of speaking time');
  const markdown = await exportMarkdown(page);
  expect(markdown).toContain('### Maria\n\n32% of speaking time');
  expect(markdown).toMatch(/- \[ \] .*rental agreement.* · Maria/);
});

test('another device shows a new name in a Skill result, and what a correction or a new Type has outdated', async ({
  page,
  createDevice,
}) => {
  test.slow();
  const segments = meeting.segments.map((segment) =>
    segment.speaker === 'Maria' ? { ...segment, speaker: 'Speaker 1' } : segment,
  );
  const user = await openMeeting(page, segments);
  const notePath = new URL(page.url()).pathname;
  await grantPlan(user.userId, 'comic_pack');
  await page.getByRole('checkbox', { name: /rental agreement/ }).click();
  await chooseNoteAction(page, 'Run a Skill');
  await getButton(page, 'New Skill').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Risks');
  await page.getByRole('textbox', { name: 'Prompt' }).fill('List the risks.');
  await page.getByRole('radio', { name: 'Table' }).click();
  await getButton(page, 'Save').click();
  await getButton(getGroup(page, 'Risks'), 'Run').click();
  await expect(getGroup(page, 'Risks')).toContainText('Speaker 1');
  await getButton(page, 'Back').click();
  await chooseNoteAction(page, 'Generate comic');
  await getButton(page, 'Generate comic').click();
  await expect(getGroup(page, 'Comic')).toBeVisible();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Speakers');
  await getButton(page, 'Rename or merge Speaker 1').click();
  await saveSheet(page, 'Ines');

  const tablet = await createDevice();
  await openApp(tablet, notePath);
  await signIn(tablet, user);
  await chooseNoteAction(tablet, 'Run a Skill');
  const result = getGroup(tablet, 'Risks');
  await expect(result).toContainText('Ines');
  await expect(result).not.toContainText(/Speaker 1|out of date/i);

  await selectTab(page, 'Overview');
  await getButton(page, /^Details/).click();
  for (const type of ['Lecture', 'Meeting']) {
    await getButton(page, /^Type/).click();
    await page.getByRole('radio', { name: type }).click();
    await expect(result.getByText(/out of date/i)).toHaveCount(type === 'Lecture' ? 1 : 0);
  }

  await selectTab(page, 'Transcript');
  await chooseLineAction(page, 'sign the rental agreement', 'Correct');
  await saveSheet(page, 'Tom, can you sign the insurance form?');
  await getButton(tablet, 'Back').click();
  await expect(tablet.getByText('The AI notes are out of date')).toBeVisible();
  await expect(getItem(tablet, 'rental agreement')).toContainText('Out of date');
  await getButton(tablet, 'Regenerate').click();
  await expect(tablet.getByRole('checkbox', { name: /insurance form/ })).toBeChecked();
  await expect(tablet.getByText(/out of date/i)).toHaveCount(0);
  await expect(getButton(page, 'Regenerate')).toBeHidden();

  await chooseNoteAction(tablet, 'View comic');
  await expect(tablet.getByText('This comic is out of date')).toBeVisible();
  await getButton(tablet, 'Update').click();
  await expect(tablet.getByText('This comic is out of date')).toBeHidden();
});

test('the Comic pack is not offered for a note that cannot make a comic', async ({ page }) => {
  await openMeeting(page, createInput('memo', 'Speaker 1: Um, remember the milk.').segments);
  await chooseNoteAction(page, 'Generate comic');
  await getButton(page, 'Generate comic').click();
  await expect(page.getByRole('heading', { name: 'Too short for a comic' })).toBeVisible();
  await expect(getButton(page, 'Buy Comic pack')).toHaveCount(0);
});
