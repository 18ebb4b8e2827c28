import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { synthesizeSignal } from '../support/speechFixtures';
import { expect, getButton, openApp, openTab, signIn, test } from './support/fixtures';
import { getNoteRow, importFiles } from './support/notes';

function listAccountFiles(page: Page, userId: string) {
  return page.evaluate(
    (path) => globalThis.cuemarkDev.dependencies.files.listDirectory(path),
    `accounts/${userId}`,
  );
}

test('deleting an account empties every phone, also a signed-out one and the one that lost the reply', async ({
  page: firstPhone,
  createDevice,
}) => {
  const [secondPhone, signedOutPhone] = [await createDevice(), await createDevice()];
  await openApp(secondPhone);
  const user = await signIn(secondPhone);
  const buffer = readFileSync(synthesizeSignal('anoisesrc', 2000));
  await importFiles(secondPhone, { name: 'Visit.wav', mimeType: 'audio/wav', buffer });
  for (const phone of [firstPhone, signedOutPhone]) {
    await openApp(phone);
    await signIn(phone, user);
    await expect(getNoteRow(phone, 'Visit')).toBeVisible();
    await openTab(phone, 'Me');
  }
  await getButton(signedOutPhone, 'Sign out').click();
  await getButton(signedOutPhone.getByRole('dialog'), 'Sign out').click();
  await expect(signedOutPhone.getByText('Not signed in')).toBeVisible();
  expect(await listAccountFiles(signedOutPhone, user.userId)).not.toEqual([]);
  await signedOutPhone.goto('about:blank');

  await firstPhone.route('**/deleteAccount', (route) => route.fetch().then(() => route.abort()));
  await getButton(firstPhone, 'Delete account').click();
  await getButton(firstPhone, 'Delete account for good').click();
  await expect(firstPhone.getByTestId('account-local')).toBeAttached();

  await openApp(signedOutPhone);
  for (const phone of [secondPhone, signedOutPhone]) {
    await getButton(phone.getByRole('dialog', { name: 'Your account was deleted' }), 'Continue').click();
    await expect(phone.getByText(/No notes yet/)).toBeVisible();
  }
  for (const phone of [firstPhone, secondPhone, signedOutPhone])
    expect(await listAccountFiles(phone, user.userId)).toEqual([]);
  await firstPhone.unrouteAll({ behavior: 'wait' });
});
