import { dayOf } from '@/domain/day';
import { isLongReport, reportRangeOf } from '@/domain/report/range';
import { ShareCardScreen } from '@/screens/progress/ShareCard.screen';
import { ReportsScreen } from '@/screens/reports/Reports.screen';
import { SavedReportScreen } from '@/screens/reports/SavedReport.screen';
import { SavedReportsScreen } from '@/screens/reports/SavedReports.screen';
import { SubscribeScreen } from '@/screens/subscription/Subscribe.screen';
import { parseDay } from '../links';
import { paid } from '../paid';

export const progressRoutes = {
  Reports: {
    screen: paid('long-report', ReportsScreen, ({ route }) =>
      isLongReport(reportRangeOf(route.params, dayOf(new Date()))),
    ),
    linking: { path: 'reports', parse: { from: parseDay, to: parseDay } },
  },
  SavedReports: { screen: SavedReportsScreen, linking: 'saved-reports' },
  SavedReport: { screen: SavedReportScreen, linking: 'reports/:reportId' },
  ShareCard: { screen: ShareCardScreen, linking: 'share' },
  Subscribe: { screen: SubscribeScreen, linking: 'subscribe' },
};
