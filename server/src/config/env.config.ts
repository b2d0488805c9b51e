import { REQUEST_TIMEOUT_MS } from '@skin-diary/contract';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const baseUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .transform((url) => url.replace(/\/+$/, ''));

const count = (fallback: number) => z.coerce.number().int().positive().default(fallback);

const addressRange = z
  .union(
    [
      z.cidrv4(),
      z.cidrv6(),
      z.ipv4().transform((address) => `${address}/32`),
      z.ipv6().transform((address) => `${address}/128`),
    ],
    'must list IP addresses or CIDR ranges',
  )
  .transform((range) => ipaddr.parseCIDR(range));

/** What the API itself reads, wherever its counters are kept. */
export const apiSettingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),

  AI_BASE_URL: baseUrl,
  AI_MODEL: z.string(),
  AI_API_KEY: z.string().optional(),
  WEATHER_BASE_URL: baseUrl,
  WEATHER_API_KEY: z.string().optional(),
  // Just short of the app's own, so that it is told of the timeout.
  DEADLINE_MS: count(REQUEST_TIMEOUT_MS - 500),

  LIMIT_SECRET: z.string().min(32, 'must have at least 32 characters'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.trim().split(/\s*,\s*/))
    .pipe(z.array(addressRange))
    .default([]),
  AI_CALLS_PER_INSTALL: count(40),
  AI_CALLS_PER_ADDRESS: count(200),
  AI_DAILY_BUDGET: count(5_000),
  AI_MAX_IN_FLIGHT: count(16),
  WEATHER_CALLS_PER_INSTALL: count(30),
  WEATHER_CALLS_PER_ADDRESS: count(1_000),
  WEATHER_MAX_IN_FLIGHT: count(64),
});

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

export const settingsSchema = apiSettingsSchema.extend(databaseSettingsSchema.shape);

export type Settings = z.infer<typeof apiSettingsSchema>;

/** The variables that have a value: an env file's `NAME=` leaves a setting unset. */
export function setVariables(env: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
}

/** Names every missing or wrong setting, never its value, and ends the process. */
export function readSettingsOrExit<T>(schema: z.ZodType<T>, env: NodeJS.ProcessEnv): T {
  const variables = setVariables(env);
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  for (const { path, message } of result.error.issues) {
    const name = String(path[0]);
    console.error(name in variables ? `${name}: ${message}` : `${name} is not set`);
  }
  process.exit(1);
}
