import { CaptureScreen } from '@/screens/capture/Capture.screen';
import { EntryScreen } from '@/screens/today/Entry.screen';
import { parseAngle, parseDay } from '../links';
import { paid } from '../paid';

export const todayRoutes = {
  Entry: { screen: EntryScreen, linking: { path: 'log/:date', parse: { date: parseDay } } },
  Capture: {
    screen: paid('side-angles', CaptureScreen, ({ route }) => route.params.angle !== 'front'),
    linking: { path: 'capture/:date/:angle', parse: { date: parseDay, angle: parseAngle } },
  },
};
