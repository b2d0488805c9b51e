import { z } from 'zod';
import { daySchema, instantSchema } from './day';

export const savedReportSchema = z.object({
  id: z.uuid(),
  fromDate: daySchema,
  toDate: daySchema,
  kind: z.enum(['short', 'ai']),
  summaryText: z.string(),
  /** The optional data that an AI narrative was written from. */
  sources: z.array(z.enum(['notes', 'cycle', 'photos'])),
  /** The sealed PDF's name inside the vault. */
  pdfPath: z.string().nullable(),
  createdAt: instantSchema,
});

export type SavedReport = z.infer<typeof savedReportSchema>;
