import type { Tag } from '@/domain/entry';
import type { Score } from '@/domain/score';

export const NOTES_BY_SCORE: Record<Score, string[]> = {
  1: [
    'Nothing new. Went out without concealer.',
    'Smooth and comfortable all day.',
    'Long walk by the river, and no flushing afterwards.',
    'Old marks on the chin have almost faded.',
    'Forgot about my skin until this evening.',
  ],
  2: [
    'One small spot on the chin, not sore.',
    'A little pink after the shower, gone within the hour.',
    'Slightly dry around the nose.',
    'Changed the pillowcases.',
    'Swimming after work. Felt tight until I moisturised.',
    'Coffee at the café, sat outside for an hour.',
  ],
  3: [
    'A few new spots along the jaw.',
    'Both cheeks warm and pink by the afternoon.',
    'Itchy in the evening. Tried not to touch it.',
    'Flaky between the brows. Heating on all day.',
    'Curry for dinner, flushed for a while after.',
    'Forehead bumpy where the bike helmet sits.',
  ],
  4: [
    'Sore patch on the left cheek, stings when I wash.',
    'Three deep spots on the jaw. Tender to lie on.',
    'Red from the moment I woke up. Cool flannel at lunch.',
    'Spread to the forehead. Kept to cleanser and moisturiser only.',
  ],
  5: [
    'Hot and sore across both cheeks. Cancelled dinner.',
    'Woke twice from the itching. Want to mention this at the next appointment.',
    'Everything stings, even water.',
  ],
};

export const NOTES_BY_TAG: Record<Tag, string[]> = {
  stress: [
    'Deadline week.',
    'Back-to-back meetings, ate lunch at my desk.',
    'Train cancelled, late for everything.',
  ],
  poor_sleep: ['Awake until two.', 'Early start and a short night.', 'Too warm to sleep properly.'],
  new_product: [
    'First go with the new one. Tingled for a minute.',
    'Started something new tonight.',
  ],
};
