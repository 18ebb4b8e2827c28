import { EXPECTED_FILE_STORE_OBSERVATIONS, observeFileStore } from '../support/fileStoreContract';
import { expect, openApp, test } from './support/fixtures';

test('the OPFS adapter meets the FileStore contract', async ({ page }) => {
  await openApp(page);
  expect(await page.evaluate(`(${observeFileStore})(cuemarkDev.dependencies.files)`)).toEqual(
    EXPECTED_FILE_STORE_OBSERVATIONS,
  );
});
