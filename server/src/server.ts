import { OpenAPIHono } from '@hono/zod-openapi';
import type { Logger } from 'pino';

import { ApiError, errorResponse, validationError } from './api-error';
import type { Settings } from './config/env.config';
import { logCalls } from './middleware/logCalls';
import { aiRoutes } from './routes/ai.route';
import { healthRoutes } from './routes/health.route';
import { INSTALL_TOKEN } from './routes/openapi';
import { weatherRoutes } from './routes/weather.route';
import { createAiService } from './services/ai.service';
import { createChat, type Chat } from './services/chat.client';
import type { Counters } from './services/counters.store';
import { dailyAllowances } from './services/limit.service';
import { createWeatherService } from './services/weather.service';

interface Dependencies {
  settings: Settings;
  counters: Counters;
  log: Logger;
}

export function createApi({ settings, counters, log }: Dependencies) {
  const allowance = dailyAllowances(counters, settings.LIMIT_SECRET);
  const spendBudget = allowance(settings.AI_DAILY_BUDGET, 'budget_spent');
  const chat = createChat(settings);
  // Only a call that is about to reach the model spends the budget that everyone shares.
  const chatWithinBudget: Chat = async (prompt, input, signal) => {
    if (signal.aborted) throw new ApiError('timeout');
    await spendBudget('ai budget');
    return chat(prompt, input, signal);
  };

  const api = new OpenAPIHono({
    defaultHook(result) {
      if (!result.success) throw validationError(result.error);
    },
  });
  api.onError(errorResponse);
  api.notFound((c) => errorResponse(new ApiError('not_found'), c));
  api.use(logCalls({ log }), (c, next) => {
    c.header('Cache-Control', 'no-store');
    c.header('X-Content-Type-Options', 'nosniff');
    return next();
  });

  api.route('/ai', aiRoutes(createAiService(chatWithinBudget), allowance, settings));
  api.route('/weather', weatherRoutes(createWeatherService(settings), allowance, settings));
  api.route('/health', healthRoutes(counters));

  api.openAPIRegistry.registerComponent('securitySchemes', INSTALL_TOKEN, {
    type: 'http',
    scheme: 'bearer',
    description: 'A random UUID that the app makes up when it is installed.',
  });
  api.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Skin Diary API', version: '1.0.0' },
  });
  return api;
}

export type Api = ReturnType<typeof createApi>;
