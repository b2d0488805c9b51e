import { createFormat } from '../format';
import { coursesIn } from './courses';
import { laneDatesText, lanesOf } from './lanes';

const MAY = { from: '2027-05-01', to: '2027-05-31' };
const MADE = '2027-06-01T09:00:00.000Z';

test.each([
  [{}, 'Since 3 May'],
  [{ startDate: '2026-01-12' }, 'Since 12 Jan 2026'],
  [{ endDate: '2027-05-20' }, '3 May – 20 May'],
  [{ deletedAt: MADE }, 'First listed 3 May 2027'],
])('the lane of a product with %j reads “%s”', (fields, text) => {
  const dates = { startDate: '2027-05-03', endDate: null, createdAt: MADE, deletedAt: null };
  const product = { id: 'gel', seriesId: 'gel', ...dates, ...fields };
  const days = ['2027-05-03', '2027-05-09'].map((date) => ({ date, productIds: ['gel'] }));
  const [lane] = lanesOf(coursesIn(MAY, [product], days));
  expect(laneDatesText(lane, MAY, createFormat({ tag: 'en-GB', uses24HourClock: true }))).toBe(
    text,
  );
});
