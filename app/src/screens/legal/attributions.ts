import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { LegalText } from './Legal.screen';

export const ATTRIBUTIONS: LegalText = {
  icon: HeartHandshake,
  title: 'Attributions',
  lead: 'Skin Diary is built on open data and open-source work.',
  sections: [
    {
      title: 'Weather',
      text: 'Weather data by Open-Meteo.com, under the Creative Commons Attribution 4.0 licence.',
    },
    {
      title: 'Typeface',
      text: 'Figtree, by the Figtree Project Authors, under the SIL Open Font Licence 1.1.',
    },
    { title: 'Icons', text: 'Lucide, by the Lucide contributors, under the ISC licence.' },
    {
      title: 'Encryption',
      text: 'SQLCipher, by Zetetic LLC, under a BSD licence. OpenSSL, by the OpenSSL Project Authors, under the Apache Licence 2.0.',
    },
    {
      title: 'Software',
      text: 'React Native, Expo, React Navigation, Reanimated, Uniwind, TanStack Query, Zustand, React Hook Form, Zod, date-fns, Gifted Charts, markdown-it, Papa Parse and text-codec, under the MIT licence. HeroUI Native, Drizzle ORM, Notifee and stdlib, under the Apache Licence 2.0.',
    },
  ],
};
