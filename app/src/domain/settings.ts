import { z } from 'zod';
import { instantSchema, timeSchema } from './day';
import { entitlementSchema } from './subscription/entitlement';

const off = z.boolean().default(false);
const never = instantSchema.nullable().default(null);

/** The settings that travel in a backup. */
export const portableSettingsSchema = z.object({
  disclaimerAckAt: never,
  lockEnabled: off,
  cycleEnabled: off,
  weatherEnabled: off,
  sleepEnabled: off,
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  cameraFacing: z.enum(['front', 'back']).default('front'),
  /** The daily reminder to log; `null` is off. */
  logReminderTime: timeSchema.nullable().default(null),
  medicationNamesShown: off,
  visitQuestions: z.string().default(''),
  lastBackupAt: never,
});

/** All settings. The ones added here belong to this phone alone. */
export const settingsSchema = portableSettingsSchema.extend({
  aiConsentAt: never,
  photoAiConsentAt: never,
  lastLat: z.number().nullable().default(null),
  lastLon: z.number().nullable().default(null),
  installToken: z.uuid().nullable().default(null),
  entitlement: entitlementSchema.nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;
