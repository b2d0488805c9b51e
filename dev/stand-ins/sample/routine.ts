import { addDays, type Day } from '@/domain/day';
import type { Category } from '@/domain/routine/product';
import type { SeedProduct, SeedReminder } from '../seed';

/** Its dates are counted in days before today. The brands are made up. */
interface Course {
  name: string;
  brand?: string;
  category: Category;
  started: number;
  stopped?: number;
  opened?: number;
  paoMonths?: number;
  reminder?: Omit<SeedReminder, 'product'>;
}

export const TREATMENT_STARTED = 62;

const COURSES: Course[] = [
  {
    name: 'Gentle milk cleanser',
    brand: 'Fernwell',
    category: 'cleanser',
    started: 420,
    opened: 48,
    paoMonths: 12,
  },
  {
    name: 'Barrier cream',
    brand: 'Oat & Alder',
    category: 'moisturiser',
    started: 310,
    opened: 171,
    paoMonths: 6,
  },
  {
    name: 'Mineral SPF 50',
    brand: 'Northlight',
    category: 'sunscreen',
    started: 240,
    opened: 95,
    paoMonths: 12,
    reminder: { times: ['08:00'] },
  },
  {
    name: 'Azelaic acid 15%',
    category: 'treatment',
    started: TREATMENT_STARTED,
    opened: TREATMENT_STARTED,
    paoMonths: 6,
    reminder: { times: ['21:30'] },
  },
  {
    name: 'Niacinamide serum',
    brand: 'Fernwell',
    category: 'serum',
    started: 24,
    opened: 24,
    paoMonths: 9,
    reminder: { times: ['21:00'], weekdays: [1, 3, 5] },
  },
  { name: 'Lymecycline capsules', category: 'medication', started: 205, stopped: 121 },
  { name: 'Glycolic toner', brand: 'Northlight', category: 'other', started: 86, stopped: 70 },
  { name: 'Foaming wash', brand: 'Oat & Alder', category: 'cleanser', started: 1900, stopped: 421 },
  {
    name: 'Light gel lotion',
    brand: 'Fernwell',
    category: 'moisturiser',
    started: 3400,
    stopped: 311,
  },
  { name: 'Benzoyl peroxide 5%', category: 'treatment', started: 1150, stopped: 890 },
];

/** The courses that touch the last `days` days. */
export function sampleRoutine(days: number, today: Day) {
  const dated = (ago: number | undefined) => (ago === undefined ? null : addDays(today, -ago));
  const courses = COURSES.filter(({ stopped = 0 }) => stopped <= days);
  return {
    courses,
    products: courses.map(({ started, stopped, opened, reminder: _, ...product }): SeedProduct => ({
      ...product,
      startDate: addDays(today, -started),
      endDate: dated(stopped),
      openedDate: dated(opened),
    })),
    reminders: courses.flatMap(({ name, reminder }) =>
      reminder ? { ...reminder, product: name } : [],
    ),
  };
}
