import FileText from 'lucide-react-native/icons/file-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { DISCLAIMER, DISCLAIMER_POINTS } from '@/domain/disclaimer';
import type { LegalText } from './Legal.screen';

export const MEDICAL_NOTICE: LegalText = {
  icon: Stethoscope,
  title: 'Not a medical device',
  lead: DISCLAIMER,
  sections: Object.values(DISCLAIMER_POINTS),
};

export const TERMS: LegalText = {
  icon: FileText,
  title: 'Terms of use',
  lead: 'Skin Diary is a personal journal. What you write and photograph belongs to you.',
  sections: [
    { title: 'Not medical care', text: DISCLAIMER },
    {
      title: 'Free and paid',
      text: 'Daily entries, the calendar and the short summary are free. A subscription opens the paid features for as long as it lasts. When it ends, all your records stay and only those features lock.',
    },
    {
      title: 'Payment and renewal',
      text: 'Your app store charges the price shown when you confirm, or when a free trial ends. The subscription renews for the same period unless you cancel at least 24 hours before the period ends. You cancel, and ask for refunds, in your store account. Deleting the app does not cancel it.',
    },
    {
      title: 'AI text',
      text: 'Text written by AI can be wrong or incomplete. Check it against your own records before you rely on it or show it to anyone. AI features need a connection and have daily limits.',
    },
    {
      title: 'Your records',
      text: 'The diary exists only on your phone and in the backups that you or your iPhone make. We can’t restore a lost diary or a forgotten backup password.',
    },
  ],
};
