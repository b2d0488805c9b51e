import { CycleScreen } from '@/screens/cycle/Cycle.screen';

export const cycleRoutes = {
  Cycle: { screen: CycleScreen, linking: 'cycle' },
};
