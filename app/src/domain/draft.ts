import { z } from 'zod';
import { entrySchema } from './entry';
import { shotSchema } from './photo';
import { scoreSchema } from './score';

/** What the person fills in for a day. */
export const entryInputSchema = entrySchema
  .pick({ date: true, tags: true, productIds: true, note: true })
  .extend({ score: scoreSchema.nullable().pipe(scoreSchema), photos: z.array(shotSchema) });

/** A form in progress: it may lack a score, and its note may be too long. */
export type Draft = z.input<typeof entryInputSchema>;
export type EntryInput = z.output<typeof entryInputSchema>;
