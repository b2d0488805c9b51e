import { openTestSession } from '@skin-diary/stand-ins/testing';
import { DEFAULT_PDF_CHOICES } from '@/domain/pdf/contents';
import { updateSettings } from '../settings';
import { findNarrative, makePdf } from './pdf';
import { saveReport } from './saved';

const RANGE = { from: '2026-12-01', to: '2026-12-31' };
const ALL = { photos: true, notes: true, cycle: true, narrative: true };
const MARKS = {
  photos: '<img',
  notes: 'Sore chin',
  cycle: 'Menstrual',
  narrative: 'Written by AI',
};

async function open({ note = 'Sore chin', name = 'Balm' } = {}) {
  const session = await openTestSession({
    seed: {
      settings: { cycleEnabled: true },
      periods: [{ startDate: '2026-12-02' }],
      products: [{ name, brand: name, startDate: '2026-12-03' }],
      entries: [
        { date: '2026-11-30', score: 1, note: 'From November' },
        { date: '2026-12-03', score: 4, note, photos: ['front'] },
        { date: '2026-12-20', score: 2, photos: ['front'] },
      ],
    },
  });
  session.device.render.htmlToPdf = async (html) => new TextEncoder().encode(html);
  let saves = 0;

  return {
    session,
    summarise: (sources, range = RANGE, summaryText = 'A calmer month.') =>
      saveReport(session, { range, kind: 'ai', summaryText, sources }, new Date(2027, 0, ++saves)),
    async print(choices = DEFAULT_PDF_CHOICES, { range = RANGE, questions = '' } = {}) {
      const narrative = await findNarrative(session, range);
      const made = await makePdf(session, {
        range,
        choices,
        questions,
        narrative,
        today: '2027-01-05',
      });
      if (!made) return null;
      const html = new TextDecoder().decode(made.pdf);
      return {
        ...made,
        html,
        parts: Object.keys(MARKS).filter((part) => html.includes(MARKS[part])),
      };
    },
  };
}

test('photos and notes start on, cycle data and the narrative off', async () => {
  const { print, summarise } = await open();
  await summarise([]);
  const { parts, sources, html } = await print();
  expect(parts).toEqual(['photos', 'notes']);
  expect(sources).toEqual(['notes', 'photos']);
  expect(html).not.toContain('From November');
});

test.each(Object.keys(ALL))('switching %s off removes that and nothing else', async (part) => {
  const { print, summarise } = await open();
  await summarise([]);
  const { parts } = await print({ ...ALL, [part]: false });
  expect(parts).toEqual(Object.keys(ALL).filter((other) => other !== part));
});

test.each(['notes', 'photos', 'cycle'])(
  'a narrative written from %s leaves with them',
  async (source) => {
    const { print, summarise } = await open();
    await summarise([source]);
    expect((await print(ALL)).html).toContain('A calmer month.');
    expect((await print({ ...ALL, [source]: false })).html).not.toContain('A calmer month.');
  },
);

test('with cycle tracking off, no switch brings cycle data in', async () => {
  const { session, print, summarise } = await open();
  await summarise(['cycle']);
  await updateSettings(session, { cycleEnabled: false });
  expect(await print(ALL)).toMatchObject({
    parts: ['photos', 'notes'],
    sources: ['notes', 'photos'],
  });
});

test('the narrative is the longest and newest inside the dates, and never reaches outside them', async () => {
  const { print, summarise } = await open();
  await summarise([], { ...RANGE, from: '2026-11-30' }, 'Too wide.');
  expect((await print(ALL)).parts).not.toContain('narrative');

  await summarise([], RANGE, 'Older.');
  await summarise([], RANGE, 'Newer.');
  await summarise([], { ...RANGE, from: '2026-12-20' }, 'Shorter.');
  expect((await print(ALL)).html.match(/Too wide|Older|Newer|Shorter/g)).toEqual(['Newer']);
});

test('notes, names, questions and the narrative can’t add an element', async () => {
  const typed = '"><iframe src=x>';
  const { print, summarise } = await open({ note: typed, name: typed });
  await summarise([], RANGE, typed);
  const { html } = await print(ALL, { questions: typed });
  expect(html).not.toContain('<iframe');
  expect(html.match(/&quot;&gt;&lt;iframe src=x&gt;/g)).toHaveLength(6);
});

test('a photo that can’t be opened says so, and the rest is printed', async () => {
  const { session, print } = await open();
  await session.diary.files.remove(session.seeded.photos[0].filePath);
  const { html } = await print();
  expect(html).toContain('This photo can’t be opened.');
  expect(html.match(/<img/g)).toHaveLength(1);
});

test('an empty period makes no PDF, and 366 days are refused', async () => {
  const { print } = await open();
  expect(await print(ALL, { range: { from: '2026-01-01', to: '2026-01-31' } })).toBeNull();
  await expect(print(ALL, { range: { ...RANGE, from: '2025-12-31' } })).rejects.toThrow(
    'This period has 366 days. The limit is 365.',
  );
});
