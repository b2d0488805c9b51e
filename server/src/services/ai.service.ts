import {
  labelReplySchema,
  type LabelReply,
  type SummaryRequest,
  type TextReply,
} from '@skin-diary/contract';

import { ApiError } from '../api-error';
import { checkLabel, checkReply, withoutEmbeds, type Subject } from '../reply-check';
import type { Chat } from './chat.client';
import { diaryAsData, LABEL_PROMPT, PHOTO_PROMPT, SUMMARY_PROMPT } from './prompts';

/** The only way that a model's prose leaves the server. */
function release(reply: string, subject: Subject): TextReply {
  const text = withoutEmbeds(reply);
  const reason = checkReply(text, subject)?.kind;
  if (!reason) return { text };
  throw new ApiError(reason === 'no-answer' ? 'reply_incomplete' : 'reply_withheld', { reason });
}

/** One line of print, or null where the model only says that it couldn't read any. */
function printed(field: string | null): string | null {
  const line = (field ?? '').replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return /^(unknown|unreadable|none|null|n\/a|not (visible|legible)|[-?]*)$/i.test(line)
    ? null
    : line;
}

export function createAiService(chat: Chat) {
  return {
    async summarise(diary: SummaryRequest, signal: AbortSignal): Promise<TextReply> {
      const { text } = await chat(SUMMARY_PROMPT, { text: diaryAsData(diary) }, signal);
      return release(text, diary);
    },

    async describePhoto(jpeg: string, signal: AbortSignal): Promise<TextReply> {
      const { text } = await chat(PHOTO_PROMPT, { text: 'Describe this photo.', jpeg }, signal);
      return release(text, 'photo');
    },

    async readLabel(jpeg: string, signal: AbortSignal): Promise<LabelReply> {
      const { name, brand } = await chat(LABEL_PROMPT, { text: 'Read this label.', jpeg }, signal);
      const label = labelReplySchema.safeParse({ name: printed(name), brand: printed(brand) }).data;
      if (!label) throw new ApiError('label_unreadable');
      const reason = checkLabel(label)?.kind;
      if (reason) throw new ApiError('reply_withheld', { reason });
      return label;
    },
  };
}

export type AiService = ReturnType<typeof createAiService>;
