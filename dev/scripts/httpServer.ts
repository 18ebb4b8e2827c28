import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../devApi';

/** Serves `listener` on loopback; `port` 0 takes a free one. */
export async function startHttpServer(listener: RequestListener, port = 0) {
  const server = createServer(listener);
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
