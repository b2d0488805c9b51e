import { z } from 'zod';
import { daySchema } from './day';

export const periodSchema = z.object({
  id: z.uuid(),
  startDate: daySchema,
  endDate: daySchema.nullable(),
});

export type PeriodLog = z.infer<typeof periodSchema>;
