import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { ROOT } from '../../dev/browser/host/export';

/** Starts the dev API on a free port. It inherits no setting, so it reaches only its stand-ins. */
export async function startApi() {
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/index.ts'], {
    cwd: ROOT,
    env: { NODE_ENV: 'test', PATH: process.env.PATH, API_PORT: '0', LOG_LEVEL: 'silent' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const close = () => void server.kill();
  process.once('exit', close);

  for await (const line of createInterface(server.stdout)) {
    const url = /API at ([^\s,]+)/.exec(line)?.[1];
    if (url) return { url, close };
  }
  throw new Error('The dev API didn’t start');
}
