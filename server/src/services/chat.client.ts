import { z } from 'zod';

import { ApiError } from '../api-error';
import type { Settings } from '../config/env.config';
import type { Prompt } from './prompts';
import { fetchJson, type ReadFailure } from './upstream';

export interface ChatInput {
  text: string;
  /** In base64. */
  jpeg?: string;
}

export type Chat = <T>(prompt: Prompt<T>, input: ChatInput, signal: AbortSignal) => Promise<T>;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** No prompt's token limit allows more, so this bounds the work on a runaway reply. */
const MAX_ANSWER_LENGTH = 4_000;

/** Faults that an operator can mend, which the servers tell apart only by their wording. */
const SETUP_FAULTS = [
  { reason: 'context too small', wording: /context (size|length)/i },
  { reason: 'no image input', wording: /image input|not a multimodal model|at most 0 image/i },
];

function userContent({ text, jpeg }: ChatInput) {
  if (!jpeg) return text;
  // Ollama makes each part a message, and drops all but the last when its context is short.
  return [
    { type: 'text', text },
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpeg}` } },
  ];
}

const readFailure: ReadFailure = (status, body) => {
  const fault = SETUP_FAULTS.find(({ wording }) => wording.test(body));
  const reason = fault?.reason ?? `HTTP ${status}`;
  // The model is still loading, or its queue is full.
  if (status === 503) return new ApiError('busy', { reason, retryAfterSeconds: 5 });
  return new ApiError('upstream_failed', { reason });
};

function readAnswer<T>(content: string, schema: z.ZodType<T>): T {
  // Some templates put the opening <think> in the prompt, so the closing tag can come alone.
  const text = content
    .replace(/^[\s\S]*<\/think>/, '')
    .replace(/<think>[\s\S]*|```\w*/g, '')
    .trim();
  if (text.length > MAX_ANSWER_LENGTH) throw new ApiError('reply_incomplete', { reason: 'long' });
  const start = text.indexOf('{');
  try {
    // A refusal comes as prose, and so does the answer of a server that ignores response_format.
    return schema.parse(
      start < 0 ? { text } : JSON.parse(text.slice(start, text.lastIndexOf('}') + 1)),
    );
  } catch {
    throw new ApiError('reply_incomplete', { reason: 'malformed' });
  }
}

/** The chat-completions protocol, as llama.cpp, Ollama and vLLM serve it. */
export function createChat({ AI_BASE_URL, AI_MODEL, AI_API_KEY }: Settings): Chat {
  const headers = {
    'content-type': 'application/json',
    ...(AI_API_KEY && { authorization: `Bearer ${AI_API_KEY}` }),
  };

  return async (prompt, input, signal) => {
    const body = JSON.stringify({
      model: AI_MODEL,
      messages: [
        { role: 'system', content: prompt.instructions },
        { role: 'user', content: userContent(input) },
      ],
      max_tokens: prompt.maxTokens,
      temperature: 0.2,
      // A model that can reason does so by default, and spends the reply's tokens on it.
      reasoning_effort: 'none',
      stream: false,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'answer', strict: true, schema: z.toJSONSchema(prompt.answer) },
      },
    });
    const { choices } = await fetchJson(
      `${AI_BASE_URL}/chat/completions`,
      { method: 'POST', headers, body, signal },
      completionSchema,
      readFailure,
    );
    const [{ finish_reason: finish, message }] = choices;
    if (finish && finish !== 'stop') throw new ApiError('reply_incomplete', { reason: 'cut off' });
    return readAnswer(message.content ?? '', prompt.answer);
  };
}
