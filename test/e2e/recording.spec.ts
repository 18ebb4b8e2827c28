import { type BrowserContext, chromium, type Page } from '@playwright/test';
import { BROWSER_CONTEXT_OPTIONS, getLaunchOptions } from './support/browserOptions';
import { expect, openApp, prepareContext, setDevSettings, test } from './support/fixtures';
import { openNote } from './support/notes';
import {
  getRecordedSeconds,
  openRecorder,
  recordNote,
  startRecording,
  waitForRecordedSeconds,
} from './support/recording';

const CAPTURE_PATHS = [
  { name: 'PCM', capture: 'device' },
  { name: 'ADTS', capture: 'adts' },
] as const;

async function launchPersistentApp(profileDirectory: string) {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...getLaunchOptions(),
    ...BROWSER_CONTEXT_OPTIONS,
    baseURL: process.env.WEB_APP_URL,
  });
  await prepareContext(context);
  const page = await context.newPage();
  await openApp(page);
  return { context, page };
}

/** Sends SIGKILL to this browser's own processes, so that nothing is flushed or closed. */
async function killBrowser(context: BrowserContext) {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const closeEvent = context.waitForEvent('close');
  // Playwright starts the browser as the leader of a process group.
  process.kill(-processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
  await closeEvent;
}

async function expectPlayableLocalNote(page: Page, minDurationSeconds: number) {
  const row = page.getByRole('button', { name: /^Meeting/ });
  await expect(row).toContainText('Local');
  const [, durationSeconds] = /· (\d+)\ss/.exec(await row.innerText())!;
  expect(Number(durationSeconds)).toBeGreaterThanOrEqual(minDurationSeconds);
  await page.getByRole('button', { name: 'Play Meeting' }).click();
  await expect(page.getByRole('region', { name: 'Now playing' })).toContainText(/Playing · 0:(?!00)/);
}

for (const { name, capture } of CAPTURE_PATHS) {
  test(`a fresh install records 30 seconds offline and plays them back (${name})`, async ({
    page,
    context,
  }) => {
    await openApp(page);
    await setDevSettings(page, { capture });
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
    await recordNote(page, { durationSeconds: 30 });
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    // The list rounds down, and the timer can be a fraction of a second ahead.
    await expectPlayableLocalNote(page, 29);
  });

  test(`a recording that is killed at 45 seconds keeps at least 40 (${name})`, async () => {
    const profileDirectory = test.info().outputPath('profile');
    const { context, page } = await launchPersistentApp(profileDirectory);
    await setDevSettings(page, { capture });
    await openRecorder(page);
    await startRecording(page);
    await waitForRecordedSeconds(page, 45);
    await killBrowser(context);

    const relaunch = await launchPersistentApp(profileDirectory);
    await expect(relaunch.page.getByText('Recording recovered')).toBeVisible();
    await expectPlayableLocalNote(relaunch.page, 40);
    await relaunch.context.close();
  });
}

test("a note that is tapped during its recovery opens with the notepad's unfinished line", async ({
  page,
}) => {
  await openApp(page, '/recorder');
  await startRecording(page);
  await page.getByRole('textbox', { name: 'Notepad' }).fill('Not submitted');
  await waitForRecordedSeconds(page, (await getRecordedSeconds(page)) + 5);
  await openApp(page);
  await openNote(page, 'Meeting');
  await expect(page.getByText('Not submitted')).toBeVisible();
});

test('a denied microphone shows the explanation and Open settings', async ({ page, context }) => {
  // Chromium denies every permission that a grant leaves out.
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page);
  await openRecorder(page);
  await expect(page.getByText('Cuemark needs the microphone to record.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start recording' })).toBeHidden();

  await context.grantPermissions(['microphone']);
  await page.getByRole('button', { name: 'Try again' }).click();
  await waitForRecordedSeconds(page, 1);
});
