import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import {
  labelReplySchema,
  MAX_IMAGE_BASE64_LENGTH,
  MAX_NOTES_BYTES,
  MAX_STATS_BYTES,
  photoRequestSchema,
  summaryRequestSchema,
  textReplySchema,
  type ApiErrorCode,
} from '@skin-diary/contract';

import type { Settings } from '../config/env.config';
import { capInFlight } from '../middleware/capInFlight';
import { deadline, type DeadlineEnv } from '../middleware/deadline';
import { limitCaller } from '../middleware/limitCaller';
import { discardRefusedUpload, limitUpload } from '../middleware/upload';
import type { AiService } from '../services/ai.service';
import type { DailyAllowance } from '../services/limit.service';
import { CALL_ERRORS, errorResponses, INSTALL_TOKEN, json } from './openapi';

// JSON can spell one byte of text with six, and some encoders escape base64's slashes.
const SUMMARY_BODY_BYTES = 6 * (MAX_STATS_BYTES + MAX_NOTES_BYTES) + 1_000;
const PHOTO_BODY_BYTES = MAX_IMAGE_BASE64_LENGTH + 100_000;

const AI_ERRORS: ApiErrorCode[] = [
  ...CALL_ERRORS,
  'too_large',
  'budget_spent',
  'reply_withheld',
  'reply_incomplete',
];

export function aiRoutes(ai: AiService, allowance: DailyAllowance, settings: Settings) {
  const inFlight = capInFlight({ max: settings.AI_MAX_IN_FLIGHT });
  const withinLimits = limitCaller({
    allowance,
    name: 'ai',
    perInstall: settings.AI_CALLS_PER_INSTALL,
    perAddress: settings.AI_CALLS_PER_ADDRESS,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  const guarded = (maxBytes: number) => ({
    method: 'post' as const,
    security: [{ [INSTALL_TOKEN]: [] }],
    middleware: [
      deadline({ ms: settings.DEADLINE_MS }),
      discardRefusedUpload({ maxBytes }),
      // Ahead of the limits, so that being told to wait costs none of the day's calls.
      inFlight,
      withinLimits,
      limitUpload({ maxBytes }),
    ],
  });
  const photoRequest = { body: { ...json(photoRequestSchema, 'One photo'), required: true } };

  const summary = createRoute({
    ...guarded(SUMMARY_BODY_BYTES),
    path: '/summary',
    summary: 'Summarise a period of the diary',
    request: { body: { ...json(summaryRequestSchema, 'The period, as text'), required: true } },
    responses: { 200: json(textReplySchema, 'The summary'), ...errorResponses(AI_ERRORS) },
  });

  const label = createRoute({
    ...guarded(PHOTO_BODY_BYTES),
    path: '/label',
    summary: "Read a product's name and brand from its label",
    request: photoRequest,
    responses: {
      200: json(labelReplySchema, 'What the label says'),
      ...errorResponses([...AI_ERRORS, 'consent_required', 'label_unreadable']),
    },
  });

  const photoAnalysis = createRoute({
    ...guarded(PHOTO_BODY_BYTES),
    path: '/photo-analysis',
    summary: 'Describe what a photo shows, and how well it was taken',
    request: photoRequest,
    responses: {
      200: json(textReplySchema, 'The description'),
      ...errorResponses([...AI_ERRORS, 'consent_required']),
    },
  });

  return new OpenAPIHono<DeadlineEnv>()
    .openapi(summary, async (c) =>
      c.json(await ai.summarise(c.req.valid('json'), c.get('signal')), 200),
    )
    .openapi(label, async (c) =>
      c.json(await ai.readLabel(c.req.valid('json').image, c.get('signal')), 200),
    )
    .openapi(photoAnalysis, async (c) =>
      c.json(await ai.describePhoto(c.req.valid('json').image, c.get('signal')), 200),
    );
}
