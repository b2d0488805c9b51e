import { sum } from './numbers';
import { SCORE_SCALE, SCORES } from './score';

/** WCAG's relative luminance. */
function luminance(hex) {
  const shares = [0.2126, 0.7152, 0.0722].map((weight, index) => {
    const level = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  });
  return sum(shares);
}

const lighterBy = (one, other) => (luminance(one) + 0.05) / (luminance(other) + 0.05);

test.each(SCORES)('the digit %i has a contrast of 4.5 on its fill', (score) => {
  const { fill, ink } = SCORE_SCALE[score];
  expect(Math.max(lighterBy(fill, ink), lighterBy(ink, fill))).toBeGreaterThanOrEqual(4.5);
});

test.each(SCORES.slice(1))('in grey, score %i is clearly darker than the one before', (score) => {
  expect(lighterBy(SCORE_SCALE[score - 1].fill, SCORE_SCALE[score].fill)).toBeGreaterThan(1.2);
});
