import { openTestSession } from '@skin-diary/stand-ins/testing';
import { setTimeZone } from '@skin-diary/stand-ins/testing/clock';
import { dayOf } from '@/domain/day';
import { DEFAULT_PDF_CHOICES } from '@/domain/pdf/contents';
import { saveDay } from '../journal';
import { makePdf } from './pdf';

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'a day logged at 08:00 on 3 June at UTC+12 is 3 June in a PDF made in %s',
  async (zone) => {
    setTimeZone('Pacific/Auckland');
    const session = await openTestSession();
    const now = new Date('2027-06-03T08:00+12:00');
    await saveDay(session, dayOf(now), { score: 2, tags: [], productIds: [], note: 'Dry' }, now);

    setTimeZone(zone);
    session.device.render.htmlToPdf = async (html) => new TextEncoder().encode(html);
    const { pdf } = await makePdf(session, {
      range: { from: '2027-05-20', to: '2027-06-05' },
      choices: DEFAULT_PDF_CHOICES,
      questions: '',
      narrative: null,
      today: '2027-06-05',
    });
    const text = new TextDecoder().decode(pdf).replace(/(<[^>]*>|\s)+/g, ' ');
    expect(text).toContain('was logged: 3 Jun, scored 2');
    expect(text).toContain('3 Jun 2027 2 Dry');
  },
);
