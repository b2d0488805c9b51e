import { addDays } from '@/domain/day';
import { CATEGORIES } from '@/domain/routine/product';
import type { SeedProduct } from '../../dev/stand-ins/seed';
import { TODAY } from './app';

export const LONG_NAME =
  'Ultra-calming overnight ceramide and colloidal oat repair balm for reactive skin';

/** Twenty courses spread over the last 90 days. */
export const MANY_PRODUCTS = Array.from({ length: 20 }, (_, index): SeedProduct => ({
  name: index === 4 ? LONG_NAME : `Product ${String.fromCharCode(65 + index)}`,
  category: CATEGORIES[index % CATEGORIES.length],
  startDate: addDays(TODAY, 5 * index - 100),
  endDate: index % 3 === 0 ? addDays(TODAY, 3 * index - 60) : null,
}));

export const QUESTIONS = [
  'Is the stinging in the first weeks of the azelaic acid something to expect?',
  'How long should I give it before we look at it again?',
  'Can I keep using the niacinamide serum alongside it?',
].join('\n');
