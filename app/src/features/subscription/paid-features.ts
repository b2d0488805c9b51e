import type { LucideIcon } from 'lucide-react-native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Columns2 from 'lucide-react-native/icons/columns-2';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Orbit from 'lucide-react-native/icons/orbit';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { FREE_REPORT_DAYS, REPORT_DAYS } from '@/domain/report/range';
import type { PaidFeature } from '@/domain/subscription/access';

export interface Pitch {
  icon: LucideIcon;
  headline: string;
  text: string;
}

export const PAID_FEATURES: Record<PaidFeature, Pitch & { name: string }> = {
  compare: {
    icon: Columns2,
    name: 'Comparisons',
    headline: 'See two days side by side',
    text: 'Any two photos, with their scores and what changed in between.',
  },
  timelapse: {
    icon: Film,
    name: 'Timelapse',
    headline: 'Watch the months go by',
    text: 'Your photos played in order, each with its date and score.',
  },
  'side-angles': {
    icon: ScanFace,
    name: 'Side photos',
    headline: 'Photograph every side',
    text: 'Left and right beside the front, each with its own overlay.',
  },
  'cycle-analysis': {
    icon: Orbit,
    name: 'Cycle analysis',
    headline: 'Your scores, phase by phase',
    text: 'The average score in each estimated phase of your cycle.',
  },
  'long-report': {
    icon: CalendarRange,
    name: 'Longer reports',
    headline: `Look back further than ${FREE_REPORT_DAYS} days`,
    text: `The same clear summary for any period of up to ${REPORT_DAYS} days.`,
  },
  'visit-summary': {
    icon: Stethoscope,
    name: 'Visit summary',
    headline: '90 days on one screen',
    text: 'Scores, products and photos, ready to show at an appointment.',
  },
  pdf: {
    icon: FileText,
    name: 'Doctor’s PDF',
    headline: 'A record your doctor can keep',
    text: 'A PDF of any period, made on this phone, with what you choose in it.',
  },
  'ai-summary': {
    icon: Sparkles,
    name: 'AI summary',
    headline: 'Your notes, put into words',
    text: 'A written account for an appointment. Nothing is sent until you agree.',
  },
};
