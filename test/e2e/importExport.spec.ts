import type { Page } from '@playwright/test';
import { seedProcessedNote } from '../../dev/demo/serverSeeds';
import { extractPages } from '../../functions/src/engines/extraction/extractPages';
import { createTestUser, getServerContext } from '../support/emulatorAdmin';
import { createSeedUser, seedOrganization } from '../support/organizationSeeds';
import { synthesizeSignal } from '../support/speechFixtures';
import { meeting } from '../support/transcripts';
import { downloadFile } from './support/account';
import { chooseCsvFile, createClient } from './support/clients';
import { expect, getButton, openApp, openTab, signIn, test } from './support/fixtures';
import { getPlaybackSeconds, openNote, shareNote } from './support/notes';
import { MEETING_TITLE, openMeeting } from './support/meetingNote';
import { openOrganization } from './support/organizations';
import { expectTransientText, pauseToastTimers } from './support/transientStates';

async function restoreArchive(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Restore an export/).click();
  await (await fileChooser).setFiles({ name: 'Cuemark export.zip', mimeType: 'application/zip', buffer });
}

async function expectRestoredAccount(page: Page) {
  await openApp(page, '/clients');
  await expect(getButton(page, /Ana Núñez/)).toHaveCount(1);
  await openTab(page, 'Notes');
  await openNote(page, 'Festival');
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await expect(page.getByText(meeting.segments[0].text).last()).toBeVisible();
  await page.getByRole('tab', { name: 'Decisions' }).click();
  await getButton(page.getByRole('listitem'), /\d:\d\d$/)
    .last()
    .click();
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(0);
  await expect(getButton(page, 'Pause')).toBeVisible();
}

test('an export is restored without an account, once, and then reaches a new account and its next phone', async ({
  page: oldPhone,
  createDevice,
}) => {
  const exporter = await createTestUser();
  const audioPath = synthesizeSignal('anullsrc', meeting.segments.at(-1).endMs);
  await seedProcessedNote(exporter.userId, meeting.segments, { title: 'Festival', audioPath });
  await createClient(oldPhone, { Name: 'Ana Núñez' });
  await openApp(oldPhone, '/me');
  await signIn(oldPhone, exporter);
  await expect(getButton(oldPhone, /^Sync/)).toContainText('Up to date');
  const { bytes } = await downloadFile(oldPhone, /^Export everything/);
  await oldPhone.close();

  const phone = await createDevice();
  await openApp(phone, '/me');
  await expectTransientText(phone, 'This file is damaged or incomplete.', () =>
    restoreArchive(phone, bytes.subarray(0, bytes.length / 2)),
  );
  await expectTransientText(phone, /^Imported \d+ items$/m, () => restoreArchive(phone, bytes));
  await expectTransientText(phone, 'Nothing new to import', () => restoreArchive(phone, bytes));
  await expectRestoredAccount(phone);

  await openApp(phone, '/sync');
  const user = await signIn(phone);
  await phone.getByRole('switch', { name: /^Back up recordings/ }).click();
  const serverNotes = getServerContext().firestore.collection(`users/${user.userId}/notes`);
  await expect.poll(async () => (await serverNotes.get()).docs[0]?.get('remoteUrl')).toBeTruthy();
  await expect(phone.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  const nextPhone = await createDevice();
  await openApp(nextPhone);
  await signIn(nextPhone, user);
  await expectRestoredAccount(nextPhone);
});

const LEAD_EXPORT = [
  'First Name,Last Name,Company,Phone,Mobile,Email,Lead Status,Industry,Rating',
  'Nadia,Ferris,Copperleaf,202-555-0150,202-555-0151,nadia@example.com,Working - Contacted,Retail,Hot',
  'Tomás,Ibarra,Copperleaf,202-555-0150,,tomas@example.com,Closed - Converted,Retail,Warm',
  'Wren,Adeyemi,Stonebridge,TBD,,wren@example.com,Parked,Finance,Cold',
].join('\r\n');

test('a CRM export is imported twice without a duplicate, and its update is undone', async ({ page }) => {
  await openApp(page, '/clients');
  await chooseCsvFile(page, LEAD_EXPORT);
  await expect(page.getByText('Kept in extra notes: Industry, Rating')).toContainText("1 value didn't fit");
  await page.getByRole('tab', { name: 'Columns' }).click();
  await getButton(page, /^Industry/).click();
  await page.getByRole('radio', { name: 'New text field' }).click();
  await page.getByRole('tab', { name: 'To check' }).click();
  await getButton(page, /^Parked/).click();
  await page.getByRole('radio', { name: 'Active' }).click();
  await getButton(page, 'Import 3 clients').click();
  await expect(getButton(page, /Wren Adeyemi/)).toContainText('Active');

  await chooseCsvFile(page, LEAD_EXPORT);
  await expect(page.getByRole('heading', { name: 'Unchanged (3)' })).toBeVisible();
  await expect(getButton(page, 'Nothing new to import')).toBeDisabled();

  await openApp(page, '/clients');
  await chooseCsvFile(page, LEAD_EXPORT.replace('Working - Contacted', 'Unqualified'));
  await expect(getButton(page, /Nadia Ferris/)).toContainText('Status: Active → Lost');
  await pauseToastTimers(page);
  await getButton(page, 'Update 1 client').click();
  await getButton(page, 'Undo').click();
  await expect(page.getByText('Import undone').first()).toBeVisible();
  await expect(getButton(page, /Nadia Ferris/)).toContainText('Active');
  await getButton(page, /Nadia Ferris/).click();
  await expect(page.getByRole('group', { name: 'Industry' })).toContainText('Retail');
  await expect(page.getByRole('group', { name: 'Other numbers' })).toContainText('202-555-0151');
  await expect(page.getByRole('group', { name: 'Extra notes' })).toContainText('Rating: Hot');
});

test("an organisation's import announces the clients that go to the pool, and finds them there the second time", async ({
  page,
}) => {
  const team = await seedOrganization(createSeedUser());
  const member = await team.addMember(await createTestUser(), 'Noah North');
  await team.addClients(member, (await team.readOrganization()).poolClaimLimit - 1);
  await openOrganization(page, member);
  await openTab(page, 'Clients');
  await expect(getButton(page, /Client 1\b/).first()).toBeVisible();
  await chooseCsvFile(page, LEAD_EXPORT);
  await expect(page.getByText('2 clients will go to the pool')).toBeVisible();
  await getButton(page, 'Import 3 clients').click();
  await expect(page.getByText('2 new clients went to the pool')).toBeVisible();
  expect(await team.countClients(null)).toBe(2);

  await openApp(page, '/clients');
  await chooseCsvFile(page, LEAD_EXPORT);
  await expect(page.getByRole('heading', { name: 'Unchanged (3)' })).toBeVisible();
});

test('shares a PDF and a Word file of the minutes', async ({ page }) => {
  await openMeeting(page, meeting.segments, { speakerNames: { Priya: 'Анна', Tom: '王伟' } });
  for (const [label, extension, kind] of [
    ['Share PDF', 'pdf', 'pdf'],
    ['Word', 'docx', 'doc'],
  ] as const) {
    const { fileName, content } = await shareNote(page, label);
    const text = (await extractPages({ content, kind })).join('\n');

    expect(fileName).toBe(`${MEETING_TITLE}.${extension}`);
    expect(text).toMatch(/Date[^]*Attendees\s+Анна, 王伟[^]*Summary[^]*Decisions[^]*To-dos[^]*Due /);
    expect(text).not.toContain('Transcript');
  }
});
