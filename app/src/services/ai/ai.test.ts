import { photoRequestSchema } from '@skin-diary/contract';
import fc from 'fast-check';
import { decode } from 'jpeg-js';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BOTH, GENERAL, openConnected, pictureOf, uncancelled } from '../testing/connected';
import { describePhoto, readLabel, summarise } from './ai';
import { grantConsent, revokeConsent } from './consent';

const TEXT = { stats: 'Two days.', notes: '' };
const LABEL = pictureOf(16, 16);

const open = (settings) =>
  openConnected({ settings, entries: [{ date: '2027-01-05', score: 3, photos: ['front'] }] });

const FEATURES = {
  summary: (session) => summarise(session, TEXT, uncancelled()),
  photo: (session) => describePhoto(session, session.seeded.photos[0], uncancelled()),
  label: (session) => readLabel(session, LABEL, uncancelled()),
};

describe('the consent gate', () => {
  test.each([
    ['summary', {}, 'no-consent'],
    ['photo', {}, 'no-consent'],
    ['label', {}, 'no-consent'],
    ['photo', GENERAL, 'no-photo-consent'],
    ['label', GENERAL, 'no-photo-consent'],
    ['photo', { ...BOTH, aiConsentAt: null }, 'no-consent'],
  ])('%s with %j is refused, and leaves no trace', async (feature, consents, kind) => {
    const session = await open(consents);
    await expect(FEATURES[feature](session)).rejects.toMatchObject({ kind });
    expect(session.requests).toEqual([]);
    expect(await session.listed()).toEqual([]);
    expect((await session.settings()).installToken).toBeNull();
  });

  test('a photo goes with the time of its consent, and with nothing else', async () => {
    const session = await open(BOTH);
    expect(await FEATURES.photo(session)).toBe('A cheek in even light.');
    expect(await FEATURES.label(session)).toEqual({ name: 'Gentle Cleanser', brand: null });
    expect(
      session.requests.map(({ body }) => photoRequestSchema.parse(body).photoConsentAt),
    ).toEqual([BOTH.photoAiConsentAt, BOTH.photoAiConsentAt]);
  });

  test('a consent revoked while the request is being listed stops it', async () => {
    const session = await open(BOTH);
    const stop = session.diary.onChange(() => {
      stop();
      return revokeConsent(session, 'photo');
    });
    await expect(FEATURES.photo(session)).rejects.toMatchObject({ kind: 'no-photo-consent' });
    expect(session.requests).toEqual([]);
    expect(await session.listed()).toEqual([]);
  });

  test('no sequence of grant, revoke and invoke sends without consent', async () => {
    const session = await open({});
    const kind = fc.constantFrom('general', 'photo');
    const feature = fc.constantFrom('summary', 'photo', 'label');
    const step = fc.oneof(
      { weight: 4, arbitrary: fc.record({ grant: kind }) },
      { weight: 1, arbitrary: fc.record({ revoke: kind }) },
      { weight: 3, arbitrary: fc.record({ invoke: feature }) },
      // Revoked after the call has begun.
      { weight: 1, arbitrary: fc.record({ invoke: feature, revoke: kind }) },
    );

    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 20 }), async (steps) => {
        await revokeConsent(session, 'general');
        const given = { general: false, photo: false };
        for (const { grant, revoke, invoke } of steps) {
          const before = session.requests.length;
          const call = invoke && FEATURES[invoke](session).catch(() => {});
          if (grant) await grantConsent(session, grant, new Date());
          if (revoke) await revokeConsent(session, revoke);
          await call;

          if (grant) given[grant] = grant === 'general' || given.general;
          if (revoke) given[revoke] = given.photo = false;
          const allowed = invoke && given[invoke === 'summary' ? 'general' : 'photo'];
          expect(session.requests.length - before).toBe(allowed ? 1 : 0);
        }
      }),
      { seed: 5, numRuns: 40 },
    );
    expect(new Set(session.requests.map(({ path }) => path)).size).toBe(3);
    expect(await session.listed()).toHaveLength(session.requests.length);
  });

  test('no other file names an AI route, and only the client fetches', () => {
    const root = join(__dirname, '../..');
    const filesWith = (pattern) =>
      readdirSync(root, { recursive: true })
        .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|testing\/|^native\//.test(file))
        .filter((file) => pattern.test(readFileSync(join(root, file), 'utf8')));
    expect(filesWith(/['`]\/ai\//)).toEqual(['services/ai/ai.ts']);
    expect(filesWith(/\.fetch\(/)).toEqual(['services/api.ts']);
  });
});

describe('consents', () => {
  test('revoking the general one revokes both, and granting it again restores only itself', async () => {
    const session = await open(BOTH);
    await revokeConsent(session, 'general');
    expect(await session.settings()).toMatchObject({ aiConsentAt: null, photoAiConsentAt: null });
    await grantConsent(session, 'general', new Date('2027-02-01T10:00Z'));
    expect(await session.settings()).toMatchObject({
      aiConsentAt: '2027-02-01T10:00:00.000Z',
      photoAiConsentAt: null,
    });
  });

  test('granting twice keeps the first time', async () => {
    const session = await open(BOTH);
    await grantConsent(session, 'general', new Date());
    await grantConsent(session, 'photo', new Date());
    expect(await session.settings()).toMatchObject(BOTH);
  });
});

describe('a label', () => {
  test.each([
    [2048, 100, 1024, 50],
    [100, 2048, 50, 1024],
    [40, 30, 40, 30],
    [4096, 1, 1024, 1],
  ])('of %i × %i is sent whole, at %i × %i', async (width, height, ...size) => {
    const session = await open(BOTH);
    await readLabel(session, pictureOf(width, height), uncancelled());
    const sent = decode(Buffer.from(session.requests[0].body.image, 'base64'));
    expect([sent.width, sent.height]).toEqual(size);
  });

  test('that isn’t a picture gets a message, and nothing is sent', async () => {
    const session = await open(BOTH);
    const broken = { ...LABEL, uri: 'data:image/jpeg;base64,AAAA' };
    await expect(readLabel(session, broken, uncancelled())).rejects.toThrow('couldn’t be opened');
    expect(session.requests).toEqual([]);
  });
});
