import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { LegalText } from './Legal.screen';

export const PRIVACY: LegalText = {
  icon: ShieldCheck,
  title: 'Privacy',
  lead: 'Your diary stays on this phone. There is no account, no advertising, no analytics and no sale of data.',
  sections: [
    {
      title: 'What is stored',
      text: 'Your entries, photos, products, periods and reports are encrypted with a key kept in this phone’s keychain. We have no copy and can’t read or recover them, so a backup is your only spare. An iPhone also puts the encrypted diary and its key into its own iCloud or computer backups, if you make them.',
    },
    {
      title: 'AI features',
      text: 'Nothing goes to the AI until you start an AI feature and have allowed it. A photo needs a second, separate consent. The Skin Diary server passes the request to its language model, answers, and keeps neither the request nor the answer. You can withdraw either consent in Settings.',
    },
    {
      title: 'Weather',
      text: 'With weather on, saving today’s entry sends your location, rounded to about 11 km, to the Skin Diary server. It asks a weather service for that area’s humidity and UV, and does not record who asked.',
    },
    {
      title: 'Sleep',
      text: 'With sleep on, the app reads how long you slept from your phone’s health store and adds it to that day. It writes nothing there. Sleep leaves the phone only in something that you choose to send or share.',
    },
    {
      title: 'What the server knows',
      text: 'Each request carries a random code that stands for this installation, and comes from your network address. To limit misuse, the server counts requests under a scrambled form of both, and the counts expire. Its logs hold no text, photo, code, address or location. Settings lists what has left your phone.',
    },
    {
      title: 'What you share',
      text: 'A backup is encrypted with your password. A PDF, share card, text summary or CSV file is not encrypted: whoever receives it can read it.',
    },
    {
      title: 'Subscriptions',
      text: 'Your app store handles payment. The app learns only whether a subscription is active.',
    },
    {
      title: 'Deleting everything',
      text: '“Delete all data” in Settings removes the diary, its photos, its key and its reminders from this phone. Files that you exported, and an iPhone’s own backups, stay as they are.',
    },
  ],
};
