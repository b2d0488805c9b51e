import { PatternsScreen } from '@/screens/patterns/Patterns.screen';

export const patternsRoutes = {
  Patterns: { screen: PatternsScreen, linking: 'patterns' },
};
