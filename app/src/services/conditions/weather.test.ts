import { setClock } from '@skin-diary/stand-ins/testing/clock';
import { findDay } from '@/storage/queries/entries';
import { deleteDay, saveDay } from '../journal';
import { openConnected } from '../testing/connected';
import { attachConditions, catchUpConditions } from './conditions';
import { turnWeatherOff, turnWeatherOn } from './weather';

const TODAY = '2027-01-07';
const EMPTY = { humidityPct: null, uvIndex: null };
const FIELDS = { score: 3, tags: [], productIds: [], note: '' };

async function open({ weatherEnabled = true, location = 'granted', entries = [] } = {}) {
  setClock(`${TODAY}T22:00`);
  const session = await openConnected(
    { entries, settings: { weatherEnabled } },
    { permissions: { location } },
  );
  return {
    ...session,
    async save(date = TODAY) {
      await saveDay(session, date, FIELDS, new Date());
      await attachConditions(session, date);
      return session.diary.read((db) => findDay(db, date));
    },
  };
}

test('saving today adds the weather once, for a rounded position', async () => {
  const session = await open();
  expect(await session.save()).toMatchObject({ humidityPct: 58, uvIndex: 4.2 });
  expect(await session.save()).toMatchObject({ humidityPct: 58, uvIndex: 4.2 });

  expect(session.requests).toMatchObject([
    { url: 'http://api.test/weather?lat=52.5&lon=13.4', body: undefined },
  ]);
  expect(await session.settings()).toMatchObject({ lastLat: 52.5, lastLon: 13.4 });
  expect(await session.listed()).toMatchObject([{ feature: 'weather', content: 'position' }]);
});

test('two saves at once make one request', async () => {
  const session = await open();
  await Promise.all([session.save(), session.save()]);
  expect(session.requests).toHaveLength(1);
});

test.each([0, null])('a UV of %s is stored as that, and counts as a success', async (uvIndex) => {
  const session = await open();
  session.answerWith(() => Response.json({ humidityPct: 80, uvIndex }));
  await session.save();
  expect(await session.save()).toMatchObject({ humidityPct: 80, uvIndex });
  expect(session.requests).toHaveLength(1);
});

test('a backfilled day gets no weather, and an edited one keeps its own', async () => {
  const session = await open({
    entries: [{ date: '2027-01-05', score: 1, humidityPct: 31, uvIndex: 1 }],
  });
  expect(await session.save('2027-01-06')).toMatchObject(EMPTY);
  expect(await session.save('2027-01-05')).toMatchObject({ score: 3, humidityPct: 31, uvIndex: 1 });
  expect(session.requests).toEqual([]);
});

test.each([
  ['weather is off', { weatherEnabled: false }, {}],
  ['the phone is offline', {}, { airplaneMode: true }],
])('when %s, the position isn’t even read', async (_name, options, fault) => {
  const session = await open(options);
  const position = jest.spyOn(session.device.location, 'position');
  session.controls.set(fault);
  expect(await session.save()).toMatchObject(EMPTY);
  expect(position).not.toHaveBeenCalled();
  expect(await session.listed()).toEqual([]);
});

test.each([
  ['a 500', () => new Response('', { status: 500 })],
  ['a drop', () => Promise.reject(new TypeError())],
  ['an impossible value', () => Response.json({ humidityPct: 140, uvIndex: 2 })],
])('%s leaves the fields empty in silence, until the next save', async (_name, answer) => {
  const session = await open();
  session.answerWith(answer);
  expect(await session.save()).toMatchObject(EMPTY);
  session.answerWith(() => {});
  expect(await session.save()).toMatchObject({ humidityPct: 58 });
});

test('a position that never comes doesn’t block the next save’s', async () => {
  const session = await open();
  jest.useFakeTimers({
    now: Date.now(),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.spyOn(session.device.location, 'position').mockImplementationOnce(() => {
    jest.advanceTimersByTime(15_000);
    return new Promise(() => {});
  });
  expect(await session.save()).toMatchObject(EMPTY);
  expect(await session.save()).toMatchObject({ humidityPct: 58 });
});

test.each([
  ['weather is switched off', turnWeatherOff],
  ['midnight passes', () => jest.setSystemTime(new Date('2027-01-08T00:00'))],
])('nothing is sent if %s while the position is found', async (_name, meanwhile) => {
  const session = await open();
  session.device.location.position = async () => {
    await meanwhile(session);
    return { lat: 1, lon: 1 };
  };
  expect(await session.save()).toMatchObject(EMPTY);
  expect(session.requests).toEqual([]);
});

describe('a late reply', () => {
  test('doesn’t undo an edit', async () => {
    const session = await open();
    session.answerWith(() => saveDay(session, TODAY, { ...FIELDS, score: 5 }, new Date()));
    expect(await session.save()).toMatchObject({ score: 5, humidityPct: 58 });
  });

  test('doesn’t revive a deleted day', async () => {
    const session = await open();
    session.answerWith(() => deleteDay(session, TODAY));
    expect(await session.save()).toBeNull();
  });
});

describe('the switch', () => {
  test.each([
    ['granted', true],
    ['denied', false],
  ])('with the location %s is on: %s', async (answer, weatherEnabled) => {
    const session = await open({ weatherEnabled: false, location: 'unasked' });
    session.controls.set({ answers: { location: answer } });
    expect(await turnWeatherOn(session)).toBe(answer);
    expect(await session.settings()).toMatchObject({ weatherEnabled });
  });

  test.each(['denied', 'unasked'])(
    'goes off, without a prompt, on a save with the location %s',
    async (location) => {
      const session = await open({ location });
      expect(await session.save()).toMatchObject(EMPTY);
      expect(await session.settings()).toMatchObject({ weatherEnabled: false });
      expect(session.controls.get().prompts.location).toBe(0);
    },
  );

  test('goes off on return from denying the location, and the position is forgotten', async () => {
    const session = await open();
    await session.save();
    session.controls.set({ permissions: { location: 'denied' } });
    await catchUpConditions(session, new Date());
    expect(await session.settings()).toMatchObject({
      weatherEnabled: false,
      lastLat: null,
      lastLon: null,
    });
  });
});
