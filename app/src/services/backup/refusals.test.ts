import { seedDiary } from '@skin-diary/stand-ins/seed';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readSettings } from '@/storage/queries/settings';
import { readTree, storedState } from '@/storage/testing/dump';
import { uint32 } from './bytes';
import { writeFrames } from './frames';
import { createHeader } from './header';
import { openBackup } from './import';
import {
  backupOf,
  NOW,
  openBytes,
  openPhone,
  PASSWORD,
  restoreOn,
  usedPhone,
} from './testing/backups';
import { readBackup } from './testing/second-reader';

const FRAME = 1024 * 1024 + 16;

let phone, before, small;
beforeAll(async () => {
  phone = await usedPhone();
  before = await storedState(phone);
  small = await backupWithPhoto(20);
});
afterEach(async () => expect(await storedState(phone)).toEqual(before));

async function backupWithPhoto(size) {
  const source = await openPhone();
  const draw = async () => ({
    width: 3,
    height: 4,
    full: randomBytes(size),
    thumbnail: randomBytes(5),
  });
  const entries = ['2027-01-05', '2027-01-06'].map((date) => ({
    date,
    score: 2,
    photos: ['front'],
  }));
  await seedDiary(source, { entries }, draw);
  return backupOf(source);
}

/** Reads from memory, since this runs thousands of times. */
function faultOf(bytes, password = PASSWORD) {
  let at = 0;
  const read = async (length) => bytes.subarray(at, (at += length));
  const files = {
    ...phone.device.files,
    openReader: async () => ({ size: bytes.length, read, close: async () => {} }),
  };
  return openBackup({ ...phone.device, files }, 'backup', password).then(
    () => 'opened',
    (error) => error.fault ?? error,
  );
}

function flipped(bytes, at, mask = 1) {
  const copy = Buffer.from(bytes);
  copy[at] ^= mask;
  return copy;
}

test('a wrong password says so', async () => {
  await expect(openBytes(phone, small, 'skinlog2025')).rejects.toThrow(/^Wrong password$/);
  for (const near of ['', 'Skinlog2024', 'skinlog2024 '])
    expect(await faultOf(small, near)).toBe('wrong-password');
});

test('every truncation is damage', async () => {
  const faults = new Set();
  for (let length = 1; length < small.length; length++)
    faults.add(await faultOf(small.subarray(0, length)));
  expect([...faults]).toEqual(['damaged']);
});

test('a change to any byte, in any one bit or in all, is damage and never a wrong password', async () => {
  const faults = new Set();
  for (const at of small.keys()) {
    for (const mask of [1, 2, 4, 8, 16, 32, 64, 128, 255])
      faults.add(await faultOf(flipped(small, at, mask)));
  }
  expect([...faults]).toEqual(['damaged']);
}, 120_000);

test('frames can’t be dropped, moved, repeated, borrowed or added to', async () => {
  const split = (bytes) => [
    bytes.subarray(0, 96),
    ...[0, 1, 2, 3].map((n) => bytes.subarray(96 + n * FRAME, 96 + (n + 1) * FRAME)),
  ];
  const [header, a, b, c, last] = split(await backupWithPhoto(1_700_000));
  const [, , , borrowed] = split(await backupWithPhoto(1_700_000));
  for (const frames of [
    [a, b, c],
    [a, b, last],
    [a, c, b, last],
    [a, b, b, c, last],
    [a, b, borrowed, last],
    [a, b, c, flipped(last, last.length - 1)],
    [a, b, c, last, Buffer.from('\n')],
  ]) {
    expect(await faultOf(Buffer.concat([header, ...frames]))).toBe('damaged');
  }
});

test.each([
  ['an empty file', '', 'empty'],
  ['a spreadsheet', 'date,score\n2027-01-07,3\n', 'not-a-backup'],
  ['a PDF', '%PDF-1.7'.padEnd(500), 'not-a-backup'],
  ['a zip archive', 'PK\x03\x04'.padEnd(500), 'zipped'],
])('%s is named for what it is', async (_, text, fault) => {
  expect(await faultOf(Buffer.from(text))).toBe(fault);
});

