import { expect, type Page } from '@playwright/test';

interface RecordingOptions {
  scenario?: 'Meeting' | 'Lecture' | 'Client visit' | 'Memo';
  durationSeconds?: number;
}

const TIMEOUT_MARGIN_MS = 30_000;

/** Converts `m:ss` or `h:mm:ss` to seconds. */
export function parseOffsetSeconds(text: string): number {
  return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

export async function getRecordedSeconds(page: Page): Promise<number> {
  return parseOffsetSeconds(await page.getByRole('timer').innerText());
}

export async function waitForRecordedSeconds(page: Page, seconds: number): Promise<void> {
  await expect
    .poll(() => getRecordedSeconds(page), { timeout: seconds * 1000 + TIMEOUT_MARGIN_MS, intervals: [250] })
    .toBeGreaterThanOrEqual(seconds);
}

/** Starts on the Notes tab. */
export async function openRecorder(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Record', exact: true }).last().click();
}

/** Starts on the Recorder screen. */
export async function startRecording(page: Page, { scenario }: RecordingOptions = {}): Promise<void> {
  if (scenario) await page.getByRole('radio', { name: scenario }).click();
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
}

/** Ends on Note detail. */
export async function stopRecording(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Stop', exact: true }).click();
  await expect(page.getByRole('timer')).toBeHidden();
}

/** Records a note in real time. Starts on the Notes tab and ends on Note detail. */
export async function recordNote(page: Page, options: RecordingOptions = {}): Promise<void> {
  await openRecorder(page);
  await startRecording(page, options);
  await waitForRecordedSeconds(page, options.durationSeconds ?? 2);
  await stopRecording(page);
}
