import { CycleScreen } from '@/screens/cycle/Cycle.screen';
import { CycleAnalysisScreen } from '@/screens/cycle/CycleAnalysis.screen';
import { paid } from '../paid';

export const cycleRoutes = {
  Cycle: { screen: CycleScreen, linking: 'cycle' },
  CycleAnalysis: { screen: paid('cycle-analysis', CycleAnalysisScreen), linking: 'cycle-analysis' },
};
