import { serveStatic } from '@hono/node-server/serve-static';
import type { Browser } from '@playwright/test';
import { build } from 'esbuild';
import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { join } from 'node:path';
import { printPdf, type PrintJob } from './print';

const FILES = {
  'sqlite3.wasm': '@evolu/sqlite-wasm/sqlite3.wasm',
  'pdf.mjs': 'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdf.worker.mjs': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'icon.png': '@skin-diary/app/src/assets/icon.png',
};

/** Metro can't bundle SQLite's WebAssembly loader. */
async function bundleWorker(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, '../worker/index.ts')],
    bundle: true,
    format: 'esm',
    minify: true,
    write: false,
    logLevel: 'error',
  });
  return outputFiles.map(({ text }) => text).join('');
}

export interface HostOptions {
  apiUrl: string;
  /** A running Chromium to print PDFs in. */
  printer?: Browser;
}

/** What the page can't do for itself, served beside both Metro and an export. */
export function createDevRoutes({ apiUrl, printer }: HostOptions) {
  let worker: Promise<string> | undefined;
  const routes = new Hono()
    .basePath('/_host')
    .get('/api-url', (c) => c.text(apiUrl))
    .get('/sql-worker.js', async (c) =>
      c.body(await (worker ??= bundleWorker()), 200, { 'content-type': 'text/javascript' }),
    )
    .post('/pdf', csrf(), async (c) =>
      c.body(await printPdf(await c.req.json<PrintJob>(), printer), 200, {
        'content-type': 'application/pdf',
      }),
    );
  for (const [name, file] of Object.entries(FILES)) {
    routes.get(`/${name}`, serveStatic({ path: require.resolve(file) }));
  }
  return routes;
}
