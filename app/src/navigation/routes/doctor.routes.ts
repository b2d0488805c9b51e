import { VisitSummaryScreen } from '@/screens/doctor/VisitSummary.screen';
import { PdfScreen } from '@/screens/doctor/Pdf.screen';
import { PERIOD } from '../links';
import { paid } from '../paid';

export const doctorRoutes = {
  VisitSummary: { screen: paid('visit-summary', VisitSummaryScreen), linking: 'visit-summary' },
  Pdf: {
    screen: paid('pdf', PdfScreen),
    linking: { path: 'pdf/:from/:to', parse: PERIOD },
  },
};
