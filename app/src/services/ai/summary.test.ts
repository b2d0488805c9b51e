import { summaryRequestSchema } from '@skin-diary/contract';
import { DEFAULT_CHOICES, outgoingOf } from '@/domain/ai/summary/outgoing';
import { aiShareText } from '@/domain/ai/summary/text';
import { DISCLAIMER } from '@/domain/disclaimer';
import { createFormat } from '@/domain/format';
import { listReports } from '@/storage/queries/reports';
import { loadReport } from '../reports/report';
import { BOTH, GENERAL, openConnected, uncancelled } from '../testing/connected';
import { revokeConsent } from './consent';
import { writeSummary } from './summary';

const format = createFormat({ tag: 'en-GB', uses24HourClock: true });

async function open(settings) {
  const session = await openConnected({
    settings,
    entries: [
      { date: '2027-01-02', score: 4, photos: ['front'], note: 'Stinging' },
      { date: '2027-01-04', score: 5, photos: ['front'] },
      { date: '2027-01-06', score: 2, photos: ['front', 'left'] },
    ],
  });
  const report = await loadReport(session, { from: '2027-01-01', to: '2027-01-07' });
  const outgoing = outgoingOf(report, { ...DEFAULT_CHOICES, photos: true }, format);
  const steps = [];
  return {
    ...session,
    outgoing,
    steps,
    write: (signal = uncancelled()) =>
      writeSummary(session, { outgoing, onStep: (step) => steps.push(step) }, signal),
    paths: () => session.requests.map(({ path }) => path),
    saved: () => session.diary.read(listReports),
  };
}

test('the text and both photos become one saved report', async () => {
  const session = await open(BOTH);
  const report = await session.write();

  expect(session.requests[0].body).toEqual(session.outgoing.request);
  expect(session.steps).toEqual([1, 2]);
  expect(report).toMatchObject({ kind: 'ai', sources: ['notes', 'photos'] });
  expect(report.summaryText.split('\n\n')).toEqual([
    'You logged two days.',
    '## First photo, 2 Jan 2027',
    'A cheek in even light.',
    '## Latest photo, 6 Jan 2027',
    'A cheek in even light.',
  ]);
  expect(await session.saved()).toMatchObject([{ id: report.id }]);
  expect(await session.listed()).toMatchObject([
    { feature: 'summary', content: 'text' },
    { feature: 'summary', content: 'photo' },
    { feature: 'summary', content: 'photo' },
  ]);
});

test('without photo consent the summary is text only', async () => {
  const session = await open(GENERAL);
  expect(await session.write()).toMatchObject({
    summaryText: 'You logged two days.',
    sources: ['notes'],
  });
  expect(session.paths()).toEqual(['/ai/summary']);
  expect(summaryRequestSchema.safeParse(session.requests[0].body).success).toBe(true);
});

test('general consent revoked after the first request: no second, and nothing saved', async () => {
  const session = await open(BOTH);
  session.answerWith(() => revokeConsent(session, 'general'));
  await expect(session.write()).rejects.toMatchObject({ kind: 'no-consent' });
  expect(session.paths()).toEqual(['/ai/summary']);
  expect(await session.saved()).toEqual([]);
});

test('photo consent revoked after the first photo: the second stays', async () => {
  const session = await open(BOTH);
  session.answerWith(({ body }) => (body.image ? revokeConsent(session, 'photo') : undefined));
  expect((await session.write()).summaryText).not.toContain('Latest photo');
  expect(session.paths()).toEqual(['/ai/summary', '/ai/photo-analysis']);
});

test.each([1, 2, 3])('a withheld reply to request %i saves nothing', async (failing) => {
  const session = await open(BOTH);
  const withheld = { error: { code: 'reply_withheld', message: '' } };
  session.answerWith(() =>
    session.requests.length === failing ? Response.json(withheld, { status: 422 }) : undefined,
  );
  await expect(session.write()).rejects.toMatchObject({ kind: 'withheld' });
  expect(session.requests).toHaveLength(failing);
  expect(await session.saved()).toEqual([]);
});

test.each([1, 2, 3])(
  'cancelling during request %i sends no more and saves nothing',
  async (last) => {
    const session = await open(BOTH);
    const run = new AbortController();
    session.answerWith(() => void (session.requests.length === last && run.abort()));
    await expect(session.write(run.signal)).rejects.toMatchObject({ kind: 'cancelled' });
    expect(session.requests).toHaveLength(last);
    expect(await session.saved()).toEqual([]);
  },
);

test('a shared summary is plain text with its dates and the disclaimer', async () => {
  const session = await open(GENERAL);
  session.answerWith(() => Response.json({ text: '## Scores\n- **Average:** 3.7' }));
  const text = aiShareText(await session.write(), format);
  expect(text).toContain('1 Jan – 7 Jan 2027\n\nScores\n• Average: 3.7');
  expect(text).toContain(DISCLAIMER);
});
