import type { Page } from '@playwright/test';
import { expect, openApp, setDevSettings, test } from './support/fixtures';
import { expectTransientText } from './support/transientStates';

async function pairDevice(page: Page, name: string, kind: 'Recorder card' | 'Watch') {
  await page.getByRole('button', { name: `Pair ${name}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: kind }).click();
}

test("a paired card's recordings become playable notes, once", async ({ page }) => {
  await openApp(page, '/recorder');
  await page.getByRole('radio', { name: 'Recorder card' }).click();
  await page.getByRole('button', { name: 'Pair a card' }).click();
  await pairDevice(page, 'Slate Card', 'Recorder card');
  const card = page.getByRole('group', { name: 'Slate Card' });
  await expect(card).toContainText('Up to date');

  // After a restart the simulated card lists the same files again.
  await openApp(page, '/recorder');
  await page.getByRole('radio', { name: 'Recorder card' }).click();
  await expect(card).toContainText('Up to date');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Meeting/ })).toHaveText([/14:00/, /09:30/]);
  await expectTransientText(page, /Playing · 0:(?!00)/, () =>
    page.getByRole('button', { name: 'Play Meeting' }).first().click(),
  );
});

test('a watch that loses its link finishes the transfer by itself, and can be forgotten', async ({
  page,
}) => {
  await openApp(page, '/devices');
  await expectTransientText(page, /Waiting to continue recording 1 of 1 · [1-9]/, () =>
    pairDevice(page, 'Orbit Watch', 'Watch'),
  );
  const watch = page.getByRole('group', { name: 'Orbit Watch' });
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
