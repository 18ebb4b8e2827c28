import { createTestUser } from '../support/emulatorAdmin';
import { seedOrganization } from '../support/organizationSeeds';
import { createClient, getClientRow } from './support/clients';
import { expect, getButton, openApp, openTab, signIn, test } from './support/fixtures';
import { startRecording, waitForRecordedSeconds } from './support/recording';

test("a member on a new device reaches the team's clients, scrolls to the end and the top, and switches back", async ({
  page,
}) => {
  const organization = await seedOrganization(await createTestUser());
  await organization.addClients(organization.admin, 220);
  await openApp(page, '/clients');
  await signIn(page, organization.admin);
  await getButton(page, 'Show team clients').click();
  const firstName = page.getByText('Client 1', { exact: true });
  await firstName.hover();
  // The list grows twice on the way.
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('Client 220', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
  await openTab(page, 'Clients');
  await expect(firstName).toBeInViewport();

  await openTab(page, 'Notes');
  await getButton(page, 'Switch workspace').click();
  await page.getByRole('radio', { name: 'Personal' }).click();
  await openTab(page, 'Clients');
  await expect(getButton(page, 'Show team clients')).toBeVisible();
  await expect(getClientRow(page, 'Client')).toHaveCount(0);
});

test('the Assistant keeps the client of "Ask about this" across a tab switch', async ({ page }) => {
  await createClient(page, { Name: 'Maya Chen' });
  await getButton(page, 'Ask about this client').click();
  await expect(page.getByText('Asking about Maya Chen')).toBeVisible();
  await openTab(page, 'Notes');
  await openTab(page, 'Assistant');
  await getButton(page, 'Stop asking about this client').click();
  await openTab(page, 'Notes');
  await openTab(page, 'Assistant');
  await expect(page.getByRole('radio', { name: 'My notes' })).toBeChecked();
});

test("a recording can be stopped from the client's screen", async ({ page }) => {
  await createClient(page, { Name: 'Maya Chen' });
  await getButton(page, 'Record').click();
  await startRecording(page);
  await waitForRecordedSeconds(page, 1);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Maya Chen' })).toBeVisible();
  await getButton(page, 'Stop recording').click();
  await expect(page.getByRole('heading', { name: 'Client visit' })).toBeVisible();
});
