import { z } from 'zod';
import { instantSchema } from '../day';

/** One request that left the phone. It records the kind of data, never the data. */
export const disclosureSchema = z.object({
  id: z.uuid(),
  sentAt: instantSchema,
  feature: z.enum(['summary', 'label', 'photo-analysis', 'weather']),
  content: z.enum(['text', 'photo', 'position']),
});

export type Disclosure = z.infer<typeof disclosureSchema>;
