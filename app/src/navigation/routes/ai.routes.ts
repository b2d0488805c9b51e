import { AiSummaryScreen } from '@/screens/ai/AiSummary.screen';
import { SentScreen } from '@/screens/ai/Sent.screen';
import { parseDay } from '../links';
import { paid } from '../paid';

export const aiRoutes = {
  AiSummary: {
    screen: paid('ai-summary', AiSummaryScreen),
    linking: { path: 'ai-summary/:from/:to', parse: { from: parseDay, to: parseDay } },
  },
  Sent: { screen: SentScreen, linking: 'sent' },
};
