import { DayScreen } from '@/screens/calendar/Day.screen';
import { parseDay } from '../links';

export const calendarRoutes = {
  Day: { screen: DayScreen, linking: { path: 'day/:date', parse: { date: parseDay } } },
};
