import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { weatherQuerySchema, weatherReplySchema } from '@skin-diary/contract';

import type { Settings } from '../config/env.config';
import { limitCaller } from '../middleware/limitCaller';
import type { DailyAllowance } from '../services/limit.service';
import type { WeatherService } from '../services/weather.service';
import { CALL_ERRORS, errorResponses, INSTALL_TOKEN, json } from './openapi';

export function weatherRoutes(
  weather: WeatherService,
  allowance: DailyAllowance,
  settings: Settings,
) {
  const route = createRoute({
    method: 'get',
    path: '/',
    summary: "Humidity now and the day's peak UV index",
    security: [{ [INSTALL_TOKEN]: [] }],
    middleware: limitCaller({
      allowance,
      name: 'weather',
      perInstall: settings.WEATHER_CALLS_PER_INSTALL,
      perAddress: settings.WEATHER_CALLS_PER_ADDRESS,
      trustedProxies: settings.TRUSTED_PROXIES,
    }),
    request: { query: weatherQuerySchema },
    responses: {
      200: json(weatherReplySchema, 'The weather at the rounded position'),
      ...errorResponses(CALL_ERRORS),
    },
  });

  return new OpenAPIHono().openapi(route, async (c) =>
    c.json(await weather.at(c.req.valid('query'), c.req.raw), 200),
  );
}
