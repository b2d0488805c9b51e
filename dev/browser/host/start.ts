import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { expoCommand } from './expo';

/** Metro builds on the first request, so this makes that request before anyone has to wait for it. */
async function warmUp(url: string) {
  const page = await (await fetch(url)).text();
  const [, script = ''] = /<script src="([^"]+)"/.exec(page) ?? [];
  const bundle = await fetch(url + script);
  await bundle.arrayBuffer();
  if (bundle.ok)
    console.log(`Skin Diary is ready at ${url} (with a sample diary: ${url}/?demo=120)`);
}

const metro = spawn(
  ...expoCommand('start', '--localhost', '--port', process.env.APP_PORT || '8081'),
);
metro.stderr.pipe(process.stderr);
metro.on('exit', (code) => (process.exitCode = code ?? 0));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));

createInterface(metro.stdout).on('line', (line) => {
  const [, url] = /Waiting on .*(http:\/\/[\w.]+:\d+)/.exec(line) ?? [];
  console.log(url ? 'Building the app. The first time takes a minute or two.' : line);
  if (url) warmUp(url).catch(() => console.log(`Open ${url} to build the app.`));
});
