import { z } from 'zod';
import { daySchema, instantSchema, type DayRange } from '../day';

/** The data that a report holds only by choice. */
export const SOURCES = ['notes', 'cycle', 'photos'] as const;
export type Source = (typeof SOURCES)[number];

export const savedReportSchema = z.object({
  id: z.uuid(),
  fromDate: daySchema,
  toDate: daySchema,
  kind: z.enum(['short', 'ai']),
  summaryText: z.string(),
  /** The optional data that an AI narrative was written from. */
  sources: z.array(z.enum(SOURCES)),
  /** The sealed PDF's name inside the vault. */
  pdfPath: z.string().nullable(),
  createdAt: instantSchema,
});

export type SavedReport = z.infer<typeof savedReportSchema>;

export function datesOf({ fromDate, toDate }: Pick<SavedReport, 'fromDate' | 'toDate'>): DayRange {
  return { from: fromDate, to: toDate };
}
