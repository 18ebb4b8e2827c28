import type { Page } from '@playwright/test';
import { seedProcessedNote } from '../../dev/demo/serverSeeds';
import { createTestUser } from '../support/emulatorAdmin';
import { synthesizeSignal } from '../support/speechFixtures';
import { meeting } from '../support/transcripts';
import { downloadFile } from './support/account';
import { createClient } from './support/clients';
import { expect, getButton, openApp, openTab, signIn, test } from './support/fixtures';
import { getPlaybackSeconds, openNote } from './support/notes';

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
  await restoreArchive(phone, bytes.subarray(0, bytes.length / 2));
  await expect(phone.getByText('This file is damaged or incomplete.')).toBeVisible();
  await restoreArchive(phone, bytes);
  await expect(phone.getByText(/^Imported \d+ items$/)).toBeVisible();
  await restoreArchive(phone, bytes);
  await expect(phone.getByText('Nothing new to import')).toBeVisible();
  await expectRestoredAccount(phone);

  await openApp(phone, '/sync');
  const user = await signIn(phone);
  await phone.getByRole('switch', { name: /^Back up recordings/ }).click();
  await expect(phone.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  const nextPhone = await createDevice();
  await openApp(nextPhone);
  await signIn(nextPhone, user);
  await expectRestoredAccount(nextPhone);
});
