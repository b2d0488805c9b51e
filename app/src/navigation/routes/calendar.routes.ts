import { DayScreen } from '@/screens/calendar/Day.screen';
import { PhotoScreen } from '@/screens/calendar/Photo.screen';
import { parseAngle, parseDay } from '../links';

// A sideways drag steps between days or pans the photo, so only one from the edge goes back.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export const calendarRoutes = {
  Day: {
    screen: DayScreen,
    options: EDGE_SWIPE_ONLY,
    linking: { path: 'day/:date', parse: { date: parseDay } },
  },
  Photo: {
    screen: PhotoScreen,
    options: { ...EDGE_SWIPE_ONLY, animation: 'fade', animationDuration: 200 } as const,
    linking: { path: 'day/:date/photo/:angle', parse: { date: parseDay, angle: parseAngle } },
  },
};
