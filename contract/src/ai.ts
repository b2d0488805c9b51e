import { z } from 'zod';

import {
  MAX_IMAGE_BASE64_LENGTH,
  MAX_IMAGE_BYTES,
  MAX_LABEL_CHARACTERS,
  MAX_NOTES_BYTES,
  MAX_STATS_BYTES,
  textBytes,
} from './limits';

const textUpTo = (maximum: number) =>
  z
    .string()
    .superRefine((text, context) => {
      if (textBytes(text) <= maximum) return;
      const message = `Use at most ${maximum} bytes of UTF-8.`;
      context.addIssue({ code: 'too_big', origin: 'string', maximum, message });
    })
    .describe(`At most ${maximum} bytes of UTF-8.`);

export const summaryRequestSchema = z.strictObject({
  /** The period's figures and products, one fact a line. */
  stats: textUpTo(MAX_STATS_BYTES).regex(/\S/, 'Send the figures for the period.'),
  /** Dated diary notes, one a line. Empty when none are shared. */
  notes: textUpTo(MAX_NOTES_BYTES),
});

/** The body of both `/ai/label` and `/ai/photo-analysis`. */
export const photoRequestSchema = z.strictObject({
  image: z
    .base64('Send the photo as plain base64.')
    .max(MAX_IMAGE_BASE64_LENGTH, `Send a photo of at most ${MAX_IMAGE_BYTES} bytes.`)
    .startsWith('/9j/', 'Send a JPEG.')
    .describe('A JPEG in base64, without a data: prefix.'),
  photoConsentAt: z.iso.datetime({ offset: true }).describe('When photo consent was given.'),
});

/** The reply of `/ai/summary` and `/ai/photo-analysis`, in Markdown. */
export const textReplySchema = z.object({ text: z.string().min(1) });

const labelText = z
  .string()
  .min(1)
  .refine((text) => Array.from(text).length <= MAX_LABEL_CHARACTERS);

export const labelReplySchema = z.object({ name: labelText, brand: labelText.nullable() });

export type SummaryRequest = z.infer<typeof summaryRequestSchema>;
export type PhotoRequest = z.infer<typeof photoRequestSchema>;
export type TextReply = z.infer<typeof textReplySchema>;
export type LabelReply = z.infer<typeof labelReplySchema>;
