import { once } from 'node:events';
import { createServer } from 'node:net';
import getPort from 'get-port';
import { LOOPBACK_HOST } from '../devApi';

// Below the ephemeral range, from which the kernel could give a port to any socket before its server binds it.
const MIN_PORT = 20_000;
const MAX_PORT = 32_767;

const isPortFree = async (port: number) => (await getPort({ host: LOOPBACK_HOST, port })) === port;

/** A listener on `port + 1` reserves `port` against every other caller of `allocatePort`, until this process exits. */
function tryLockPort(port: number): Promise<boolean> {
  const lock = createServer().unref();
  return once(lock.listen(port + 1, LOOPBACK_HOST), 'listening').then(
    () => true,
    () => false,
  );
}

/** A port for a server that binds it later, or more than once. */
export async function allocatePort(preferredPort?: number): Promise<number> {
  if (preferredPort && (await isPortFree(preferredPort))) return preferredPort;
  for (let port = MIN_PORT; port < MAX_PORT; port += 2) {
    if ((await tryLockPort(port)) && (await isPortFree(port))) return port;
  }
  throw new Error(`No port from ${MIN_PORT} to ${MAX_PORT} is free`);
}
