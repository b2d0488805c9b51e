import { legalScreen } from '@/screens/legal/Legal.screen';
import { ATTRIBUTIONS } from '@/screens/legal/attributions';
import { MEDICAL_NOTICE, TERMS } from '@/screens/legal/terms';
import { PRIVACY } from '@/screens/legal/privacy';

export const legalRoutes = {
  Privacy: { screen: legalScreen(PRIVACY), linking: 'privacy' },
  Terms: { screen: legalScreen(TERMS), linking: 'terms' },
  Disclaimer: { screen: legalScreen(MEDICAL_NOTICE), linking: 'disclaimer' },
  Attributions: { screen: legalScreen(ATTRIBUTIONS), linking: 'attributions' },
};
