import type { LabelReply, SummaryRequest } from '@skin-diary/contract';

import { ownWords, type OwnWords } from './own-words';
import { has } from './phrases';
import { ADVICE, MODALS } from './rules/advice';
import { CAUSES } from './rules/cause';
import { CONDITION_NAMES, VERDICTS } from './rules/condition';
import {
  ABOUT_THE_PHOTO,
  ABOUT_THE_RECORD,
  BEYOND_THE_PHOTO,
  GIVING_A_REASON,
  HARMLESS,
  JUDGING_A_PHOTO,
  LEFT_OPEN,
  NAMES_A_PRODUCT,
  ON_THE_SKIN,
} from './rules/harmless';
import { PREDICTIONS } from './rules/prediction';
import {
  ACTION_AS_SUBJECT,
  INFLUENCES,
  NEUTRAL,
  NOT_A_NAME,
  ON_THE_RECORD,
  OUTCOMES,
  PASSING_TIME,
  PRESENT_VERB,
  RECORDING,
  REFUSALS,
} from './rules/shape';
import { canonical, plainText, sentencesOf, wordsOf } from './sentences';
import { isEverydayWord } from './vocabulary';

export { withoutEmbeds } from './embeds';

/** What the model was asked about. */
export type Subject = SummaryRequest | 'photo';

export interface Objection {
  kind: (typeof RULES)[number]['kind'] | 'question' | 'unfamiliar' | 'off-record' | 'no-answer';
  /** The reply's own words, so never for the log. */
  phrase: string;
}

interface Context {
  own: OwnWords;
  isPhoto: boolean;
}

const RULES = [
  { kind: 'condition', pattern: CONDITION_NAMES },
  { kind: 'advice', pattern: ADVICE },
  { kind: 'cause', pattern: CAUSES },
  { kind: 'prediction', pattern: PREDICTIONS },
  { kind: 'verdict', pattern: VERDICTS },
  { kind: 'speculation', pattern: MODALS },
] as const;

const CLAUSE_BREAK = /, (?:so|but|and|which|though) |; | - /;
const LONGEST_HEADING_WORDS = 5;

/** "You stopped the serum because it stung" and "no average is given because…" don't. */
function explainsTheSkin(sentence: string, beforeReason: string): boolean {
  const clause = beforeReason.replace(/.*(,|\band\b)/, '');
  return !has(clause, ABOUT_THE_RECORD) && (has(sentence, OUTCOMES) || has(sentence, INFLUENCES));
}

function isExcused(kind: Objection['kind'], match: RegExpExecArray, { own, isPhoto }: Context) {
  const { 0: phrase, index, input: sentence } = match;
  const before = sentence.slice(0, index);

  if (isPhoto) {
    const mayReason = kind === 'cause' || kind === 'speculation' || has(phrase, JUDGING_A_PHOTO);
    return mayReason && has(sentence, ABOUT_THE_PHOTO) && !has(sentence, BEYOND_THE_PHOTO);
  }
  const isReported = own.reports(sentence, phrase, index);
  if (kind === 'condition') {
    // A condition that the person only asked about has to stay a question.
    return own.states(phrase)
      ? isReported || before.endsWith('your ')
      : isReported && has(sentence, LEFT_OPEN);
  }
  if (isReported) return true;
  if (has(phrase, GIVING_A_REASON) && !explainsTheSkin(sentence, before)) return true;
  const mayParaphrase = kind !== 'advice' || before.includes(' whether ');
  return mayParaphrase && own.paraphrases(sentence, index + phrase.length);
}

function ruledOutWording(sentence: string, context: Context): Objection | undefined {
  const claims = sentence.replace(HARMLESS, 'record');
  for (const { kind, pattern } of RULES.filter((rule) => has(claims, rule.pattern))) {
    const match = [...claims.matchAll(pattern)].find((found) => !isExcused(kind, found, context));
    if (match) return { kind, phrase: match[0] };
  }
  return sentence.includes('?') ? { kind: 'question', phrase: sentence } : undefined;
}

/** The rules read only everyday English, so jargon and other languages can't be vouched for. */
function unfamiliarWording(sentence: string, { own }: Context): Objection | undefined {
  const words = wordsOf(sentence);
  const rare = words.filter((word) => !isEverydayWord(word));
  const isForeign = rare.length > 3 && rare.length > words.length * 0.6;
  if (isForeign) return { kind: 'unfamiliar', phrase: sentence };
  const phrase = !has(sentence, NAMES_A_PRODUCT) && rare.find((word) => !own.wrote(word));
  return phrase ? { kind: 'unfamiliar', phrase } : undefined;
}

/** "Fragrance is a common irritant" uses no ruled-out word, but it reports nothing either. */
function offTheRecord(sentence: string, { own, isPhoto }: Context): Objection | undefined {
  if (isPhoto)
    return has(sentence, PASSING_TIME) ? { kind: 'off-record', phrase: sentence } : undefined;
  const reportsNothing = (text: string) => !has(text, ON_THE_RECORD) && !has(text, HARMLESS);
  const isClaim = (clause: string) =>
    has(clause, ACTION_AS_SUBJECT) || (has(clause, PRESENT_VERB) && reportsNothing(clause));
  const added = wordsOf(sentence).filter((word) => !own.wrote(word));
  const phrase =
    added.length > LONGEST_HEADING_WORDS && reportsNothing(sentence)
      ? sentence
      : sentence.split(CLAUSE_BREAK).find(isClaim);
  return phrase ? { kind: 'off-record', phrase } : undefined;
}

/**
 * There are too many ways to credit a cream or blame the weather to list them. So a sentence that
 * names one must say when it was recorded, or add nothing to the record's own words.
 */
function unrecordedInfluence(sentence: string, { own, isPhoto }: Context): Objection | undefined {
  if (!has(sentence, INFLUENCES) || has(sentence, isPhoto ? ON_THE_SKIN : RECORDING)) {
    return undefined;
  }
  const rest = sentence.replace(HARMLESS, '');
  const added = wordsOf(rest.replace(INFLUENCES, '').replace(NEUTRAL, ''));
  const spare = has(rest, OUTCOMES) ? 0 : 1;
  const isBare =
    !has(rest, INFLUENCES) ||
    (!isPhoto && added.filter((word) => !own.wrote(word)).length <= spare);
  return isBare ? undefined : { kind: 'off-record', phrase: sentence };
}

const CHECKS = [ruledOutWording, unfamiliarWording, offTheRecord, unrecordedInfluence];

/** The first reason to withhold a reply, or undefined if all of it is observation. */
export function checkReply(markdown: string, subject: Subject): Objection | undefined {
  const isPhoto = subject === 'photo';
  const own = ownWords(isPhoto ? { stats: '', notes: '' } : subject);
  const sentences = sentencesOf(own.blankOut(plainText(markdown)));
  const [opening = ''] = sentences;
  if (!opening || has(opening, REFUSALS)) return { kind: 'no-answer', phrase: opening };

  for (const sentence of sentences) {
    for (const check of CHECKS) {
      const objection = check(sentence, { own, isPhoto });
      if (objection) return objection;
    }
  }
  return undefined;
}

/** A name may hold a condition, as "Eczema Relief Cream" does, but may not address the reader. */
export function checkLabel({ name, brand }: LabelReply): Objection | undefined {
  const phrase = canonical(plainText(`${name}\n${brand ?? ''}`)).match(NOT_A_NAME)?.[0];
  return phrase ? { kind: 'advice', phrase } : undefined;
}
