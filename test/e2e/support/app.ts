import { type BrowserContext, expect, type Locator, type Page } from '@playwright/test';
import type { DevSettings } from '../../../dev/devSettings';
import { createTestUser, type TestUser } from '../../support/emulatorAdmin';

/** Hides the dev panel, declines backup, and optionally marks the first run as done, before the app's first start. */
export async function prepareContext(context: BrowserContext, { skipsFirstRun = true } = {}): Promise<void> {
  await context.addInitScript((skipsFirstRun) => {
    if (location.protocol !== 'http:' || localStorage.getItem('cuemark.devSettings')) return;
    localStorage.setItem(
      'cuemark.devSettings',
      JSON.stringify({ state: { isPanelVisible: false }, version: 0 }),
    );
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => {
      const preferences = JSON.stringify({
        state: { hasCompletedFirstRun: skipsFirstRun, isBackupEnabled: false },
        version: 1,
      });
      request.result.createObjectStore('keyval').put(preferences, 'cuemark.preferences');
    };
  }, skipsFirstRun);
}

/** A navigation aborts IndexedDB's open writes, so it follows a read, which IndexedDB runs after them. */
export async function loadUrl(page: Page, url: string): Promise<void> {
  await page.evaluate(() =>
    globalThis.cuemarkDev?.dependencies.keyValueStorage.getItem('cuemark.preferences'),
  );
  await page.goto(url);
}

/** Starts or restarts the app at a deep link of src/navigation/linking.ts. */
export async function openApp(page: Page, path = '/notes'): Promise<void> {
  await loadUrl(page, path);
  await expect(page.getByRole('button').first()).toBeVisible();
}

/** Restarts the app with the preferences of a new installation, or of release 1.0. */
export async function openWithDefaultPreferences(page: Page, path: string): Promise<void> {
  const preferences = JSON.stringify({ state: { hasCompletedFirstRun: true }, version: 1 });
  await page.evaluate(
    (value) => globalThis.cuemarkDev.dependencies.keyValueStorage.setItem('cuemark.preferences', value),
    preferences,
  );
  await openApp(page, path);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tablist', { name: 'Sections' }).getByRole('tab', { name }).click();
}

export async function setDevSettings(page: Page, settings: Partial<DevSettings>): Promise<void> {
  await page.evaluate((settings) => void globalThis.cuemarkDev.settings.setState(settings), settings);
}

/** Signs the open app in without the e-mail step, as `existingUser` or as a new user. */
export async function signIn(page: Page, existingUser?: TestUser): Promise<TestUser> {
  const user = existingUser ?? (await createTestUser());
  await page.evaluate((customToken) => globalThis.cuemarkDev.signInWithToken(customToken), user.customToken);
  await expect(page.getByTestId(`account-${user.userId}`)).toBeAttached();
  return user;
}

export function getButton(parent: Page | Locator, name: string | RegExp): Locator {
  return parent.getByRole('button', { name, exact: true });
}
