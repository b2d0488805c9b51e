import { CompareScreen } from '@/screens/compare/Compare.screen';
import { TimelapseScreen } from '@/screens/timelapse/Timelapse.screen';
import { parseDay } from '../links';
import { paid } from '../paid';

export const photoRoutes = {
  Compare: {
    screen: paid('compare', CompareScreen),
    linking: { path: 'compare', parse: { date: parseDay } },
  },
  Timelapse: { screen: paid('timelapse', TimelapseScreen), linking: 'timelapse' },
};
