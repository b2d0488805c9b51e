import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '@/screens/calendar/Calendar.screen';
import { ProgressScreen } from '@/screens/progress/Progress.screen';
import { RoutineScreen } from '@/screens/routine/Routine.screen';
import { SettingsScreen } from '@/screens/settings/Settings.screen';
import { TodayScreen } from '@/screens/today/Today.screen';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';
import { TabsAhead, WhenDue } from './tabs-ahead';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  layout: ({ children }) => <TabsAhead>{children}</TabsAhead>,
  screenLayout: ({ route, children }) => (
    <WhenDue tab={route.name}>
      <ScreenFrame>{children}</ScreenFrame>
    </WhenDue>
  ),
  screenOptions: { headerShown: false, lazy: false },
  screens: {
    Today: { screen: TodayScreen, linking: '' },
    Calendar: { screen: CalendarScreen, linking: 'calendar' },
    Routine: { screen: RoutineScreen, linking: 'routine' },
    Progress: { screen: ProgressScreen, linking: 'progress' },
    Settings: { screen: SettingsScreen, linking: 'settings' },
  },
});
