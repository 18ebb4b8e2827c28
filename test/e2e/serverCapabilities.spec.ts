import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { grantPlan } from '../../dev/demo/serverSeeds';
import { STANDARD_MODELS } from '../../functions/src/engines/standardModels/manifest';
import { synthesizeSignal } from '../support/speechFixtures';
import { expect, getButton, openApp, signIn, test } from './support/fixtures';
import { importFiles, openNote } from './support/notes';
import { getProcessButton, getProcessingPanel, PROCESSING_TIMEOUT_MS } from './support/processing';

const CALLABLE_URL = '**/getServerCapabilities';

const getLanguageOptions = (page: Page) =>
  page.getByRole('combobox', { name: 'Spoken language' }).locator('option');

async function importRecording(page: Page, title: string) {
  await importFiles(page, {
    name: `${title}.wav`,
    mimeType: 'audio/wav',
    buffer: readFileSync(synthesizeSignal('anullsrc', 3000 + title.length)),
  });
  await openNote(page, title);
}

test('with the built-in models, the Paywall, the Skill form and the language picker promise only English quotations', async ({
  page,
}) => {
  const response = page.waitForResponse(
    (candidate) =>
      candidate.request().method() === 'POST' && candidate.url().endsWith('/getServerCapabilities'),
    { timeout: PROCESSING_TIMEOUT_MS },
  );
  await openApp(page, '/plans');
  expect(await (await response).json()).toEqual({ result: { languages: ['en'], canWrite: false } });
  await expect(page.getByText('AI works on recordings in English only.')).toBeVisible();
  await expect(page.getByText(/in the speakers' own words/)).toBeVisible();

  await openApp(page, '/skill-form');
  await expect(page.getByText(/can't draft, rewrite or translate/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Prompt' }).fill('Write a poem about the visit');
  await expect(page.getByText("This server can't write that")).toBeVisible();
  await page.getByRole('textbox', { name: 'Prompt' }).fill('');

  await openApp(page);
  await importRecording(page, 'Visit');
  await getButton(page, 'English · Detect speakers').click();
  await expect(getLanguageOptions(page)).toHaveText(['English']);
});

test("the standard models' report holds without a connection, and the chosen language is remembered", async ({
  page,
}) => {
  test.slow();
  const result = { languages: STANDARD_MODELS.flatMap(({ languages = [] }) => languages), canWrite: true };
  await page.route(CALLABLE_URL, (route) => route.fulfill({ json: { result } }));
  await openApp(page, '/plans');
  await expect(page.getByText(/in English, Bulgarian, Chinese, .* and Ukrainian\./)).toBeVisible();
  await expect(page.getByText(/Skills that draft and translate/)).toBeVisible();
  await grantPlan((await signIn(page)).userId);

  await page.route(CALLABLE_URL, (route) => route.abort());
  await openApp(page, '/skill-form');
  await expect(page.getByPlaceholder(/Draft a short e-mail/)).toBeVisible();
  await expect(page.getByText(/can't draft/)).toBeHidden();

  await openApp(page);
  await importRecording(page, 'Besuch');
  await expect(getProcessingPanel(page)).toContainText('600 minutes left');
  await getButton(page, 'English · Detect speakers').click();
  await expect(getLanguageOptions(page)).toHaveCount(28);

  // The server under test has only the built-in models, as if it had lost the others since its report.
  await page.getByRole('combobox', { name: 'Spoken language' }).selectOption({ label: 'German' });
  await getProcessButton(page).click();
  await expect(getProcessingPanel(page)).toContainText(
    "German can't be transcribed yet. Available: English.",
    { timeout: PROCESSING_TIMEOUT_MS },
  );

  await openApp(page);
  await importRecording(page, 'Besprechung');
  await expect(getButton(page, 'German · Detect speakers')).toBeVisible();
});
