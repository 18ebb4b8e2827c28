import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { getButton } from './app';

export const PHOTO_PIXEL = Buffer.from([200, 30, 160, 255]);

export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return { fileName: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

function createPhotoFile() {
  const png = new PNG({ width: 32, height: 32 });
  png.data.fill(PHOTO_PIXEL);
  return { name: 'portrait.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

/** Starts in the card editor. */
export async function addCardPhoto(page: Page): Promise<void> {
  await getButton(page, 'Add photo').click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose from photos').click(),
  ]);
  await fileChooser.setFiles(createPhotoFile());
  await expect(getButton(page, 'Change photo')).toBeEnabled();
}
