import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Droplets from 'lucide-react-native/icons/droplets';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import Sun from 'lucide-react-native/icons/sun';
import { TAG_ICONS } from '@/components/tag-icons';
import type { Factor } from '@/domain/patterns/factors';

export const FACTOR_ICONS: Record<Factor, LucideIcon> = {
  ...TAG_ICONS,
  humidity: Droplets,
  uv: Sun,
  sleep: BedDouble,
};

export const VERDICT_ICONS = { nothing: Scale, early: Hourglass };
