import { nodeCrypto } from '@skin-diary/stand-ins/node/crypto';
import { File, Paths } from 'expo-file-system';
import { explain } from '@/domain/problem';
import { joined } from '@/lib/bytes';
import { native, on, secureItems, sqlite } from '../../../dev/phone/testing';
import { crypto } from './crypto';
import { files } from './files';
import { keychain } from './keychain';
import { sharing } from './sharing';
import { sql } from './sql';

const bytes = (...values) => Uint8Array.from(values);

describe('sql', () => {
  const KEY = 'ab'.repeat(32);
  const uri = (name) => `${files.documents}/vault/${name}.db`;

  test('returns every row as an array, and none for a write', async () => {
    const { run, close } = await sql.open(uri('rows'), KEY);
    await run('CREATE TABLE t (n INTEGER, word TEXT) STRICT', []);
    expect(await run('INSERT INTO t VALUES (?, ?), (?, ?)', [1, '🙂', 2, null])).toEqual([]);
    expect(await run('SELECT n, word, n FROM t LIMIT ?', [5])).toEqual([
      [1, '🙂', 1],
      [2, null, 2],
    ]);
    expect(await run('SELECT n FROM t WHERE n > 2', [])).toEqual([]);
    await close();
  });

  test('reports why a statement failed, and carries on', async () => {
    const { run, close } = await sql.open(uri('failure'), KEY);
    await run('CREATE TABLE t (n INTEGER NOT NULL)', []);
    await expect(run('INSERT INTO t VALUES (?)', [null])).rejects.toThrow('NOT NULL');
    expect(await run('SELECT count(*) FROM t', [])).toEqual([[0]]);
    await close();
  });

  test('another key reads nothing', async () => {
    const first = await sql.open(uri('keyed'), KEY);
    await first.run('CREATE TABLE t (n INTEGER)', []);
    await first.close();
    const readWith = async (key) => {
      const { run, close } = await sql.open(uri('keyed'), key);
      return run('SELECT count(*) FROM t', []).finally(close);
    };
    await expect(readWith('cd'.repeat(32))).rejects.toHaveProperty(
      'message',
      'file is not a database',
    );
    expect(await readWith(KEY)).toEqual([[0]]);
  });

  test('refuses a build without SQLCipher', async () => {
    const plain = jest.replaceProperty(sqlite, 'hasCipher', false);
    await expect(sql.open(uri('plain'), KEY)).rejects.toThrow('lacks SQLCipher');
    expect(sqlite.openCount()).toBe(0);
    plain.restore();
  });
});

describe('files', () => {
  const folder = `${files.documents}/a/b`;

  test('writing makes the folders and leaves nothing of a longer file', async () => {
    await files.write(`${folder}/file`, bytes(1, 2, 3, 4));
    await files.write(`${folder}/file`, bytes(9));
    expect(await files.read(`${folder}/file`)).toEqual(bytes(9));
  });

  test('a diary file is whole on the disk before its write ends', async () => {
    const uri = `${files.documents}/vault/files/synced`;
    native.DiskSync.syncFile.mockImplementationOnce(async (synced) => {
      throw new Error(`Can’t sync ${await files.read(synced)}`);
    });
    await expect(files.write(uri, bytes(4, 5))).rejects.toThrow('Can’t sync 4,5');
  });

  test.each([
    [3_000_000, 'out of storage'],
    [3_000_000_000, 'That didn’t work'],
  ])('with %i bytes free, a refusal in any language says “%s”', async (free, words) => {
    const spies = [
      jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(free),
      jest.spyOn(File.prototype, 'open').mockImplementation(() => {
        throw new Error('Die Datei existiert nicht.');
      }),
    ];
    const told = await files.write(`${folder}/refused`, bytes(1)).catch(explain);
    spies.forEach((spy) => spy.mockRestore());
    expect(told).toContain(words);
  });

  test('streams in parts, with a short read only at the end', async () => {
    const writer = await files.openWriter(`${folder}/stream`);
    await writer.write(bytes(1, 2));
    await writer.write(bytes(3, 4, 5));
    await writer.close();
    const reader = await files.openReader(`${folder}/stream`);
    expect(reader.size).toBe(5);
    const parts = [await reader.read(3), await reader.read(3), await reader.read(3)];
    expect(parts).toEqual([bytes(1, 2, 3), bytes(4, 5), bytes()]);
  });

  test('lists and removes, whether or not anything is there', async () => {
    const named = `${files.documents}/named`;
    await files.write(`${named}/Skin Diary – März.pdf`, bytes(1));
    await files.makeFolder(named);
    expect(await files.list(named)).toEqual(['Skin Diary – März.pdf']);
    await files.remove(`${named}/Skin Diary – März.pdf`);
    expect(await files.list(named)).toEqual([]);
    await files.remove(named);
    await files.remove(named);
    expect(await files.list(files.documents)).not.toContain('named');
    expect(await files.list(named)).toEqual([]);
  });

  test('clearing scratch takes the plaintext that libraries leave, and not the diary', async () => {
    const cache = files.scratch.replace('/scratch', '');
    const leftovers = ['scratch', 'Camera', 'ImageManipulator', 'ImagePicker', 'Print'];
    for (const name of leftovers) await files.write(`${cache}/${name}/left`, bytes(1));
    await files.write(`${files.documents}/kept`, bytes(7));
    await files.clearScratch();
    expect(await files.list(cache)).toEqual([]);
    expect(await files.read(`${files.documents}/kept`)).toEqual(bytes(7));
  });

  on('ios', () => {
    test.each([
      ['picking a file', sharing.pickFile],
      ['clearing scratch', files.clearScratch],
    ])('%s removes the system’s own copy of a picked file', async (_, act) => {
      const inbox = 'file:///mock/tmp/app.skindiary-Inbox';
      await files.write(`${inbox}/My moods.csv`, bytes(1));
      await files.write('file:///mock/tmp/WebKit/in-use', bytes(2));
      await act();
      expect(await files.list(inbox)).toEqual([]);
      expect(await files.list('file:///mock/tmp/WebKit')).toEqual(['in-use']);
    });
  });
});

