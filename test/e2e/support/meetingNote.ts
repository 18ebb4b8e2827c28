import { expect, type Locator, type Page } from '@playwright/test';
import { grantPlan, seedProcessedNote } from '../../../dev/demo/serverSeeds';
import { createTestUser } from '../../support/emulatorAdmin';
import { synthesizeSignal } from '../../support/speechFixtures';
import { meeting } from '../../support/transcripts';
import { getButton, openApp, signIn } from './fixtures';
import { longPressForDialog, openNote } from './notes';

export const MEETING_TITLE = 'Spring food festival';

export const getItem = (parent: Page | Locator, text: string | RegExp) =>
  parent.getByRole('listitem').filter({ hasText: text });
export const getGroup = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const getTranscript = (page: Page) => page.getByRole('region', { name: 'Transcript' });
export const selectTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export function seedMeeting(userId: string, fields = {}, segments = meeting.segments) {
  const audioPath = synthesizeSignal('anullsrc', segments.at(-1).endMs);
  return seedProcessedNote(userId, segments, { title: MEETING_TITLE, audioPath, ...fields });
}

/** Signs a new subscriber in, and ends on Note detail. */
export async function openMeeting(page: Page, segments = meeting.segments, fields = {}) {
  const user = await createTestUser();
  await Promise.all([seedMeeting(user.userId, fields, segments), grantPlan(user.userId), openApp(page)]);
  await signIn(page, user);
  await openNote(page, MEETING_TITLE);
  return user;
}

/** Holds the sentence of the transcript that contains `text` until its sheet opens, and presses `action`. */
export async function chooseLineAction(page: Page, text: string, action: string): Promise<void> {
  await longPressForDialog(getTranscript(page).getByText(text).first());
  await getButton(page.getByRole('dialog'), action).click();
}

/** Fills the open sheet's first field, if `text` is given, and saves. */
export async function saveSheet(page: Page, text?: string): Promise<void> {
  if (text) await page.getByRole('dialog').getByRole('textbox').first().fill(text);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
