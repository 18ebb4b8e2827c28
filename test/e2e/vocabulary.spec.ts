import { addSyncStamp } from '../../functions/src/data/common/records';
import { createTestUser, getServerContext } from '../support/emulatorAdmin';
import { createInput } from '../support/transcripts';
import { expect, getButton, openApp, signIn, test } from './support/fixtures';
import {
  chooseLineAction,
  getTranscript,
  MEETING_TITLE,
  openMeeting,
  saveSheet,
  seedMeeting,
  selectTab,
} from './support/meetingNote';
import { longPressForDialog, openNote } from './support/notes';
import { openOrganization, seedAgency } from './support/organizations';
import { pauseToastTimers } from './support/transientStates';

const { segments } = createInput(
  'meeting',
  `Speaker 1: So um I rang Okonko and, and tandy way this morning.
Speaker 2: Right, and is Okonko's offer still, you know, on the table?
Speaker 1: Yeah well O'Conquo wants tandy way to see the flat first.
Speaker 2: Okonko Street is the other one, by the way.`,
);

test('a doubtful sentence is underlined and explained until it is corrected', async ({ page }) => {
  await openMeeting(page, [{ ...segments[0], isDoubtful: true }, ...segments.slice(1)]);
  await selectTab(page, 'Transcript');
  const doubtfulText = getTranscript(page).getByTestId('doubtful-word');
  await expect(doubtfulText).toHaveText([segments[0].text]);

  await longPressForDialog(doubtfulText);
  await expect(page.getByRole('dialog')).toContainText('the AI notes leave it out');
  await getButton(page.getByRole('dialog'), 'Correct').click();
  await saveSheet(page, 'I rang them this morning.');
  await expect(getTranscript(page)).toContainText('I rang them this morning.');
  await expect(doubtfulText).toHaveCount(0);
});

test('two names are fixed everywhere with a preview and undone, and a speaker is named in one tap', async ({
  page,
}) => {
  await openMeeting(page, [
    { ...segments[0], doubtfulRanges: [{ index: 13, length: 6 }] },
    ...segments.slice(1),
  ]);
  await selectTab(page, 'Transcript');
  const transcript = getTranscript(page);
  await expect(transcript.getByTestId('doubtful-word')).toHaveText(['Okonko']);

  await chooseLineAction(page, 'this morning', 'Correct');
  await page
    .getByRole('textbox', { name: 'What was said' })
    .fill('So um I rang Okonkwo and, and Thandiwe this morning.');
  await expect(page.getByText('Also in 3 other lines.')).toBeVisible();
  await page.getByRole('checkbox', { name: /Street/ }).click();
  await pauseToastTimers(page);
  await getButton(page, 'Fix everywhere and remember').click();
  await expect(transcript).toContainText(/Okonkwo's offer.*well Okonkwo wants Thandiwe to.*Okonko Street/);
  await expect(transcript.getByTestId('doubtful-word')).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(transcript).not.toContainText(/Okonkwo|Thandiwe/);

  await transcript.getByText('Speaker 2').first().click();
  await getButton(page.getByRole('dialog'), 'Me').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(transcript).not.toContainText('Speaker 2');
});

test('an unsaved correction stays open when the notes arrive after the transcript', async ({ page }) => {
  const user = await createTestUser();
  const { id, outputsVersion } = await seedMeeting(user.userId, {}, segments);
  const noteReference = getServerContext().firestore.doc(`users/${user.userId}/notes/${id}`);
  await noteReference.update(addSyncStamp({ outputsVersion: 0 }));
  await openApp(page);
  await signIn(page, user);
  await openNote(page, MEETING_TITLE);
  await selectTab(page, 'Transcript');
  await chooseLineAction(page, 'this morning', 'Correct');
  const field = page.getByRole('textbox', { name: 'What was said' });
  await field.fill('So I rang Okonkwo');

  await noteReference.update(addSyncStamp({ outputsVersion }));
  await expect(page.getByRole('tab', { name: /^Chapters, \d/, includeHidden: true })).toBeAttached();
  await expect(field).toHaveValue('So I rang Okonkwo');
});

test("an admin edits their own vocabulary and the organisation's", async ({ page }) => {
  const agency = await seedAgency();
  await openOrganization(page, agency.admin);
  await getButton(page, /^Vocabulary/).click();
  await getButton(page, 'Add').first().click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a name or word')).toBeVisible();
  await saveSheet(page, 'Okonkwo\nLlanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch');
  await getButton(page, 'Add').last().click();
  await saveSheet(page, 'Wivenhoe');
  await expect(getButton(page, 'Remove Wivenhoe')).toBeVisible();
  expect((await agency.readOrganization()).vocabulary).toMatchObject([{ text: 'Wivenhoe' }]);

  await pauseToastTimers(page);
  await getButton(page, 'Remove Okonkwo').click();
  await expect(getButton(page, 'Remove Okonkwo')).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Remove Okonkwo')).toBeVisible();
});
