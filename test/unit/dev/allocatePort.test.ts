import { allocatePort } from '../../../dev/scripts/allocatePort';
import { startHttpServer } from '../../../dev/scripts/httpServer';
import { runCommand } from '../../../dev/scripts/subprocess';

const MIN_EPHEMERAL_PORT = 32_768;

test('a port that is not yet bound goes neither to another process nor to an ephemeral socket', async () => {
  const port = await allocatePort();
  const { stdout } = await runCommand(process.execPath, [
    '--require',
    'tsx/cjs',
    '--eval',
    "require('./dev/scripts/allocatePort').allocatePort().then((port) => console.log(String(port)))",
  ]);
  expect(Number(stdout)).not.toBe(port);
  expect(Math.max(port, Number(stdout))).toBeLessThan(MIN_EPHEMERAL_PORT);
});

test('a preferredPort that is in use is replaced', async () => {
  const server = await startHttpServer(() => undefined);
  const usedPort = Number(new URL(server.url).port);
  expect(await allocatePort(usedPort).finally(server.stop)).not.toBe(usedPort);
});
