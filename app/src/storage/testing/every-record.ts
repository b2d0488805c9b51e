import { drawSwatch } from '@skin-diary/stand-ins/node';
import { seedDiary } from '@skin-diary/stand-ins/seed';
import { newId } from '../ids';
import { putDraft } from '../queries/drafts';
import { disclosures, reports } from '../schema';

const AT = '2027-01-07T09:00:00.000Z';

const SEED = {
  products: [
    {
      name: 'Crème légère',
      brand: 'Étang',
      barcode: '0012345678905',
      category: 'moisturiser',
      startDate: '2026-11-01',
      openedDate: '2026-11-02',
      paoMonths: 6,
    },
    {
      name: 'Night gel',
      category: 'medication',
      startDate: '2026-10-01',
      endDate: '2027-01-04',
      deletedAt: AT,
    },
  ],
  reminders: [{ product: 'Crème légère', times: ['08:00', '21:30'], weekdays: [1, 3, 7] }],
  periods: [{ startDate: '2026-12-01', endDate: '2026-12-05' }, { startDate: '2026-12-29' }],
  entries: [
    { date: '2026-12-31', score: 1 },
    {
      date: '2027-01-04',
      score: 4,
      tags: ['stress', 'poor_sleep'],
      products: ['Crème légère', 'Night gel'],
      note: 'Rötung, "tight" \\ 乾燥 🙂\nSecond line',
      humidityPct: 0,
      uvIndex: 2.5,
      sleepMinutes: 425,
      photos: ['front', 'left', 'right'],
    },
    { date: '2027-01-06', score: 2, tags: ['new_product'], uvIndex: 0, photos: ['front'] },
  ],
  settings: { cycleEnabled: true, appearance: 'dark', visitQuestions: 'Is this usual in winter?' },
};

export async function takeShot(device, seal, date, angle = 'front') {
  const { full, thumbnail, ...size } = await drawSwatch({ date, angle, score: 5 });
  return {
    id: newId(device.crypto),
    angle,
    filePath: await seal(full, thumbnail),
    ...size,
    takenAt: AT,
  };
}

/** Fills a diary with every kind of record and file. */
export async function addEveryRecord({ device, diary }) {
  await seedDiary({ device, diary }, SEED, drawSwatch);
  const id = () => newId(device.crypto);
  await diary.withNewFiles(async (seal) => {
    const photos = [await takeShot(device, seal, '2027-01-07')];
    const pdfPath = await seal(new TextEncoder().encode('%PDF-1.7 a report'));
    const period = { fromDate: '2026-12-08', toDate: '2027-01-06', createdAt: AT };
    await diary.write(['drafts', 'reports', 'disclosures'], async (db) => {
      await putDraft(db, {
        date: '2027-01-07',
        score: null,
        tags: [],
        productIds: [],
        note: 'x'.repeat(501),
        photos,
      });
      await db.insert(reports).values([
        {
          ...period,
          id: id(),
          kind: 'ai',
          summaryText: '**3** days logged.',
          sources: ['notes'],
          pdfPath,
        },
        {
          ...period,
          id: id(),
          kind: 'short',
          summaryText: '3 days logged.',
          sources: [],
          pdfPath: null,
        },
      ]);
      await db
        .insert(disclosures)
        .values({ id: id(), sentAt: AT, feature: 'summary', content: 'text' });
    });
  });
}
