import { generationsOf } from '@/storage/testing/dump';
import { backupOf, fullPhone, openBytes, PASSWORD, usedPhone } from './testing/backups';
import { withWriteBehind } from './write-behind';

const settled = () => new Promise(setImmediate);

/** Writes that many files to a disk where each ends only when the test says so. */
async function writeSlowly(count, size) {
  const writes = [];
  const write = () => new Promise((finish, fail) => writes.push({ finish, fail }));
  const outcome = jest.fn();
  withWriteBehind({ write }, async (start) => {
    for (let index = 0; index < count; index++) await start(`${index}`, [new Uint8Array(size)]);
  }).then(() => outcome('written'), outcome);
  await settled();
  return { writes, outcome };
}

test.each([
  [10, 32],
  [1024 * 1024, 6],
  [8 * 1024 * 1024, 1],
])('files of %i bytes wait for a slow disk %i at a time', async (size, atOnce) => {
  const { writes } = await writeSlowly(100, size);
  expect(writes).toHaveLength(atOnce);
  writes[0].finish();
  await settled();
  expect(writes).toHaveLength(atOnce + 1);
});

test('it ends only when every file is on the disk', async () => {
  const { writes, outcome } = await writeSlowly(3, 10);
  writes[0].finish();
  writes[2].finish();
  await settled();
  expect(outcome).not.toHaveBeenCalled();
  writes[1].finish();
  await settled();
  expect(outcome).toHaveBeenCalledWith('written');
});

test.each([0, 1])('a failure of write %i is reported once the other has ended', async (failing) => {
  const { writes, outcome } = await writeSlowly(2, 10);
  const error = new Error('No space left on device');
  writes[failing].fail(error);
  await settled();
  expect(outcome).not.toHaveBeenCalled();
  writes[1 - failing].finish();
  await settled();
  expect(outcome).toHaveBeenCalledWith(error);
});

test('an import that is cancelled while a slow disk is writing leaves nothing behind', async () => {
  const bytes = await backupOf(await fullPhone());
  const phone = await usedPhone();
  const { files } = phone.device;
  const { write } = files;
  const cancel = new AbortController();
  const late = [];
  files.write = (uri, ...parts) => {
    if (uri.startsWith(files.scratch)) return write(uri, ...parts);
    cancel.abort();
    late.push(new Promise((resume) => setTimeout(resume, 200)).then(() => write(uri, ...parts)));
    return late.at(-1);
  };
  await expect(openBytes(phone, bytes, PASSWORD, { signal: cancel.signal })).rejects.toThrow();
  await Promise.all(late);
  expect(await generationsOf(phone)).toHaveLength(1);
});
