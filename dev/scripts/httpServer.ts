import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../devApi';

/** Serves `listener` on loopback; `port` 0 takes a free one. */
export async function startHttpServer(listener: RequestListener, port = 0) {
  // Only clients close idle connections: a request fails when the server closes the one that it reuses.
  const server = createServer({ keepAliveTimeout: 0 }, listener);
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