describe('keychain', () => {
  const store = native.ExpoSecureStore;
  beforeEach(() => secureItems.clear());

  test('keeps one item that needs no biometrics and can move to a new phone', async () => {
    expect(await keychain.read()).toBeNull();
    await keychain.write('first');
    await keychain.write('second');
    expect(await keychain.read()).toBe('second');
    expect(store.setValueWithKeyAsync).toHaveBeenLastCalledWith('second', 'vault', {
      keychainAccessible: store.WHEN_UNLOCKED,
    });
  });

  test('a failed read is not an empty keychain', async () => {
    store.getValueWithKeyAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
    await expect(keychain.read()).rejects.toThrow('not allowed');
  });

  on('android', () => {
    test.each(['old keys', null])('a write that misses the disk leaves %p', async (before) => {
      if (before) await keychain.write(before);
      store.deleteValueWithKeyAsync.mockRejectedValueOnce(new Error('Could not delete the item'));
      await expect(keychain.write('new keys')).rejects.toThrow();
      expect(await keychain.read()).toBe(before);
    });
  });
});

describe('crypto', () => {
  /** Callers pass views into larger buffers, and the native side takes whole buffers. */
  const view = (length) => crypto.randomBytes(length + 10).subarray(3, 3 + length);
  const input = { key: view(32), nonce: view(12), associated: view(20) };

  test.each([0, 1, 5000])('seals %i bytes as Node does, and opens them again', async (length) => {
    const data = view(length);
    const parts = [data.subarray(0, 7), data.subarray(7)];
    const sealed = joined(await crypto.encrypt({ ...input, data: parts }));
    expect(sealed).toStrictEqual(joined(await nodeCrypto.encrypt({ ...input, data: [data] })));
    expect(await crypto.decrypt({ ...input, data: sealed })).toStrictEqual(data.slice());
  });

  test('opens nothing that is altered, cut off or under another name', async () => {
    const data = joined(await crypto.encrypt({ ...input, data: [view(40)] }));
    const altered = data.map((byte, index) => (index === 7 ? byte ^ 1 : byte));
    expect(await crypto.decrypt({ ...input, data: altered })).toBeNull();
    expect(await crypto.decrypt({ ...input, data: data.subarray(0, 15) })).toBeNull();
    expect(await crypto.decrypt({ ...input, data, associated: view(20) })).toBeNull();
  });

  test('derives, hashes and encodes as Node does', async () => {
    const [data, salt] = [view(50), view(16)];
    expect(await crypto.deriveKey(data, salt, 100)).toStrictEqual(
      await nodeCrypto.deriveKey(data, salt, 100),
    );
    expect(await crypto.sha256(data)).toStrictEqual(await nodeCrypto.sha256(data));
    for (const encoding of ['base64', 'hex']) {
      const text = nodeCrypto.encode(data, encoding);
      expect(crypto.encode(data, encoding)).toBe(text);
      expect(crypto.decode(text, encoding)).toStrictEqual(data.slice());
    }
  });
});
