import { readConfig } from './config';
import { startMediaServer } from './startMediaServer';

async function runServer(): Promise<void> {
  const { url } = await startMediaServer(readConfig(process.env));
  console.log(`Media server listening on ${url}`);
}

runServer().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
