import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { grantPlan } from '../../dev/demo/serverSeeds';
import { createTestEmail, readSignInCode } from '../support/emulatorAdmin';
import { synthesizeSignal, synthesizeSpeech } from '../support/speechFixtures';
import { MICROPHONE_SPEECH } from './support/browserOptions';
import { expect, getButton, openApp, setDevSettings, signIn, test } from './support/fixtures';
import { getNoteRow, getPlaybackSeconds, importFiles, openNote } from './support/notes';
import { getProcessButton, getProcessingPanel, PROCESSING_TIMEOUT_MS } from './support/processing';
import { parseOffsetSeconds, recordNote } from './support/recording';

/** In the dev API's compressed sample, the recogniser reads "launch" as "lunch". */
const DECISION_PATTERN = /decided to la?unch the new website in March/i;

const expectAfterJob = expect.configure({ timeout: PROCESSING_TIMEOUT_MS });

async function importAndOpen(
  page: Page,
  title: string,
  audioPath = synthesizeSpeech([{ voice: 'slt', text: MICROPHONE_SPEECH }]),
) {
  await importFiles(page, { name: `${title}.wav`, mimeType: 'audio/wav', buffer: readFileSync(audioPath) });
  await openNote(page, title);
}

async function openEntitledApp(page: Page) {
  await openApp(page);
  await grantPlan((await signIn(page)).userId);
}

test('a recording is transcribed after sign-in and a purchase, and the chip of a decision plays its moment (acceptance check 4)', async ({
  page,
}) => {
  test.slow();
  await openApp(page);
  // Unlike Chromium's microphone, this capture starts at a fixed sample and has no gaps under load.
  await setDevSettings(page, { capture: 'adts' });
  await recordNote(page, { scenario: 'Meeting', durationSeconds: 13 });
  await getProcessButton(page).click();

  const email = createTestEmail();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Send code').click();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(await readSignInCode(email));
  await getButton(page, 'Subscribe to AI Basic').click();

  await page.getByRole('tab', { name: 'Transcript' }).click();
  await expectAfterJob(page.getByText(DECISION_PATTERN).first()).toBeVisible();
  await expect(page.getByText(/send the contract by Friday/i).first()).toBeVisible();

  await page.getByRole('tab', { name: 'Decisions' }).click();
  const slider = page.getByRole('slider', { name: 'Playback position' });
  // Moves the position away from the decision, so that the chip must seek.
  await slider.click({ position: { x: 300, y: 24 } });
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(10);
  const decision = page.getByRole('listitem').filter({ hasText: DECISION_PATTERN }).first();
  const chip = decision.getByRole('button', { name: /^Play from / });
  const startSeconds = parseOffsetSeconds((await chip.getAttribute('aria-label')).replace('Play from ', ''));
  // Playback continues, so a later reading of the position would depend on the machine's load.
  const positions = await slider.evaluateHandle((element) => {
    const seconds: number[] = [];
    new MutationObserver(() => seconds.push(Number(element.ariaValueNow))).observe(element, {
      attributeFilter: ['aria-valuenow'],
    });
    return seconds;
  });
  await chip.click();
  await expect.poll(async () => (await positions.jsonValue()).length).toBeGreaterThan(1);
  expect((await positions.jsonValue())[0]).toBe(startSeconds);

  await openApp(page, '/usage');
  await expect(page.getByText('599 minutes left').filter({ visible: true })).toBeVisible();
  await page.getByRole('heading', { name: 'History' }).scrollIntoViewIfNeeded();
  await expect(page.getByText('−1 min')).toHaveCount(1);
});

test('an offline request is queued, then processing, then processed (acceptance check 2)', async ({
  page,
  context,
}) => {
  test.slow();
  await openEntitledApp(page);
  await importAndOpen(page, 'Kickoff');
  await expect(getProcessingPanel(page)).toContainText('Uses 1 minute · 600 minutes left');
  await context.setOffline(true);
  await getProcessButton(page).click();
  await expect(getProcessingPanel(page)).toContainText('Waiting for a connection');
  await getButton(page, 'Back').click();
  const row = getNoteRow(page, 'Kickoff');
  await expect(row).toContainText('Queued');

  // Polling could miss a status that lasts only briefly.
  const statusHistory = await row.evaluateHandle((element) => {
    const statuses = new Set<string>();
    const recordStatus = () =>
      statuses.add(/Local|Queued|Uploading|Processing|Processed|Failed/.exec(element.textContent)[0]);
    new MutationObserver(recordStatus).observe(element, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return recordStatus();
  });
  await context.setOffline(false);
  await expectAfterJob(row).toContainText('Processed');
  expect(await statusHistory.evaluate((statuses) => [...statuses])).toEqual([
    'Queued',
    'Uploading',
    'Processing',
    'Processed',
  ]);
  await openNote(page, 'Kickoff');
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await expect(page.getByText(/send the contract by Friday/i).filter({ visible: true })).toBeVisible();
});

test('without an entitlement the Paywall opens, and playback and editing still work (acceptance check 3)', async ({
  page,
}) => {
  await openApp(page);
  await signIn(page);
  await importAndOpen(page, 'Kickoff');
  await getProcessButton(page).click();
  await expect(page.getByRole('heading', { name: 'Plans and packs' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'AI Basic' })).toContainText('$7.99');
  await getButton(page, 'Back').click();
  await expect(getProcessButton(page)).toBeEnabled();

  await getButton(page, 'Play').click();
  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(0);
  await getButton(page, 'Edit note').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Website kickoff');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('heading', { name: 'Website kickoff' })).toBeVisible();
});

test('a silent recording has a result without Retry, and uses no minutes', async ({ page }) => {
  test.slow();
  await openEntitledApp(page);
  await importAndOpen(page, 'Silence', synthesizeSignal('anullsrc', 3000));
  const panel = getProcessingPanel(page);
  await expect(panel).toContainText('600 minutes left');
  await getProcessButton(page).click();
  await expectAfterJob(page.getByText('No speech found')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(getButton(page, /Retry|Process with AI/)).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(getNoteRow(page, 'Silence')).toContainText('No speech');
  await importAndOpen(page, 'Another', synthesizeSignal('anullsrc', 2000));
  await expect(panel).toContainText('600 minutes left');
});
