import { transformSync } from 'esbuild';
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { globSync } from 'tinyglobby';
import { expoCommand, PROJECT } from './expo';

export const ROOT = join(PROJECT, '../..');
export const EXPORT_FOLDER = join(PROJECT, 'dist');

const SOURCES = [
  'app/{src,plugins}',
  'app/*.*',
  'contract/src',
  'dev/{browser,stand-ins}',
  'package-lock.json',
];
const NOT_SOURCES = ['**/{node_modules,dist,testing,host}/**', '**/*.{test,d}.*', 'app/src/native'];

/** A digest of the files that match, by name and content. */
export function fingerprint(patterns: string[]): string {
  const hash = createHash('sha256');
  for (const file of globSync(patterns, { cwd: ROOT, ignore: NOT_SOURCES }).sort()) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** esbuild takes a second over this, where Metro's minifier doubles the time of the export. */
function minifyScripts() {
  for (const file of globSync('_expo/**/*.js', { cwd: EXPORT_FOLDER, absolute: true })) {
    writeFileSync(file, transformSync(readFileSync(file), { minify: true }).code);
  }
}

/** Exports the browser entry, unless the last export is of the same sources. */
export async function exportApp(): Promise<void> {
  const isDevelopment = process.env.APP_BUILD === 'development';
  const flags = isDevelopment ? ['--dev'] : [];
  const stamp = join(EXPORT_FOLDER, `.${fingerprint(SOURCES)}${flags.join('')}`);
  if (existsSync(stamp)) return;

  console.log('Exporting the app for the browser…');
  await promisify(execFile)(...expoCommand('export', '--platform', 'web', '--no-minify', ...flags));
  if (!isDevelopment) minifyScripts();
  writeFileSync(stamp, '');
}
