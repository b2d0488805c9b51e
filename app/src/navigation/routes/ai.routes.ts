import { AiSummaryScreen } from '@/screens/ai/AiSummary.screen';
import { SentScreen } from '@/screens/ai/Sent.screen';
import { PERIOD } from '../links';
import { paid } from '../paid';

export const aiRoutes = {
  AiSummary: {
    screen: paid('ai-summary', AiSummaryScreen),
    linking: { path: 'ai-summary/:from/:to', parse: PERIOD },
  },
  Sent: { screen: SentScreen, linking: 'sent' },
};
