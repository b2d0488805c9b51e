import fc from 'fast-check';
import { cropOf, obstacleOf, placementsOf, preferring, viewOf } from './library';
import { centreCrop } from './photo';
import { keptInFrame, UNZOOMED } from './zoom';

const WIDE = { width: 4000, height: 3000 };
const FRAME = { width: 300, height: 400 };
const place = (...times) =>
  placementsOf(
    times.map((exifTime) => ({ ...WIDE, exifTime })),
    '2027-03-05',
  );

test('a missing, unset or future capture date is no date', () => {
  const placements = place(
    '2027:03:01 19:30:00',
    null,
    '0000:00:00 00:00:00',
    '1970:01:01 00:00:07',
    '2027:03:06 08:00:00',
  );
  expect(placements.map(({ date }) => date)).toEqual([null, null, null, null, '2027-03-01']);
});

test('says what a photo still needs', () => {
  const [undated, first, second] = place(null, '2027:03:01 08:00:00', '2027:03:01 09:00:00');
  const alone = (placement, day) => obstacleOf(placement, [placement], day);
  expect(alone(undated)).toBe('no-date');
  expect(alone(first, { score: null, angles: [] })).toBe('no-score');
  expect(alone(first, { score: 2, angles: ['left'] })).toBeNull();
  expect(alone(first, { score: 2, angles: ['front'] })).toBe('occupied');
  expect(alone({ ...first, replaces: true }, { score: 2, angles: ['front'] })).toBeNull();
  expect(obstacleOf(second, [first, second])).toBe('duplicate');
  expect(obstacleOf(first, [first, { ...second, preferred: true }])).toBe('duplicate');
});

test('an untouched frame shows the middle, and a drag reaches the picture’s edge', () => {
  expect(cropOf(WIDE, UNZOOMED, FRAME.width)).toEqual(centreCrop(WIDE));
  const dragged = keptInFrame({ scale: 1, x: 999, y: 999 }, FRAME, 4 / 3, 'cover');
  expect(cropOf(WIDE, dragged, FRAME.width)).toEqual({ x: 0, y: 0, width: 2250, height: 3000 });
});

test('a crop is 3:4, inside the picture, and the same when opened again', () => {
  const side = fc.integer({ min: 30, max: 9000 });
  const shift = fc.integer({ min: -3000, max: 3000 });
  const views = fc.record({
    scale: fc.double({ min: 1, max: 6, noNaN: true }),
    x: shift,
    y: shift,
  });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), views, (picture, view) => {
      const crop = cropOf(picture, view, FRAME.width);
      expect(crop.width * 4).toBe(crop.height * 3);
      const margins = [
        crop.x,
        crop.y,
        picture.width - crop.x - crop.width,
        picture.height - crop.y - crop.height,
      ];
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
      expect(cropOf(picture, viewOf(picture, crop, 240), 240)).toEqual(crop);
    }),
    { seed: 9 },
  );
});

test('a photo that was passed over doesn’t then replace the chosen one unasked', () => {
  const taken = { width: 30, height: 40, exifTime: '2027:01:05 09:00:00' };
  const [first, second] = placementsOf(
    [
      { ...taken, uri: 'a' },
      { ...taken, uri: 'b' },
    ],
    '2027-01-21',
  );
  const [passedOver, chosen] = preferring(second, [{ ...first, replaces: true }, second]);
  expect(chosen.preferred).toBe(true);
  expect(obstacleOf(passedOver, [passedOver], { score: 2, angles: ['front'] })).toBe('occupied');
});
