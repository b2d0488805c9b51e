// Builds the release bundles for both phones, and fails if one is too big or holds what must not ship.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { SourceMap, type SourceMapPayload, type SourceMapping } from 'node:module';
import { join } from 'node:path';

const MAX_BYTES = 8_000_000;
const PLATFORMS = ['ios', 'android'];
const ROOT = join(__dirname, '..');
const OUTPUT = join(ROOT, 'app/dist');

const OWN_FOLDERS = ['app', 'contract'];
const DEV_PACKAGES = /^(expo-dev-|react-dom$|react-native-web$|@evolu\/|@testing-library\/)/;

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));
const kilobytes = (bytes: number) => `${Math.round(bytes / 1000).toLocaleString('en')} kB`;

/** The package that a source belongs to, if it isn't ours. */
const packageOf = (source: string) => /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1];
/** Files start with a slash, at the workspace's root. The bundler's own preludes don't. */
const folderOf = (source: string) => /^\/([^/]+)\//.exec(source)?.[1];

function mustNotShip(source: string): boolean {
  const library = packageOf(source);
  if (library) return DEV_PACKAGES.test(library);
  const folder = folderOf(source);
  return (
    folder !== undefined && (!OWN_FOLDERS.includes(folder) || /\.test\.|\/testing\//.test(source))
  );
}

/** Bytes of code by package, sampled. A Hermes map has one line, whose columns are bytecode offsets. */
function heaviest(payload: SourceMapPayload): [string, number][] {
  const STEP = 64;
  const map = new SourceMap(payload);
  const at = (offset: number) => map.findEntry(0, offset) as SourceMapping;
  const weights = new Map<string, number>();
  for (let offset = at(Infinity).generatedColumn; offset > 0; offset -= STEP) {
    const { originalSource = '' } = at(offset);
    const owner = packageOf(originalSource) ?? folderOf(originalSource) ?? 'module wrappers';
    weights.set(owner, (weights.get(owner) ?? 0) + STEP);
  }
  return [...weights].sort(([, a], [, b]) => b - a).slice(0, 12);
}

function faultsOf(platform: string): string[] {
  const { bundle } = readJson(join(OUTPUT, 'metadata.json')).fileMetadata[platform];
  const { size } = statSync(join(OUTPUT, bundle));
  const map: SourceMapPayload = readJson(join(OUTPUT, `${bundle}.map`));

  console.log(`\n${platform}: ${kilobytes(size)} of ${kilobytes(MAX_BYTES)}. Most code:`);
  for (const [owner, bytes] of heaviest(map)) console.log(kilobytes(bytes).padStart(10), owner);

  const faults = map.sources.filter(mustNotShip).map((source) => `holds ${source}`);
  if (!bundle.endsWith('.hbc')) faults.push('is not Hermes bytecode');
  if (!map.sources.includes('/app/index.ts')) faults.push('lacks the production entry');
  if (size > MAX_BYTES) faults.push(`is ${kilobytes(size - MAX_BYTES)} too big`);
  return faults.map((fault) => `The ${platform} bundle ${fault}.`);
}

execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', '--source-maps', '--output-dir', OUTPUT],
  {
    cwd: join(ROOT, 'app'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      API_URL: 'https://api.example.com',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);

const faults = PLATFORMS.flatMap(faultsOf);
for (const fault of faults) console.error(fault);
process.exitCode = faults.length > 0 ? 1 : 0;
