import { DAY_MS } from '@cuemark/domain';
import { seedNote } from '../../../dev/demo/serverSeeds';
import { createInput } from '../../support/transcripts';
import { createClient } from '../support/clients';
import { expect, getButton, openApp, signIn, test } from '../support/fixtures';
import { chooseLineAction, MEETING_TITLE, saveSheet, seedMeeting, selectTab } from '../support/meetingNote';
import { chooseFiles, createTextNote, getNoteRow, openNote } from '../support/notes';
import { recordNote } from '../support/recording';

test('measurements and ranges read as typed in a note, its row and a search result', async ({ page }) => {
  const text = 'Bedroom 3*4 m, kitchen 2*3 m, 300~400k in 2~3 months';
  await openApp(page);
  await createTextNote(page, { title: 'Flat', body: text });
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getNoteRow(page, 'Flat')).toContainText(text);
  await page.getByLabel('Search notes').fill('kitchen');
  await expect(getNoteRow(page, 'Flat').getByText('kitchen', { exact: true })).toBeVisible();
  await expect(getNoteRow(page, 'Flat')).toContainText(text);
});

test("a search with a typo finds a to-do and an attachment's name", async ({ page }) => {
  await openApp(page);
  await recordNote(page, { scenario: 'Memo' });
  await getButton(page, 'Add attachment').click();
  await chooseFiles(page, {
    name: 'boiler_warranty.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('2 years'),
  });
  await expect(getButton(page, /boiler_warranty/)).toBeVisible();
  await selectTab(page, 'To-dos');
  await getButton(page, 'Add to-do').click();
  await saveSheet(page, 'Call the plumber');
  await getButton(page, 'Back').click();

  await page.getByLabel('Search notes').fill('plumbre');
  await expect(getNoteRow(page, 'Memo')).toContainText('Call the plumber');
  await page.getByLabel('Search notes').fill('waranty');
  await expect(getNoteRow(page, 'Memo')).toContainText('boiler_warranty.txt');
});

test('notes are filtered by date and client, the filters scroll away, and a note shows one banner at a time', async ({
  page,
}) => {
  await openApp(page);
  const { userId } = await signIn(page);
  const clientId = await createClient(page, { Name: 'Ana Ruiz' });
  const { segments } = createInput(
    'visit',
    "Speaker 1: And what's your budget?\nSpeaker 2: Um, our budget is 400,000 dollars.",
  );
  await Promise.all([
    seedMeeting(userId, { clientId, scenario: 'visit', createdAt: Date.now() }, segments),
    seedNote(userId, { title: 'First call', clientId, createdAt: Date.UTC(2020, 4, 15, 12) }),
    ...Array.from({ length: 12 }, (_, index) =>
      seedNote(userId, { title: `Lecture ${index}`, createdAt: Date.now() - (10 + index) * DAY_MS }),
    ),
  ]);
  await openApp(page);
  const rows = page.getByRole('button').filter({ hasText: 'Private' });
  await expect(page.getByText('14 notes', { exact: true })).toBeVisible();
  await getNoteRow(page, 'Lecture 2').hover();
  await page.mouse.wheel(0, 400);
  await expect(getButton(page, 'Filter by date')).not.toBeInViewport();

  await getButton(page, 'Filter by client').click();
  await page.getByRole('radio', { name: 'Ana Ruiz 2 notes' }).click();
  await expect(rows).toHaveCount(2);
  await getButton(page, 'Filter by date').click();
  await page.getByLabel('To', { exact: true }).fill('2020-05-31');
  await getButton(page, 'Done').click();
  await expect(rows).toHaveText([/First call/]);
  await getButton(page, 'Filter by date: Until 31 May 2020').click();
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  await expect(rows).toHaveText([new RegExp(MEETING_TITLE)]);

  await openNote(page, MEETING_TITLE);
  await expect(getButton(page, 'Review')).toBeVisible();
  await selectTab(page, 'Transcript');
  await chooseLineAction(page, 'our budget is', 'Correct');
  await saveSheet(page, 'Our budget is 450,000 dollars.');
  await expect(getButton(page, /^(Review|Regenerate)$/)).toHaveText(['Regenerate']);
  await getButton(page, 'Dismiss').click();
  await expect(getButton(page, /^(Review|Regenerate)$/)).toHaveText(['Review']);
});
