import { expect, type Page } from '@playwright/test';

export const PROCESSING_TIMEOUT_MS = 90_000;

export function getProcessingPanel(page: Page) {
  return page.getByRole('group', { name: 'AI processing' });
}

export function getProcessButton(page: Page) {
  return page.getByRole('button', { name: 'Process with AI' });
}

/** Processes the open note of an entitled user and waits until it is processed. */
export async function processOpenNote(page: Page) {
  await expect(getProcessingPanel(page)).toContainText(/minutes? left/);
  await getProcessButton(page).click();
  await expect(getProcessingPanel(page)).toBeHidden({ timeout: PROCESSING_TIMEOUT_MS });
}
