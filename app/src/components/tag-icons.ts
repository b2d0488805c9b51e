import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Zap from 'lucide-react-native/icons/zap';
import type { Tag } from '@/domain/entry';

export const TAG_ICONS: Record<Tag, LucideIcon> = {
  stress: Zap,
  poor_sleep: Moon,
  new_product: PackagePlus,
};
