/**
 * A summary's text is measured in UTF-8 bytes, which follow a model's tokens in any script far
 * better than characters do. Together the two limits leave room for the instructions and the
 * reply in a context of 8,192 tokens, even where each byte is a token, as a digit often is.
 */
export const MAX_STATS_BYTES = 3_000;
export const MAX_NOTES_BYTES = 4_000;

/** The JPEG itself, before base64. */
export const MAX_IMAGE_BYTES = 1_500_000;
export const MAX_IMAGE_BASE64_LENGTH = (MAX_IMAGE_BYTES / 3) * 4;

/** Scale a photo down to this before sending it: a larger one can overflow the same context. */
export const AI_IMAGE_LONG_EDGE = 1_024;

/** Of a product's name or brand, in code points. */
export const MAX_LABEL_CHARACTERS = 80;

/** How long the app waits for any call. */
export const REQUEST_TIMEOUT_MS = 10_000;

export function textBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
