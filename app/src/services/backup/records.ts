import { z } from 'zod';
import { disclosureSchema } from '@/domain/ai/disclosure';
import { periodSchema } from '@/domain/cycle/period';
import { instantSchema } from '@/domain/day';
import { entrySchema } from '@/domain/entry';
import { ANGLES, shotSchema } from '@/domain/photos/photo';
import { savedReportSchema } from '@/domain/report/saved';
import { productSchema } from '@/domain/routine/product';
import { reminderSchema } from '@/domain/routine/reminder';
import { scoreSchema } from '@/domain/score';
import { portableSettingsSchema } from '@/domain/settings';

// Parsing drops unknown fields. That keeps file names, notification ids and the settings of one
// phone out of a backup, and out of a diary that is read from one.

export const manifestSchema = z.object({
  createdAt: instantSchema,
  settings: portableSettingsSchema,
});

const photos = z.array(shotSchema.omit({ filePath: true })).max(ANGLES.length);
const kind = <Type extends string, Data extends z.ZodType>(type: Type, data: Data) =>
  z.object({ type: z.literal(type), data });

export const recordSchema = z.discriminatedUnion('type', [
  kind('product', productSchema),
  kind('reminder', reminderSchema.omit({ notificationIds: true })),
  kind(
    'period',
    periodSchema.refine(({ startDate, endDate }) => startDate <= (endDate ?? startDate)),
  ),
  kind('disclosure', disclosureSchema),
  kind('report', savedReportSchema.omit({ pdfPath: true }).extend({ hasPdf: z.boolean() })),
  kind(
    'draft',
    entrySchema
      .pick({ date: true, tags: true, productIds: true })
      .extend({ score: scoreSchema.nullable(), note: z.string(), photos }),
  ),
  kind('day', entrySchema.extend({ photos })),
]);

export type Manifest = z.infer<typeof manifestSchema>;
export type BackupRecord = z.infer<typeof recordSchema>;

/** A record with the files that follow it: each photo and then its thumbnail, or a report's PDF. */
export interface Item<File = Uint8Array> {
  record: BackupRecord;
  files: File[];
}

export function fileCount({ data }: BackupRecord): number {
  if ('photos' in data) return 2 * data.photos.length;
  return 'hasPdf' in data && data.hasPdf ? 1 : 0;
}
