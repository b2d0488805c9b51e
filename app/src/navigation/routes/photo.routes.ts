import { CompareScreen } from '@/screens/compare/Compare.screen';
import { TimelapseScreen } from '@/screens/timelapse/Timelapse.screen';
import { parseDayUpToToday, queryRoute } from '../links';
import { paid } from '../paid';

// A sideways drag moves a slider, so only one from the edge goes back.
const options = { fullScreenGestureEnabled: false };

export const photoRoutes = {
  Compare: {
    ...queryRoute('compare', { date: parseDayUpToToday }, paid('compare', CompareScreen)),
    options,
  },
  Timelapse: { screen: paid('timelapse', TimelapseScreen), options, linking: 'timelapse' },
};
