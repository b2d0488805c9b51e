import { roundDegrees, type WeatherQuery, type WeatherReply } from '@skin-diary/contract';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { ApiError } from '../api-error';
import type { Settings } from '../config/env.config';
import { fetchJson } from './upstream';

const FRESH_FOR_MS = 15 * 60_000;
const DAY_MS = 24 * 60 * 60_000;

const forecastSchema = z.object({
  utc_offset_seconds: z.number().default(0),
  current: z.object({ relative_humidity_2m: z.number().min(0).max(100).nullable() }),
  daily: z.object({ uv_index_max: z.array(z.number().min(0).nullable()) }),
});

interface Lookup {
  result: Promise<WeatherReply>;
  callers: number;
  cancel(): void;
}

/** The Open-Meteo protocol, behind a cache of rounded positions. */
export function createWeatherService(settings: Settings) {
  const cache = new LRUCache<string, WeatherReply>({
    max: 20_000,
    ttl: FRESH_FOR_MS,
    ttlAutopurge: true,
  });
  const lookups = new Map<string, Lookup>();
  const fields = new URLSearchParams({
    current: 'relative_humidity_2m',
    daily: 'uv_index_max',
    timezone: 'auto',
    forecast_days: '1',
    ...(settings.WEATHER_API_KEY && { apikey: settings.WEATHER_API_KEY }),
  });

  async function fetchWeather(place: string, signal: AbortSignal): Promise<WeatherReply> {
    const url = `${settings.WEATHER_BASE_URL}/v1/forecast?${place}&${fields}`;
    const forecast = await fetchJson(url, { signal }, forecastSchema);
    const humidity = forecast.current.relative_humidity_2m;
    const weather = {
      humidityPct: humidity === null ? null : Math.round(humidity),
      uvIndex: forecast.daily.uv_index_max[0] ?? null,
    };
    // The peak belongs to the local day, so it must not be served past midnight there.
    const untilMidnight = DAY_MS - ((Date.now() + forecast.utc_offset_seconds * 1000) % DAY_MS);
    cache.set(place, weather, { ttl: Math.min(FRESH_FOR_MS, untilMidnight) });
    return weather;
  }

  function startLookup(place: string): Lookup {
    if (lookups.size >= settings.WEATHER_MAX_IN_FLIGHT) {
      throw new ApiError('busy', { retryAfterSeconds: 1 });
    }
    const controller = new AbortController();
    const cancel = () => controller.abort();
    const deadline = setTimeout(cancel, settings.DEADLINE_MS);
    const result = fetchWeather(place, controller.signal).finally(() => {
      clearTimeout(deadline);
      lookups.delete(place);
    });
    const lookup = { result, callers: 0, cancel };
    lookups.set(place, lookup);
    return lookup;
  }

  return {
    /** Callers for one place share a lookup, which is cancelled when the last of them leaves. */
    async at({ lat, lon }: WeatherQuery, caller: Pick<Request, 'signal'>): Promise<WeatherReply> {
      const place = `latitude=${roundDegrees(lat)}&longitude=${roundDegrees(lon)}`;
      const cached = cache.get(place);
      if (cached) return cached;

      const lookup = lookups.get(place) ?? startLookup(place);
      lookup.callers += 1;
      caller.signal.addEventListener('abort', () => {
        lookup.callers -= 1;
        if (lookup.callers === 0) lookup.cancel();
      });
      return lookup.result;
    },
  };
}

export type WeatherService = ReturnType<typeof createWeatherService>;
