import { buildSync } from 'esbuild';
import { prepareReleaseBundle } from './serverBundle';

for (const workspace of process.argv.slice(2)) {
  buildSync(prepareReleaseBundle(workspace));
  console.log(`Built ${workspace}/dist`);
}
