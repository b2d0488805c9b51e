import { dayOf } from '@/domain/day';
import { isLongReport, reportRangeOf } from '@/domain/report/range';
import { ShareCardScreen } from '@/screens/progress/ShareCard.screen';
import { ReportsScreen } from '@/screens/reports/Reports.screen';
import { SavedReportScreen } from '@/screens/reports/SavedReport.screen';
import { SavedReportsScreen } from '@/screens/reports/SavedReports.screen';
import { SubscribeScreen } from '@/screens/subscription/Subscribe.screen';
import { PERIOD, queryRoute } from '../links';
import { paid } from '../paid';

export const progressRoutes = {
  Reports: queryRoute(
    'reports',
    PERIOD,
    paid('long-report', ReportsScreen, ({ route }) =>
      isLongReport(reportRangeOf(route.params, dayOf(new Date()))),
    ),
  ),
  SavedReports: { screen: SavedReportsScreen, linking: 'saved-reports' },
  SavedReport: { screen: SavedReportScreen, linking: 'reports/:reportId' },
  ShareCard: { screen: ShareCardScreen, linking: 'share' },
  Subscribe: { screen: SubscribeScreen, linking: 'subscribe' },
};
