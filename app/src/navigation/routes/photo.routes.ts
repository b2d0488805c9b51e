import { CompareScreen } from '@/screens/compare/Compare.screen';
import { TimelapseScreen } from '@/screens/timelapse/Timelapse.screen';
import { parseDay } from '../links';
import { paid } from '../paid';

// A sideways drag moves a slider, so only one from the edge goes back.
const options = { fullScreenGestureEnabled: false };

export const photoRoutes = {
  Compare: {
    screen: paid('compare', CompareScreen),
    options,
    linking: { path: 'compare', parse: { date: parseDay } },
  },
  Timelapse: { screen: paid('timelapse', TimelapseScreen), options, linking: 'timelapse' },
};
