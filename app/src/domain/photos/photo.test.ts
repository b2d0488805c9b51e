import fc from 'fast-check';
import { centreCrop, fitPhoto } from './photo';

const side = fc.integer({ min: 4, max: 9000 });

test('any picture gives a 3:4 crop inside it, stored at most 2048 high and never enlarged', () => {
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), (source) => {
      const crop = centreCrop(source);
      const stored = fitPhoto(crop, 2048);
      expect(crop.x + crop.width).toBeLessThanOrEqual(source.width);
      expect(crop.y + crop.height).toBeLessThanOrEqual(source.height);
      expect(stored.width * 4).toBe(stored.height * 3);
      expect(stored.height).toBe(Math.min(2048, crop.height));
    }),
    { seed: 1 },
  );
});

test('a landscape picture keeps its middle', () => {
  expect(centreCrop({ width: 1600, height: 1200 })).toEqual({
    x: 350,
    y: 0,
    width: 900,
    height: 1200,
  });
});
