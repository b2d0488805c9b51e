import { createNodeDevice } from '@skin-diary/stand-ins/node';
import { cpSync } from 'node:fs';
import { openVault } from '../vault';
import { dumpDiary, filesNeeded, generationsOf, sealedFilesOf } from './dump';

/** Another phone with this one's keychain and files as they are now, open journal included. */
export async function copyOf(phone) {
  const copy = createNodeDevice();
  cpSync(phone.folder, copy.folder, { recursive: true });
  const keys = await phone.device.keychain.read();
  if (keys) await copy.device.keychain.write(keys);
  copy.device.crypto = phone.device.crypto;
  return copy;
}

/** Routes each write through `intercept(name, write, half)`. `half` leaves a torn file. */
function interceptWrites(device, intercept) {
  const { files, keychain, sql } = device;
  const firstHalf = (arg) => (arg instanceof Uint8Array ? arg.subarray(0, arg.length >> 1) : arg);
  const routed =
    (name, call) =>
    (...args) =>
      intercept(
        name,
        () => call(...args),
        () => args.some((arg) => arg instanceof Uint8Array) && call(...args.map(firstHalf)),
      );

  return {
    ...device,
    keychain: { ...keychain, write: routed('keychain', keychain.write) },
    files: {
      ...files,
      write: routed('file', files.write),
      remove: routed('remove', files.remove),
      makeFolder: routed('folder', files.makeFolder),
      clearScratch: routed('scratch', files.clearScratch),
      openWriter: routed('create', async (uri) => {
        const writer = await files.openWriter(uri);
        return { ...writer, write: routed('append', writer.write) };
      }),
    },
    sql: {
      remove: routed('remove database', sql.remove),
      open: routed('open database', async (uri, key) => {
        const { run, close } = await sql.open(uri, key);
        const isRead = (text) => /^select/i.test(text);
        return {
          close,
          run: (text, params) => (isRead(text) ? run : routed(text, run))(text, params),
        };
      }),
    },
  };
}

/**
 * Runs `act` on copies of the phone, with a fault at each write in turn: a kill, a failure, and a
 * failure that is reported although the write took effect. `inspect` gets the phone that each leaves.
 * `act` is given a device and `arm`, and its writes count from when it calls that.
 */
export async function atEveryWrite(phone, act, inspect) {
  async function inspectCopy(source) {
    const copy = await copyOf(source);
    await inspect(copy).finally(copy.dispose);
  }

  async function run(fault) {
    const subject = await copyOf(phone);
    let writes = null;
    const device = interceptWrites(subject.device, (name, write, half) =>
      writes === null ? write() : fault({ index: writes.push(name) - 1, write, half, subject }),
    );
    const error = await act(device, () => (writes = [])).then(
      () => null,
      (thrown) => thrown,
    );
    await inspectCopy(subject).finally(subject.dispose);
    return { writes, error };
  }

  const { writes, error } = await run(async ({ write, half, subject }) => {
    await half();
    await inspectCopy(subject);
    return write();
  });
  if (error) throw error;

  for (const [failing, name] of writes.entries()) {
    for (const takesEffect of ['keychain', 'COMMIT'].includes(name) ? [false, true] : [false]) {
      await run(async ({ index, write, half }) => {
        if (index !== failing) return write();
        await (takesEffect ? write() : half());
        throw new Error('Input/output error');
      });
    }
  }
  return writes;
}

/** Launches on the phone, checks that nothing stray is left on it, and returns the diary's dump. */
export async function relaunch(phone) {
  const diary = await openVault(phone.device);
  await diary.sweep();
  const dump = await dumpDiary(diary);
  expect(await generationsOf(phone)).toHaveLength(1);
  expect(sealedFilesOf(phone)).toHaveLength(filesNeeded(dump));
  return dump;
}

/** Expects each fault to leave exactly the diary `before` or the diary `after`, and both to occur. */
export async function expectOldOrNew(phone, act, { before, after }) {
  const seen = new Set();
  const writes = await atEveryWrite(phone, act, async (left) => {
    const dump = await relaunch(left);
    const isOld = JSON.stringify(dump) === JSON.stringify(before);
    if (!isOld) expect(dump).toEqual(after);
    seen.add(isOld ? 'old' : 'new');
  });
  expect([...seen]).toEqual(['old', 'new']);
  return writes;
}
