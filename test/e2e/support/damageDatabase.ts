import type { Page } from '@playwright/test';
import { loadUrl } from './app';

/** Closes the app and fills every file of the account's database with zeros. */
export async function damageDatabase(page: Page, ownerId: string): Promise<void> {
  await loadUrl(page, '/fileStoreWorker.js');
  await page.evaluate(async (ownerId) => {
    let directory = await navigator.storage.getDirectory();
    for (const name of ['accounts', ownerId, 'database'])
      directory = await directory.getDirectoryHandle(name);
    for (const file of await Array.fromAsync(directory.values())) {
      const { size } = await file.getFile();
      const stream = await file.createWritable();
      await stream.write(new Uint8Array(size));
      await stream.close();
    }
  }, ownerId);
}
