import { z } from 'zod';

const degrees = (limit: number) =>
  z
    .string()
    .regex(/^-?\d+(\.\d+)?$/, 'Send decimal degrees.')
    .transform(Number)
    .pipe(z.number().min(-limit).max(limit));

export const weatherQuerySchema = z.object({ lat: degrees(90), lon: degrees(180) });

export const weatherReplySchema = z.object({
  /** Relative humidity now. */
  humidityPct: z.int().min(0).max(100).nullable(),
  /** The peak of the day at that place. */
  uvIndex: z.number().min(0).nullable(),
});

export type WeatherQuery = z.infer<typeof weatherQuerySchema>;
export type WeatherReply = z.infer<typeof weatherReplySchema>;

/** To a tenth of a degree, about 11 km: all of a position that may leave the phone. */
export function roundDegrees(value: number): number {
  return Math.round(value * 10) / 10 || 0;
}
