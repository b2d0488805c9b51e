import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { onCleanup } from './cleanup';

/** The production entry as a process of its own, with only these variables. */
export function spawnServer(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', resolve(__dirname, '../index.ts')], {
    env: { PORT: '0', ...env },
  });
  const exit = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[code], stderr]) => ({
    code,
    stderr,
  }));
  onCleanup(() => child.kill('SIGKILL') && exit);

  const lines = createInterface(child.stdout);
  const logs = (message) =>
    new Promise((found) => {
      lines.on('line', (line) => JSON.parse(line).msg === message && found(JSON.parse(line)));
    });
  const listening = logs('listening').then(({ port }) => `http://127.0.0.1:${port}`);

  return {
    exit,
    url: () =>
      Promise.race([listening, exit.then(({ stderr }) => Promise.reject(new Error(stderr)))]),
    async stop() {
      const stopping = logs('stopping');
      child.kill('SIGTERM');
      await stopping;
    },
  };
}
