import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { etag } from 'hono/etag';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { EXPORT_FOLDER } from './export';
import { createDevRoutes, type HostOptions } from './routes';

/** Serves the last export on loopback, by default on any free port. */
export async function serveExport({ port = 0, ...options }: HostOptions & { port?: number }) {
  const app = new Hono()
    .use('/_host/*', etag())
    .route('/', createDevRoutes(options))
    .on('GET', ['/_expo/*', '/assets/*'], async (c, next) => {
      // These names hold a hash of their content.
      c.header('cache-control', 'max-age=31536000, immutable');
      await next();
    })
    .use(serveStatic({ root: EXPORT_FOLDER }))
    .use(serveStatic({ root: EXPORT_FOLDER, path: 'index.html' }));

  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
