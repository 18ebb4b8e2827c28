import path from 'node:path';
import { buildSync } from 'esbuild';
import { prepareServerBundle, ROOT_DIRECTORY } from './serverBundle';

for (const workspace of process.argv.slice(2)) {
  const outputDirectory = path.join(ROOT_DIRECTORY, workspace, 'dist');
  buildSync(prepareServerBundle({ workspace, entryFile: `${workspace}/src/index.ts`, outputDirectory }));
  console.log(`Built ${workspace}/dist`);
}
