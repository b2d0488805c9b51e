import { z } from 'zod';
import { characterCount } from '../text';
import { LINE_BREAK } from './lines';

/** What page one has room for. */
export const QUESTION_LIMITS = { count: 5, characters: 400 };

/** One question a line. */
export function questionsOf(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

export const questionsSchema = z.string().superRefine((text, context) => {
  const { count, characters } = QUESTION_LIMITS;
  const [lines, length] = [questionsOf(text).length, characterCount(text)];
  if (length > characters)
    context.addIssue(`This has ${length} characters. The limit is ${characters}.`);
  if (lines > count)
    context.addIssue(`This has ${lines} lines. The first page has room for ${count}.`);
});
