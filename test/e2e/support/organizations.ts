import { expect, type Page } from '@playwright/test';
import type { TestUser } from '../../support/emulatorAdmin';
import { openApp, signIn } from './app';

/** Signs `user` in on a new device, selects the organisation of `seedOrganization` and ends on the Me tab. */
export async function openOrganization(page: Page, user: TestUser): Promise<void> {
  await openApp(page, '/me');
  await signIn(page, user);
  const workspace = page.getByRole('radio', { name: 'Harbour Homes' });
  await workspace.click();
  await expect(workspace).toBeChecked();
}
