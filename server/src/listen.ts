import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Listener {
  port: number;
  /** Takes no more calls, and gives those in progress this long to finish. */
  close(graceMs?: number): Promise<void>;
}

export async function listen(
  app: { fetch: Parameters<typeof getRequestListener>[0] },
  { host = '127.0.0.1', port = 0 } = {},
): Promise<Listener> {
  // Longer than a proxy keeps an idle connection, so that it never reuses one as it closes.
  const server = createServer({ keepAliveTimeout: 125_000 }, getRequestListener(app.fetch));
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close(graceMs = 0) {
      const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
      const closeAll = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), 'close');
      clearInterval(closeIdle);
      clearTimeout(closeAll);
    },
  };
}
