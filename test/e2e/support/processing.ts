import { expect, type Page } from '@playwright/test';

export { grantPlan, seedNote, seedProcessedNote } from '../../support/processingSeeds';

const PROCESSING_TIMEOUT_MS = 90_000;

export function getProcessButton(page: Page) {
  return page.getByRole('button', { name: 'Process with AI' });
}

/** Waits for a status badge on the current screen. */
export async function waitForNoteStatus(
  page: Page,
  label: 'Local' | 'Queued' | 'Processing' | 'Processed' | 'Failed',
) {
  await expect(page.getByText(label, { exact: true }).filter({ visible: true })).toBeVisible({
    timeout: PROCESSING_TIMEOUT_MS,
  });
}

/** Processes the open note of an entitled user and waits until it is processed. */
export async function processOpenNote(page: Page) {
  await expect(page.getByText(/minutes? left/).filter({ visible: true })).toBeVisible();
  await getProcessButton(page).click();
  await waitForNoteStatus(page, 'Processed');
}
