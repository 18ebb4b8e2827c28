import type { Page } from '@playwright/test';
import { expect, openApp, setDevSettings, test } from './support/fixtures';

async function pairDevice(page: Page, name: string, kind: 'Recorder card' | 'Watch') {
  await page.getByRole('button', { name: `Pair ${name}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: kind }).click();
  return page.getByRole('group', { name });
}

test("a paired card's recordings become playable notes, once", async ({ page }) => {
  await openApp(page, '/recorder');
  await page.getByRole('radio', { name: 'Recorder card' }).click();
  await page.getByRole('button', { name: 'Pair a card' }).click();
  const card = await pairDevice(page, 'Slate Card', 'Recorder card');
  await expect(card).toContainText('Up to date');

  // After a restart the simulated card lists the same files again.
  await openApp(page, '/recorder');
  await page.getByRole('radio', { name: 'Recorder card' }).click();
  await expect(card).toContainText('Up to date');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Meeting/ })).toHaveText([/14:00/, /09:30/]);
  await page.getByRole('button', { name: 'Play Meeting' }).first().click();
  await expect(page.getByRole('region', { name: 'Now playing' })).toContainText(/Playing · 0:(?!00)/);
});

test('a watch that loses its link finishes the transfer by itself, and can be forgotten', async ({
  page,
}) => {
  await openApp(page, '/devices');
  const watch = await pairDevice(page, 'Orbit Watch', 'Watch');
  await page.waitForFunction(() =>
    /Waiting to continue recording 1 of 1 · [1-9]/.test(document.body.innerText),
  );
  await expect(watch).toContainText('Up to date');

  await watch.getByRole('button', { name: 'Forget' }).click();
  await page.getByRole('button', { name: 'Forget device' }).click();
  await expect(page.getByRole('button', { name: 'Pair Orbit Watch' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Memo/ })).toHaveText([/18:15/]);
});

test('Bluetooth that is off or denied is explained', async ({ page }) => {
  await openApp(page, '/devices');
  await setDevSettings(page, { bluetooth: 'off' });
  await expect(page.getByText('Bluetooth is off')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pair/ })).toHaveCount(0);
  await setDevSettings(page, { bluetooth: 'denied' });
  await expect(page.getByText('Bluetooth access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await setDevSettings(page, { bluetooth: 'on' });
  await expect(page.getByRole('button', { name: /^Pair/ })).toHaveCount(2);
});
