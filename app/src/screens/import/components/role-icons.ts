import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Droplets from 'lucide-react-native/icons/droplets';
import Gauge from 'lucide-react-native/icons/gauge';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import Sun from 'lucide-react-native/icons/sun';
import Tag from 'lucide-react-native/icons/tag';
import type { Role } from '@/domain/csv/roles';

export const ROLE_ICONS: Record<Role, LucideIcon> = {
  date: CalendarDays,
  score: Gauge,
  note: NotebookPen,
  tags: Tag,
  products: Package,
  sleepHours: Moon,
  sleepMinutes: Moon,
  humidity: Droplets,
  uv: Sun,
  time: Clock,
  year: Calendar,
};