test.each([
  ['version', 8, 2, 'newer'],
  ['version', 8, 0, 'damaged'],
  ['iterations', 12, 199_999, 'damaged'],
  ['iterations', 12, 2_000_001, 'damaged'],
  ['iterations', 12, 0xffffffff, 'damaged'],
])('a sound header with %s (at %i) of %i is refused as %s', async (_, at, value, fault) => {
  const bytes = Buffer.from(small);
  bytes.writeUInt32BE(value, at);
  createHash('sha256').update(bytes.subarray(0, 64)).digest().copy(bytes, 64);
  expect(await faultOf(bytes)).toBe(fault);
});

describe('a file that was sealed correctly', () => {
  const MANIFEST = { createdAt: NOW.toISOString(), settings: {} };
  const block = (value) => {
    const bytes = Buffer.from(typeof value === 'string' ? value : JSON.stringify(value));
    return Buffer.concat([uint32(bytes.length), bytes]);
  };

  let key, sample;
  beforeAll(async () => {
    key = await createHeader(phone.device.crypto, PASSWORD);
    sample = readBackup(small, PASSWORD).records[0].data;
  });
  const day = (changes) => ({
    type: 'day',
    data: { ...sample, id: randomUUID(), photos: [], ...changes },
  });
  const photo = (changes) => ({ ...sample.photos[0], id: randomUUID(), ...changes });

  async function sealed(parts, manifest = MANIFEST) {
    const written = [key.associated];
    const stream = writeFrames(
      phone.device.crypto,
      { write: async (bytes) => written.push(bytes) },
      key,
    );
    for (const part of [manifest, ...parts])
      await stream.write(part instanceof Uint8Array ? part : block(part));
    await stream.end();
    return Buffer.concat(written);
  }

  test.each([
    ['a score of 6', () => [day({ score: 6 })]],
    ['a day that doesn’t exist', () => [day({ date: '2027-02-30' })]],
    ['a note of 501 characters', () => [day({ note: 'x'.repeat(501) })]],
    ['two entries for one day', () => [day(), day()]],
    ['two photos of one angle', () => [day({ photos: [photo(), photo()] }), 'a', 'b', 'c', 'd']],
    ['four photos', () => [day({ photos: [photo(), photo(), photo(), photo()] }), ...'abcdefgh']],
    ['a photo without its file', () => [day({ photos: [photo()] })]],
    ['a path for an id', () => [day({ photos: [photo({ id: '../../escaped' })] }), 'a', 'b']],
    [
      'a reminder without its product',
      () => [
        {
          type: 'reminder',
          data: {
            id: randomUUID(),
            productId: randomUUID(),
            times: ['08:00'],
            weekdays: [1],
            enabled: true,
          },
        },
      ],
    ],
    [
      'a period that ends before it starts',
      () => [
        {
          type: 'period',
          data: { id: randomUUID(), startDate: '2027-01-05', endDate: '2027-01-04' },
        },
      ],
    ],
    ['an unknown kind of record', () => [{ type: 'mood', data: {} }]],
    ['a block that isn’t JSON', () => ['{"type":']],
    ['a record of 4 GB', () => [uint32(0xffffffff)]],
    ['a photo of 4 GB', () => [day({ photos: [photo()] }), uint32(0xffffffff)]],
  ])('is refused for %s', async (_, parts) => {
    expect(await faultOf(await sealed(parts()))).toBe('damaged');
  });

  test('can’t choose a path, grant a consent or unlock the paid tier', async () => {
    const settings = { aiConsentAt: NOW.toISOString(), entitlement: { isPro: true } };
    const parts = [
      day({ photos: [photo({ filePath: '../../../escaped' })] }),
      'photo',
      'thumbnail',
    ];
    const other = await openPhone();
    const diary = await restoreOn(other, await sealed(parts, { ...MANIFEST, settings }));
    expect(await diary.read(readSettings)).toMatchObject({ aiConsentAt: null, entitlement: null });
    const paths = Object.keys(readTree(other.folder)).filter((path) => !path.includes('diary.db'));
    expect(paths).toEqual([expect.stringMatching(/\/files\/[\da-f-]{36}$/), `${paths[0]}.thumb`]);
  });
});
