import { openTestSession } from '@skin-diary/stand-ins/testing';
import fc from 'fast-check';
import Papa from 'papaparse';
import { productLabel, writeCsv } from '@/domain/csv/export';
import { readCsv } from '@/domain/csv/testing/read';
import { addDays } from '@/domain/day';
import { entrySchema, TAGS } from '@/domain/entry';
import { createFormat } from '@/domain/format';
import { productSection } from '@/domain/pdf/tables';
import { summaryText } from '@/domain/report/wording';
import { isInUse, productSchema } from '@/domain/routine/product';
import { listEntries } from '@/storage/queries/history';
import { listProducts } from '@/storage/queries/products';
import { createCsv, importDays, pickCsv, undoImport } from './csv';
import { changeDraft } from './draft';
import { saveDay } from './journal';
import { loadReport } from './reports/report';

const NOW = new Date(2027, 0, 21, 9);
const FIELDS = { score: 5, tags: [], productIds: [], note: 'Mine' };
const THREE_DAYS = readCsv(
  'date,itch,products\n2026-12-01,1,balm\n2026-12-02,2,"Balm, Gel"\n2026-12-03,3,Gel',
).days;

const entriesOf = ({ diary }) => diary.read(listEntries);
const textOf = (...pieces) =>
  fc.string({
    unit: fc.constantFrom(...pieces, ...`=+-@＝'",;|[] aé😀`, ' | ', '<b>', '&amp;', 'n/a'),
    maxLength: 12,
  });

async function recordOf(session) {
  const products = await session.diary.read(listProducts);
  return (await entriesOf(session)).map(
    ({ id, createdAt, updatedAt, filledInOn, productIds, ...entry }) => ({
      ...entry,
      products: productIds.map((listed) => productLabel(products.find((one) => one.id === listed))),
    }),
  );
}

async function expectRoundTrip(seed) {
  const [from, to] = [await openTestSession({ seed }), await openTestSession()];
  const { days, issues } = readCsv((await createCsv(from, NOW)).bytes);
  await importDays(to, days, NOW);
  expect(issues).toEqual([]);
  expect(days).toHaveLength(seed.entries.length);
  expect(await recordOf(to)).toEqual(await recordOf(from));
  // A backup checks each record against these.
  for (const entry of await entriesOf(to)) entrySchema.parse(entry);
  for (const product of await to.diary.read(listProducts)) productSchema.parse(product);
}

describe('export, then import on another phone', () => {
  test('gives back 600 seeded days of awkward text', async () => {
    const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: 9, numRuns });
    const names = sample(textOf(), 30).map((name, index) => `${name}${index}`.trim());
    const entries = sample(
      fc.record({
        score: fc.integer({ min: 1, max: 5 }),
        tags: fc.shuffledSubarray([...TAGS]),
        products: fc.shuffledSubarray(names, { maxLength: 3 }),
        note: textOf('\n', '\t'),
        humidityPct: fc.option(fc.nat(100)),
        uvIndex: fc.option(fc.nat(240).map((steps) => steps / 20)),
        sleepMinutes: fc.option(fc.nat(1440)),
      }),
      600,
    );
    await expectRoundTrip({
      products: names.map((name, index) => ({ name, brand: index % 2 ? 'A | B' : null })),
      entries: entries.map((entry, index) => ({ ...entry, date: addDays('2024-01-01', index) })),
    });
  });

  test('writes each line break as a line feed, so that a second export is the same file', async () => {
    const entries = [{ date: '2026-12-01', score: 2, note: '\r\nDry\r\n\r\n- red\rSore\n' }];
    const [from, to] = [await openTestSession({ seed: { entries } }), await openTestSession()];
    const file = await createCsv(from, NOW);
    await importDays(to, readCsv(file.bytes).days, NOW);
    expect(await entriesOf(to)).toMatchObject([{ note: '\nDry\n\n- red\nSore\n' }]);
    expect(await createCsv(to, NOW)).toEqual(file);
  });
});

