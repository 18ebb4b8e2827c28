import { readFileSync } from 'node:fs';
import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import { expectTransientText } from './transientStates';

type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

/** Releases `target` once its dialog is open, because a loaded machine can outlast any fixed delay. */
export async function longPressForDialog(target: Locator): Promise<void> {
  const page = target.page();
  await target.hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await page.mouse.up();
}

/** Presses "Choose files" in the open sheet and answers the picker. */
export async function chooseFiles(page: Page, files: ChosenFiles): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose files' }).click();
  await (await fileChooser).setFiles(files);
}

/** Starts and ends on the Notes tab. Each note's title is its file name without the extension. */
export async function importFiles(page: Page, files: ChosenFiles): Promise<void> {
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expectTransientText(page, /^Imported \d+ files?$|files? not imported$/m, () =>
    chooseFiles(page, files),
  );
}

export function getNoteRow(page: Page, title: string): Locator {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .filter({ has: page.getByText(/^(Private|Org)$/) });
}

/** Starts on a list of notes and ends on Note detail. */
export async function openNote(page: Page, title: string): Promise<void> {
  await getNoteRow(page, title).click();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

/** Starts on the Notes tab and ends on Note detail. */
export async function createTextNote(
  page: Page,
  { title, body = '' }: { title: string; body?: string },
): Promise<void> {
  await page.getByRole('button', { name: 'New text note' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Note text' }).fill(body);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

/** Chooses `label` from the overflow menu of Note detail. */
export async function chooseNoteAction(page: Page, label: string | RegExp): Promise<void> {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: label }).click();
}

export async function getPlaybackSeconds(page: Page): Promise<number> {
  return Number(await page.getByRole('slider', { name: 'Playback position' }).getAttribute('aria-valuenow'));
}

/** The file that `startSharing` hands to the share sheet, which in a browser is a download. */
export async function readSharedFile(page: Page, startSharing: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startSharing()]);
  return { fileName: download.suggestedFilename(), content: readFileSync(await download.path()) };
}

/** Presses `label` on a tab of the Share sheet. Starts and ends on Note detail. */
export async function shareNote(page: Page, label: string, tabName?: string) {
  await chooseNoteAction(page, /^Share$/);
  const sheet = page.getByRole('dialog', { name: 'Share', exact: true });
  if (tabName) await sheet.getByRole('tab', { name: tabName }).click();
  const file = await readSharedFile(page, () =>
    sheet.getByRole('button', { name: new RegExp(`^${label}`) }).click(),
  );
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(sheet).toBeHidden();
  return file;
}
