import { expect, type Page } from '@playwright/test';
import { getButton } from './app';

/** A document on the server proves neither the last edit nor its acknowledgement. Ends on the current screen. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await page.evaluate(() => globalThis.cuemarkDev.navigation.navigate('Sync'));
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  await getButton(page, 'Back').click();
}
