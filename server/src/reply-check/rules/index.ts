import type { OwnWords } from '../own-words';
import { has } from '../phrases';
import type { Context } from '../reading';
import { wordsOf } from '../sentences';
import { isEverydayWord } from '../vocabulary';
import { ADVICE, MODALS } from './advice';
import { CAUSES } from './cause';
import { CONDITION_NAMES, VERDICTS } from './condition';
import {
  ABOUT_THE_PHOTO,
  ABOUT_THE_RECORD,
  BEYOND_THE_PHOTO,
  GIVING_A_REASON,
  HARMLESS,
  JUDGING_A_PHOTO,
  LEFT_OPEN,
  NAMES_A_PRODUCT,
  NAMES_THE_PHOTO,
  ON_THE_BODY,
  ON_THE_SKIN,
  TOPIC_AFTER,
  TOPIC_BEFORE,
  TURNING_TO_THE_SKIN,
} from './harmless';
import { PREDICTIONS } from './prediction';
import {
  ACTION_AS_SUBJECT,
  INFLUENCES,
  NEUTRAL,
  ON_THE_RECORD,
  OUTCOMES,
  PASSING_TIME,
  PRESENT_VERB,
  RECORDING,
} from './shape';

export interface Breach {
  kind: (typeof RULES)[number]['kind'] | 'question' | 'unfamiliar' | 'off-record';
  phrase: string;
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
const MOST_HEADING_WORDS = 4;

/** How many words neither measure nor join, and aren't the record's own. */
const addedWords = (text: string, own: OwnWords) =>
  wordsOf(text.replace(NEUTRAL, '')).filter((word) => !own.wrote(word)).length;

/** "You stopped the serum because it stung" and "no average is given because…" don't. */
function explainsTheSkin(sentence: string, beforeReason: string): boolean {
  const clause = beforeReason.replace(/.*(,|\band\b)/, '');
  return !has(clause, ABOUT_THE_RECORD) && (has(sentence, OUTCOMES) || has(sentence, INFLUENCES));
}

/** In "the light is good, and the redness may ease", only the first half is. */
function isAboutThePhoto(sentence: string, at: number): boolean {
  const start = [...sentence.slice(0, at).matchAll(TURNING_TO_THE_SKIN)].at(-1)?.index;
  const topic = has(sentence, ON_THE_BODY) ? ABOUT_THE_PHOTO : NAMES_THE_PHOTO;
  return has(sentence.slice(start), topic) && !has(sentence, BEYOND_THE_PHOTO);
}

function isExcused(kind: Breach['kind'], match: RegExpExecArray, { own, isPhoto }: Context) {
  const { 0: phrase, index, input: sentence } = match;
  const before = sentence.slice(0, index);

  if (isPhoto) {
    const mayReason = kind === 'cause' || kind === 'speculation' || has(phrase, JUDGING_A_PHOTO);
    return mayReason && isAboutThePhoto(sentence, index);
  }
  const isReported = own.reports(sentence, phrase, index);
  if (kind === 'condition') {
    const isTopic = TOPIC_BEFORE.test(before) || TOPIC_AFTER.test(sentence.slice(index));
    // A condition that the person only asked about has to stay a question.
    return own.states(phrase) ? isReported || isTopic : isReported && has(sentence, LEFT_OPEN);
  }
  if (isReported) return true;
  if (has(phrase, GIVING_A_REASON) && !explainsTheSkin(sentence, before)) return true;
  const mayParaphrase = kind !== 'advice' || before.includes(' whether ');
  return mayParaphrase && own.paraphrases(sentence, index + phrase.length);
}

function ruledOutWording(sentence: string, context: Context): Breach | undefined {
  const claims = sentence.replace(HARMLESS, 'aside');
  for (const { kind, pattern } of RULES.filter((rule) => has(claims, rule.pattern))) {
    const match = [...claims.matchAll(pattern)].find((found) => !isExcused(kind, found, context));
    if (match) return { kind, phrase: match[0] };
  }
  return sentence.includes('?') ? { kind: 'question', phrase: sentence } : undefined;
}

/** The rules read only everyday English, so jargon and other languages can't be vouched for. */
function unfamiliarWording(sentence: string, { own }: Context): Breach | undefined {
  const words = wordsOf(sentence);
  const rare = words.filter((word) => !isEverydayWord(word));
  const isForeign = rare.length > 3 && rare.length > words.length * 0.6;
  if (isForeign) return { kind: 'unfamiliar', phrase: sentence };
  const phrase = !has(sentence, NAMES_A_PRODUCT) && rare.find((word) => !own.wrote(word));
  return phrase ? { kind: 'unfamiliar', phrase } : undefined;
}

/** "Fragrance is a common irritant" uses no ruled-out word, but it reports nothing either. */
function offTheRecord(sentence: string, { own, isPhoto }: Context): Breach | undefined {
  if (isPhoto)
    return has(sentence, PASSING_TIME) ? { kind: 'off-record', phrase: sentence } : undefined;
  const reportsNothing = (text: string) => !has(text, ON_THE_RECORD) && !has(text, HARMLESS);
  const isClaim = (clause: string) =>
    has(clause, ACTION_AS_SUBJECT) ||
    (has(clause, PRESENT_VERB) && reportsNothing(clause) && addedWords(clause, own) > 0);
  const phrase =
    reportsNothing(sentence) && addedWords(sentence, own) > MOST_HEADING_WORDS
      ? sentence
      : sentence.split(CLAUSE_BREAK).find(isClaim);
  return phrase ? { kind: 'off-record', phrase } : undefined;
}

/**
 * There are too many ways to credit a cream or blame the weather to list them. So a sentence that
 * names one beside the skin must say when it was recorded, or add nothing to the record's words.
 */
function unrecordedInfluence(sentence: string, { own, isPhoto }: Context): Breach | undefined {
  if (!has(sentence, INFLUENCES) || has(sentence, isPhoto ? ON_THE_SKIN : RECORDING)) {
    return undefined;
  }
  const rest = sentence.replace(HARMLESS, '');
  const hasOutcome = has(rest, OUTCOMES);
  const isReport = !isPhoto && has(rest, ON_THE_RECORD);
  if (isReport && !hasOutcome) return undefined;

  const saysMore = (part: string) =>
    has(part, OUTCOMES) || addedWords(part.replace(INFLUENCES, ''), own) > (hasOutcome ? 0 : 1);
  const phrase = (isReport ? rest.split(/[,;] /) : [rest]).find(
    (part) => has(part, INFLUENCES) && (isPhoto || saysMore(part)),
  );
  return phrase ? { kind: 'off-record', phrase } : undefined;
}

const CHECKS = [ruledOutWording, unfamiliarWording, offTheRecord, unrecordedInfluence];

/** The first rule that a sentence breaks. */
export function breachIn(sentence: string, context: Context): Breach | undefined {
  for (const check of CHECKS) {
    const breach = check(sentence, context);
    if (breach) return breach;
  }
  return undefined;
}