test('no exported cell starts a formula, whichever separator a spreadsheet expects', () => {
  const entry = { ...FIELDS, date: '2026-12-01', productIds: ['id'] };
  fc.assert(
    fc.property(textOf('\n', '\t', '\r'), textOf(), (note, name) => {
      const csv = writeCsv([{ ...entry, note }], [{ id: 'id', name }]);
      for (const cell of Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data.flat())
        expect(cell).not.toMatch(/^(\s*[=+\-@＝]|[\t\r])/);
      expect(csv).not.toMatch(/[;\t\n][ "]*[=+\-@＝]/);
    }),
    { seed: 9, numRuns: 500 },
  );
});

test('an empty diary has nothing to export', async () => {
  await expect(createCsv(await openTestSession(), NOW)).rejects.toThrow('nothing to export');
});

test('a file over 20 MB is refused unread, and no picked copy stays behind', async () => {
  const session = await openTestSession();
  const { files } = session.device;
  const read = jest.spyOn(files, 'read');
  session.outside.fileToPick = { name: 'big.csv', bytes: new Uint8Array(20_000_001) };
  await expect(pickCsv(session)).rejects.toThrow('limit of 20 MB');
  expect(read).not.toHaveBeenCalled();

  session.outside.fileToPick = { name: 'a.csv', bytes: Buffer.from('date,itch\n2026-12-01,1') };
  expect((await pickCsv(session)).table.rows).toHaveLength(1);
  expect(await files.list(`${files.scratch}/picked`)).toEqual([]);
});

test('days logged or drafted since the preview are kept', async () => {
  const session = await openTestSession();
  await saveDay(session, '2026-12-01', FIELDS, new Date(2027, 0, 20));
  await changeDraft(session, '2026-12-02', (draft) => ({ ...draft, note: 'Half written' }));
  expect((await importDays(session, THREE_DAYS, NOW)).days).toHaveLength(1);
  expect(await entriesOf(session)).toMatchObject([FIELDS, { date: '2026-12-03' }]);
});

test('products are matched by name, and unknown ones stay out of the routine', async () => {
  const session = await openTestSession({
    seed: { products: [{ name: 'Balm', startDate: '2026-11-01' }] },
  });
  await importDays(session, THREE_DAYS, NOW);
  const [balm, gel, ...others] = await session.diary.read(listProducts);
  expect([isInUse(balm), isInUse(gel), others]).toEqual([true, false, []]);
  const listed = (await entriesOf(session)).map(({ productIds }) => productIds);
  expect(listed).toEqual([[balm.id], [balm.id, gel.id], [gel.id]]);
});

test('two products of one name are told apart by their brand', async () => {
  const gel = { name: 'Gel', startDate: '2026-11-01' };
  const session = await openTestSession({
    seed: { products: [{ ...gel, brand: 'Acme', startDate: '2026-10-01' }, gel] },
  });
  const { days } = readCsv('date,itch,products\n2026-12-01,1,Gel [Acme] | Gel');
  await importDays(session, days, NOW);
  const [branded, plain] = await session.diary.read(listProducts);
  expect(await entriesOf(session)).toMatchObject([{ productIds: [branded.id, plain.id] }]);
});

test('a report claims no start date for a product that only an import names', async () => {
  const session = await openTestSession();
  await importDays(session, THREE_DAYS, NOW);
  const report = await loadReport(session, { from: '2026-11-20', to: '2026-12-10' });
  const format = createFormat({ tag: 'en-GB', uses24HourClock: true });
  expect(report.courses).toMatchObject([
    { started: false },
    { started: false, from: '2026-12-02' },
  ]);
  expect(summaryText(report, format)).toContain('Gel: First listed 2 Dec 2026.');
  expect(productSection(report, format).rows[1].html).not.toContain('2 Dec');
});

test('a failure at the last of many days writes nothing', async () => {
  const session = await openTestSession();
  const days = Array.from({ length: 1500 }, (_, index) => ({
    ...THREE_DAYS[0],
    date: addDays('2020-01-01', index),
    score: index === 1499 ? 6 : 1,
  }));
  await expect(importDays(session, days, NOW)).rejects.toThrow();
  expect([await entriesOf(session), await session.diary.read(listProducts)]).toEqual([[], []]);
});

test('undo removes what the import added, except a day edited since', async () => {
  const session = await openTestSession({ seed: { entries: [{ date: '2026-11-30', score: 2 }] } });
  const finished = await importDays(session, THREE_DAYS, NOW);
  await saveDay(session, '2026-12-02', FIELDS, new Date(2027, 0, 21, 10));
  await undoImport(session, finished);
  expect(await entriesOf(session)).toMatchObject([{ date: '2026-11-30' }, FIELDS]);
  expect(await session.diary.read(listProducts)).toEqual([]);
});
