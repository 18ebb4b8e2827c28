import { expect, type Page } from '@playwright/test';
import { createTestUser, type TestUser } from '../../support/emulatorAdmin';
import { seedOrganization } from '../../support/organizationSeeds';
import { openApp, signIn } from './app';

export const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
export const expectText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export async function seedAgency() {
  const organization = await seedOrganization(await createTestUser());
  const northId = await organization.addUnit('North');
  const member = await organization.addMember(await createTestUser(), 'Noah North', 'member', northId);
  return { ...organization, northId, member };
}

/** Signs `user` in on a new device, selects the organisation of `seedOrganization` and ends on the Me tab. */
export async function openOrganization(page: Page, user: TestUser): Promise<void> {
  await openApp(page, '/me');
  await signIn(page, user);
  const workspace = page.getByRole('radio', { name: 'Harbour Homes' });
  await workspace.click();
  await expect(workspace).toBeChecked();
}
