import lockFile from '../../../package-lock.json';
import { CREDITS_BY_CATEGORY } from '../../../src/screens/LegalScreen/credits';

test('each credited package is installed under the stated licence', () => {
  const credits = Object.values(CREDITS_BY_CATEGORY)
    .flat()
    .filter((credit) => credit.packageName);
  const installedLicenses = credits.map(({ packageName }) => [
    packageName,
    lockFile.packages[`node_modules/${packageName}`]?.license,
  ]);
  expect(credits.map(({ packageName, license }) => [packageName, license])).toEqual(installedLicenses);
});
