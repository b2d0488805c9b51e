import { createFormat } from '../format';
import { coursesIn } from './courses';
import { fitLanes, laneDatesText, lanesOf } from './lanes';
import { keyPhotosOf } from './photos';
import { titledPhotos } from './visit';

const RANGE = { from: '2027-03-01', to: '2027-03-31' };

const course = (name, category, startDate, endDate = null) => ({
  id: name + startDate,
  seriesId: name,
  name,
  category,
  startDate,
  endDate,
  deletedAt: null,
});

const lanes = lanesOf(
  coursesIn(
    RANGE,
    [
      course('Wash', 'cleanser', '2026-01-12'),
      course('Ointment', 'treatment', '2027-03-02', '2027-03-06'),
      course('Toner', 'other', '2027-03-03', '2027-03-20'),
      course('Ointment', 'treatment', '2027-03-21'),
      course('Tablets', 'medication', '2027-03-25'),
    ],
    [],
  ),
);

test('a product has one lane, and medicines come before changes and the steady routine', () => {
  const format = createFormat({ tag: 'en-GB', uses24HourClock: true });
  expect(lanes.map((lane) => [lane.product.name, laneDatesText(lane, RANGE, format)])).toEqual([
    ['Ointment', '2 courses'],
    ['Tablets', 'Since 25 Mar'],
    ['Toner', '3 Mar – 20 Mar'],
    ['Wash', 'Since 12 Jan 2026'],
  ]);
});

test('lanes that don’t fit are counted', () => {
  expect(fitLanes(lanes, 4)).toEqual({ shown: lanes, more: 0 });
  expect(fitLanes(lanes, 3)).toEqual({ shown: lanes.slice(0, 2), more: 2 });
});

test.each([
  [[], []],
  [[3], ['Only photo']],
  [
    [3, 3],
    ['First', 'Latest'],
  ],
  [
    [1, 1, 1],
    ['First', 'Latest'],
  ],
  [
    [3, 3, 1, 3],
    ['First', 'Latest'],
  ],
  [
    [4, 4, 2],
    ['First', 'Most intense', 'Latest'],
  ],
  [
    [5, 3, 2],
    ['First, most intense', 'Latest'],
  ],
  [
    [2, 3, 5],
    ['First', 'Latest, most intense'],
  ],
  [
    [2, 5, 3],
    ['First', 'Most intense', 'Latest'],
  ],
])('photos of days scored %j are titled %j', (scores, titles) => {
  const days = scores.map((score, id) => ({
    date: `2027-03-0${id + 1}`,
    score,
    photos: [{ id, angle: 'front' }],
  }));
  expect(titledPhotos(keyPhotosOf(days)).map(({ title }) => title)).toEqual(titles);
});
