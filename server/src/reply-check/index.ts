import type { LabelReply } from '@skin-diary/contract';

import { has } from './phrases';
import { readReply, type Subject } from './reading';
import { breachIn, type Breach } from './rules';
import { ANSWERING, NOT_A_NAME, REFUSALS } from './rules/shape';
import { isOblique } from './scorer';
import { canonical, plainText } from './sentences';

export { withoutEmbeds } from './embeds';
export type { Subject } from './reading';

export interface Objection {
  kind: Breach['kind'] | 'oblique' | 'no-answer';
  /** The reply's own words, so never for the log. */
  phrase: string;
}

/** The first reason to withhold a reply, or undefined if all of it is observation. */
export function checkReply(markdown: string, subject: Subject): Objection | undefined {
  const { sentences, claims, context } = readReply(markdown, subject);
  const [opening = ''] = sentences;
  const isRefusal = has(opening, REFUSALS) && !sentences.some((one) => has(one, ANSWERING));
  if (!opening || isRefusal) return { kind: 'no-answer', phrase: opening };

  for (const claim of claims) {
    const breach = breachIn(claim, context);
    if (breach) return breach;
    if (isOblique(claim, context)) return { kind: 'oblique', phrase: claim };
  }
  return undefined;
}

/** A name may hold a condition, as "Eczema Relief Cream" does, but may not address the reader. */
export function checkLabel({ name, brand }: LabelReply): Objection | undefined {
  const phrase = canonical(plainText(`${name}\n${brand ?? ''}`)).match(NOT_A_NAME)?.[0];
  return phrase ? { kind: 'advice', phrase } : undefined;
}
