import type { OwnWords } from '../own-words';
import type { Context } from '../reading';
import { HARMLESS } from '../rules/harmless';
import { stemOf } from '../sentences';
import { GRAMMAR, WORD_KINDS } from './word-kinds';

interface Token {
  /** A word of grammar as it is, or else its kind: "BODY", "CHANGEed", "OWN", "STRAYing". */
  shape: string;
  stem?: string;
}

const TOKEN = /\d[\w.]*\b|[\p{L}\p{M}]+|[,;:]/gu;
const CLAUSE_BREAK =
  /[;:] | - |, (?:and|but) |, (?=(?:so|which|(?:al)?though|yet|while|with|an?) )/;
const FEWEST_CLAUSE_TOKENS = 3;
const STEPS = [1, 2, 3, 4];

function tokenOf(word: string, own: OwnWords): Token {
  if (GRAMMAR.has(word)) return { shape: word };
  const kind = /^\d/.test(word) ? 'number' : WORD_KINDS.get(word);
  if (kind === 'number') return { shape: 'NUMBER', stem: '0' };

  const stem = stemOf(word);
  const ending = word.match(/(?<=...)(ed|ing|ly|(?<!s)s)$/)?.[0] ?? '';
  if (!kind) return { shape: own.wrote(word) ? 'OWN' : `STRAY${ending}`, stem };
  const showsTense = kind === 'recording' || kind === 'change' || ending === 'ed';
  return { shape: kind.toUpperCase() + (showsTense ? ending : ''), stem };
}

function featuresOf(tokens: Token[], isPhoto: boolean): string[] {
  const shapes = tokens.map(({ shape }) => shape);
  const stems = tokens.flatMap(({ stem }) => stem ?? []);
  const strays = shapes.filter((shape) => shape.startsWith('STRAY')).length;
  const traits = [
    'ANY',
    ...shapes,
    ...STEPS.filter((step) => strays >= step).map((step) => `${step} stray`),
    ...STEPS.filter((step) => strays / stems.length >= step / 5).map((step) => `${step}/5 stray`),
  ];
  const pairs = [...shapes, '$'].map((shape, at) => `${shapes[at - 1] ?? '^'} ${shape}`);

  return [
    ...new Set([
      ...traits,
      ...traits.map((trait) => `${isPhoto ? 'photo' : 'summary'}: ${trait}`),
      ...stems.map((stem) => `stem: ${stem}`),
      ...pairs,
    ]),
  ];
}

/**
 * The features of a whole sentence, and then of each clause alone, so that a long report can't
 * outweigh a remark that is tacked on to it.
 */
export function partsOf(claim: string, { own, isPhoto }: Context): string[][] {
  const tokensIn = (text: string) => (text.match(TOKEN) ?? []).map((word) => tokenOf(word, own));
  const sentence = claim.replace(HARMLESS, 'aside');
  const clauses = CLAUSE_BREAK.test(sentence) ? sentence.split(CLAUSE_BREAK).map(tokensIn) : [];
  return [
    tokensIn(sentence),
    ...clauses.filter(({ length }) => length >= FEWEST_CLAUSE_TOKENS),
  ].map((tokens) => featuresOf(tokens, isPhoto));
}
