import fc from 'fast-check';
import {
  advance,
  nearestIndex,
  nextDue,
  startPlayback,
  type Playback,
  type PlaybackEvent,
} from './timelapse';

const PLAY = { type: 'play' } as const;
const TICK = { type: 'tick' } as const;
const PAUSE = { type: 'pause' } as const;
const scrub = (to: number) => ({ type: 'scrub', to }) as const;

const after = (state: Playback, ...events: PlaybackEvent[]) => events.reduce(advance, state);
const loaded = (state: Playback) =>
  after(state, ...state.frames.map(({ index, size }) => ({ type: 'ready' as const, index, size })));
const held = ({ frames }: Playback) => frames.map(({ index, size }) => `${index} ${size}`);

test('every photo is shown once, in order, and playing again starts over', () => {
  let state = after(loaded(startPlayback(365)), PLAY);
  const seen = [];
  while (state.mode === 'playing') {
    seen.push(state.shown?.index);
    state = loaded(after(state, TICK));
  }
  expect(seen).toEqual([...Array(365).keys()]);
  expect(after(state, PLAY)).toMatchObject({ mode: 'playing', position: 0 });
});

test('a slow photo is waited for, with the one before it in view', () => {
  const state = after(
    startPlayback(9),
    { type: 'ready', index: 0, size: 'full' },
    PLAY,
    TICK,
    TICK,
  );
  expect(state).toMatchObject({ position: 1, shown: { index: 0 } });
  expect(loaded(state).shown?.index).toBe(1);
});

test('scrubbing reads one thumbnail at a time, then the full photo where it stops', () => {
  let state = after(loaded(startPlayback(100)), scrub(20), scrub(30), scrub(40));
  expect(held(state)).toEqual(['0 full', '20 thumbnail']);
  state = loaded(state);
  expect(held(state)).toEqual(['20 thumbnail', '40 thumbnail']);
  state = loaded(after(loaded(state), PAUSE));
  expect(held(state)).toEqual(['40 full', '41 full', '42 full', '43 full']);
});

test('a photo that is dropped and asked for again gets a new view', () => {
  const start = loaded(startPlayback(9));
  const tapped = after(start, scrub(0), PAUSE);
  expect(tapped.frames[0]).toBe(start.frames[0]);
  expect(tapped.frames[1]).toMatchObject({ index: 1, ready: false });
  expect(tapped.frames[1]?.key).not.toBe(start.frames[1]?.key);
});

test('whatever happens, at most five photos are held and a loaded one is in view', () => {
  const index = fc.nat(11);
  const event = fc.oneof(
    fc.constantFrom(PLAY, TICK, PAUSE),
    index.map(scrub),
    fc.constantFrom(-1, 1).map((by) => ({ type: 'step', by }) as const),
    fc.record({ type: fc.constant('ready'), index, size: fc.constantFrom('full', 'thumbnail') }),
  );
  const property = fc.property(fc.array(event, { minLength: 60 }), (events) => {
    let state = loaded(startPlayback(12));
    for (const next of events) {
      state = advance(state, next);
      expect(state.frames.length).toBeLessThanOrEqual(5);
      expect(new Set(held(state)).size).toBe(state.frames.length);
      expect(state.frames.filter(({ ready }) => ready)).toContain(state.shown);
    }
    expect(loaded(loaded(state)).shown?.index).toBe(state.position);
  });
  fc.assert(property, { seed: 8, numRuns: 40 });
});

test('the beat absorbs drawing time, and doesn’t rush after a stall', () => {
  expect(nextDue(-Infinity, 1000)).toBe(1250);
  expect(nextDue(1250, 1270)).toBe(1500);
  expect(nextDue(1500, 2400)).toBe(2650);
});

test.each([
  ['2026-12-01', 0],
  ['2027-01-05', 0],
  ['2027-01-06', 1],
  ['2027-01-11', 2],
  ['2027-03-01', 2],
])('the photo nearest to %s is number %i', (day, index) => {
  const photos = ['2027-01-01', '2027-01-10', '2027-01-11'].map((date) => ({ date }));
  expect(nearestIndex(photos, day)).toBe(index);
});
