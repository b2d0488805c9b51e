import { z } from 'zod';
import { instantSchema } from '../day';

/** The store's last answer. */
export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productType: z.enum(['monthly', 'annual', 'none']),
  expiresAt: instantSchema.nullable(),
  checkedAt: instantSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;
