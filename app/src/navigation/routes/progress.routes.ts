import { ReportsScreen } from '@/screens/reports/Reports.screen';
import { SavedReportScreen } from '@/screens/reports/SavedReport.screen';
import { SubscribeScreen } from '@/screens/subscription/Subscribe.screen';

export const progressRoutes = {
  Reports: { screen: ReportsScreen, linking: 'reports' },
  SavedReport: { screen: SavedReportScreen, linking: 'reports/:reportId' },
  Subscribe: { screen: SubscribeScreen, linking: 'subscribe' },
};
