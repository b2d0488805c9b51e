import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { OnboardingScreen } from '@/screens/onboarding/Onboarding.screen';
import { useSettings } from '@/stores/settings.store';
import { aiRoutes } from './routes/ai.routes';
import { backupRoutes, restoreRoutes } from './routes/backup.routes';
import { calendarRoutes } from './routes/calendar.routes';
import { cycleRoutes } from './routes/cycle.routes';
import { doctorRoutes } from './routes/doctor.routes';
import { historyRoutes } from './routes/history.routes';
import { legalRoutes } from './routes/legal.routes';
import { patternsRoutes } from './routes/patterns.routes';
import { photoRoutes } from './routes/photo.routes';
import { progressRoutes } from './routes/progress.routes';
import { routineRoutes } from './routes/routine.routes';
import { todayRoutes } from './routes/today.routes';
import { ScreenFrame } from './ScreenFrame';
import { Tabs } from './Tabs';

export const useHasStarted = () => useSettings((settings) => settings.disclaimerAckAt !== null);
const useIsNew = () => !useHasStarted();

export const RootStack = createNativeStackNavigator({
  screenLayout: ({ children }) => <ScreenFrame>{children}</ScreenFrame>,
  screenOptions: { headerShown: false },
  groups: {
    Diary: {
      if: useHasStarted,
      screens: {
        Tabs,
        ...todayRoutes,
        ...calendarRoutes,
        ...routineRoutes,
        ...progressRoutes,
        ...patternsRoutes,
        ...photoRoutes,
        ...cycleRoutes,
        ...doctorRoutes,
        ...aiRoutes,
        ...historyRoutes,
        ...backupRoutes,
      },
    },
    Welcome: {
      if: useIsNew,
      screens: { Onboarding: { screen: OnboardingScreen, linking: 'welcome' } },
    },
    Always: { screens: { ...legalRoutes, ...restoreRoutes } },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how routes get their types
  interface RootNavigator extends RootStackType {}
}
