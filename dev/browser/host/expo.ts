import { join } from 'node:path';

export const PROJECT = join(__dirname, '..');

/** What `spawn` or `execFile` needs to run Expo's CLI on the browser entry, off the network. */
export function expoCommand(...args: string[]) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  return [
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    { cwd: PROJECT, env },
  ] as const;
}
