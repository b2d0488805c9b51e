import type { Device } from '@/ports/device';
import type { Controls } from './controls';

type Disk = Pick<Device, 'files' | 'keychain' | 'sql'>;

/** The same storage, but failing as a phone's does while `diskFull` or `keychainFails` is set. */
export function withFaults(controls: Controls, { files, keychain, sql }: Disk): Disk {
  const failsOn =
    (fault: 'diskFull' | 'keychainFails', message: string) =>
    <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
    (...args: Args): Promise<Result> =>
      controls.get()[fault] ? Promise.reject(new Error(message)) : call(...args);

  const needsSpace = failsOn('diskFull', 'No space left on device');
  const needsKeychain = failsOn('keychainFails', 'The keychain is unavailable');

  return {
    keychain: { read: needsKeychain(keychain.read), write: needsKeychain(keychain.write) },
    files: {
      ...files,
      write: needsSpace(files.write),
      freeBytes: async () => (controls.get().diskFull ? 0 : files.freeBytes()),
      async openWriter(uri) {
        const writer = await files.openWriter(uri);
        return { ...writer, write: needsSpace(writer.write) };
      },
    },
    sql: {
      ...sql,
      async open(uri, keyHex) {
        const { run, close } = await sql.open(uri, keyHex);
        const grow = needsSpace(run);
        return {
          close,
          run: (statement, params) =>
            (/^\s*(insert|update|create)/i.test(statement) ? grow : run)(statement, params),
        };
      },
    },
  };
}
