import { z } from 'zod';
import { daySchema, instantSchema } from './day';
import type { Photo } from './photos/photo';
import { scoreSchema } from './score';
import { characterCount } from './text';

export const TAGS = ['stress', 'poor_sleep', 'new_product'] as const;
export type Tag = (typeof TAGS)[number];

export const TAG_NAMES: Record<Tag, string> = {
  stress: 'Stress',
  poor_sleep: 'Poor sleep',
  new_product: 'New product',
};

export const NOTE_LIMIT = 500;

export const entrySchema = z.object({
  id: z.uuid(),
  date: daySchema,
  score: scoreSchema,
  tags: z.array(z.enum(TAGS)),
  productIds: z.array(z.uuid()),
  note: z.string().refine((note) => characterCount(note) <= NOTE_LIMIT, {
    error: ({ input }) =>
      `This note has ${characterCount(String(input))} characters. The limit is ${NOTE_LIMIT}.`,
  }),
  humidityPct: z.int().min(0).max(100).nullable(),
  /** The day's peak. */
  uvIndex: z.number().min(0).nullable(),
  sleepMinutes: z
    .int()
    .min(0)
    .max(24 * 60)
    .nullable(),
  /** The later day on which it was first saved, by the clock of that moment. */
  filledInOn: daySchema.nullable().default(null),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type SkinEntry = z.infer<typeof entrySchema>;

/** An entry with its photos, at most one per angle, in the order of `ANGLES`. */
export interface LoggedDay extends SkinEntry {
  photos: Photo[];
}
