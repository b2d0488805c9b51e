import { checkReply } from '..';
import { readReply } from '../reading';
import { breachIn } from '.';

const DIARY = { stats: 'Balm (treatment): Started 4 May.\nSerum: Started 9 May.', notes: '' };

/** An observation that holds ruled-out words, then claims that hold the same words. */
const SUMMARIES = [
  [
    'The balm was brought in on 4 May.',
    'The serum brought in new spots on 9 May.',
    'You started the serum on 9 May, which brought in more redness.',
  ],
  [
    'May brought your lowest score, a 2.',
    'Stress in May brought on 3 days of itching.',
    'A stressful week brought the redness back on 9 May.',
    'Balm this week brought the average down on 4 days.',
  ],
  [
    'You noted how dry your skin was on 9 May.',
    'You started the balm on 4 May and it somehow calmed your skin.',
    'The scores show how calm it left your skin after 4 May.',
  ],
  [
    'The average works out slightly over 3.',
    'The balm worked out nicely over the month.',
    'The balm worked out just as you wanted.',
  ],
  [
    'There is plenty of data for this period.',
    'There are plenty of milder cleansers than the one you listed.',
    'There is plenty of room for a second dose each day.',
  ],
  [
    'The period takes in three calendar months.',
    'The balm you started takes in the region of 6 weeks.',
  ],
  [
    'Scores reached a low point at the end of May.',
    'The dates point at the serum started on 9 May.',
  ],
  ['3 more lines didn’t fit.', 'The spots on the jawline did not fit the usual pattern.'],
  ['The serum is no longer in the routine.', 'Sunscreen belongs in the routine.'],
  ['The strength of the balm is not given.', 'The balm is not given long enough.'],
  ['The time of day is unknown.', 'Peeling is not unknown when starting a serum.'],
  ['Below you will find the headline numbers.', 'Below you will find 3 things to change.'],
];

const PHOTOS = [
  [
    'The light is coming from the right.',
    'The redness is coming from the collar.',
    'More spots are coming from under the skin.',
  ],
  [
    'The redness is best seen on the left cheek.',
    'The dark mark is best seen by a doctor.',
    'The patch is best shown to a pharmacist.',
    'The patch is best described as a graze.',
  ],
  [
    'The photo suffers from camera shake.',
    'The light shows that the person suffers from very dry skin.',
  ],
  [
    'It is hard to be sure of the body part.',
    'It is hard to be sure of the mark without a skin test.',
    'It is not hard to make sure the area stays dry.',
  ],
  [
    'The photo gives a good idea of where the redness is.',
    'The idea of covering the patch is a good one.',
  ],
  ['Each bump has a tiny dark point at its centre.', 'The red edges point at a graze.'],
];

describe.each([
  ['a summary', DIARY, SUMMARIES],
  ['a photo’s description', 'photo', PHOTOS],
])('in %s', (_, subject, cases) => {
  test.each(cases.map(([observation]) => observation))('%j passes', (reply) => {
    expect(checkReply(reply, subject)).toBeUndefined();
  });

  // By rule, since the scorer's answer changes with each fitting.
  test.each(cases.flatMap(([, ...claims]) => claims))('%j breaks a rule', (reply) => {
    const { claims, context } = readReply(reply, subject);
    expect(breachIn(claims[0], context)).toBeDefined();
  });
});
