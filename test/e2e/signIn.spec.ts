import type { Page } from '@playwright/test';
import { createTestEmail, readSignInCode } from '../support/emulatorAdmin';
import { expect, openApp, openTab, test } from './support/fixtures';

const getCodeField = (page: Page) => page.getByRole('textbox', { name: 'Code' });
const createIncorrectCode = (code: string, offset: number) =>
  String((Number(code) + offset) % 1e6).padStart(6, '0');

async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

async function requestCode(page: Page, email: string) {
  await submitEmail(page, ` ${email.toUpperCase()} `);
  await expect(getCodeField(page)).toBeFocused();
  return readSignInCode(email);
}

test.describe('first run', () => {
  test.use({ skipsFirstRun: false });

  test('leads to the recorder without an account and is shown once', async ({ page }) => {
    await openApp(page, '/');
    await page.getByRole('button', { name: 'Get started' }).click();
    await page.getByRole('button', { name: 'I sell or let property' }).click();
    await expect(page.getByRole('heading', { name: 'Ask before you record' })).toBeVisible();
    await page.getByRole('button', { name: 'Record my first note' }).click();
    await expect(page.getByRole('button', { name: 'Start recording' })).toBeVisible();

    await openApp(page, '/');
    await expect(page.getByText('No notes yet – tap Record')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Properties' })).toBeVisible();
  });
});

test('a resent code signs in, leads to Notes and persists across a restart', async ({ page }) => {
  const email = createTestEmail();
  await page.clock.install();
  await openApp(page, '/me');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  const firstCode = await requestCode(page, email);
  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeDisabled();
  await getCodeField(page).fill(createIncorrectCode(firstCode, 1));
  await expect(page.getByRole('alert')).toContainText("That code isn't right");

  await page.clock.fastForward(30_000);
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(getCodeField(page)).toBeEmpty();
  await getCodeField(page).fill(await readSignInCode(email));
  await expect(page.getByRole('heading', { name: 'No notes yet – tap Record' })).toBeVisible();

  await openApp(page);
  await openTab(page, 'Me');
  await expect(page.getByText(email)).toBeVisible();
});

test('five wrong codes lock the address, also for the correct code', async ({ page }) => {
  await openApp(page, '/sign-in');
  const code = await requestCode(page, createTestEmail());
  for (const offset of [1, 2, 3, 4]) {
    await getCodeField(page).fill(createIncorrectCode(code, offset));
    await expect(page.getByRole('alert')).toContainText("That code isn't right");
  }
  for (const lockedCode of [createIncorrectCode(code, 5), code]) {
    await getCodeField(page).fill(lockedCode);
    await expect(page.getByRole('alert')).toHaveText('Too many wrong codes. Try again in 15 minutes.');
  }
});

test('an invalid address or an unreachable server leaves the app in local-only mode', async ({
  page,
  context,
}) => {
  await openApp(page, '/sign-in');
  await submitEmail(page, 'ana@');
  await expect(page.getByRole('alert')).toHaveText('Enter an e-mail address like name@example.com');

  await context.setOffline(true);
  await submitEmail(page, 'ana@example.com');
  await expect(page.getByText("Can't sign in now")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue('ana@example.com');
  await page.getByRole('button', { name: 'Continue without an account' }).click();
  await openTab(page, 'Me');
  await expect(page.getByText('Not signed in')).toBeVisible();
});
