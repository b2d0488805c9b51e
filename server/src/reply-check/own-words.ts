import type { SummaryRequest } from '@skin-diary/contract';

import { anyOf, CLINICIAN, has, phrases } from './phrases';
import { CONDITION_NAMES } from './rules/condition';
import { canonical, plainText, sentencesOf, stemOf, wordsOf } from './sentences';
import { isEverydayWord } from './vocabulary';

const BELIEVED = anyOf`
  thought, thinks?, felt, feels?, (?:wonder|link|suspect|guess|ask|question)(?:ed|s)?, (?:believ|associat|blam|attribut|speculat)e[sd]?
  hoped, planned, worried, feared, put (?:\w+ ){1,3}down, were (?:not sure|unsure|worried)
`;
const YOU = String.raw`(?:you|they|she|he|patient|user|person|diarist|writer|and)(?: also| later| had| have| once)?`;

/** What marks the words after it as the person's. */
const ATTRIBUTION = phrases`
  ${YOU} ${BELIEVED}
  ${YOU} (?:wr[io]tes?|written|note[sd]?|mention(?:ed|s)?|said|says?|describe[sd]?|report(?:ed|s)?|call(?:ed)?|added)
  ${YOU} (?:recorded|logged|refer(?:red)?|commented|remarked|observed|stated|jotted|listed|named|used the (?:word|term))
  (?:notes?|entry|entries|diary) (?:\w+ ){0,5}?(?:says?|said|reads?|mention|describ|refer|record|call|stat|report|ask|wonder)\w*
  according to your, in your (?:own )?(?:words|notes?), your own words?, notes?(?: [\w ]{1,20})?(?=:)
  mentions? of, (?:your|the) ${CLINICIAN} (?:had )?(?:said|told|called|diagnosed|prescribed|confirmed|advised|suggested|recommended)
`;
const ATTRIBUTED_AFTERWARDS = phrases`
  (?:is|are|was|were) (?:also )?mentioned, you (?:wrote|noted|said)(?=\W*$), as you put it
  (?:in|according to) (?:\w+ ){1,3}notes?, your (?:own )?words?
`;
const PARAPHRASE = phrases`
  ${YOU} ${BELIEVED}, wondering, thinking, (?:wrote|noted|remarked|commented|stated|said|says?|mention\w*|reported) that
`;

/** Where a report of the person's words ends, and the model's own may begin. */
const END_OF_REPORT =
  /;| - |, (?:which|so|a|an|\w+ly|\w+ing)\b|\b(?:and|but|which|though) (?:(?:it|this|that|they|you|i) )?(?:is|are|does|do|has|have|\w+ly|were right)\b|, (?:and|but) (?:the|your|this|that)\b|(?:, you|\band(?: you)?) (?:have|are|should|could|might|may|will|need|must)\b/;

const QUOTATION = /"([^"\n]+)"|(?<!\w)'((?:[^'\n]|'(?=\w))+)'(?!\w)/g;
const CAPITALISED_NAME = /\b(?!You)\p{Lu}[\p{L}\d'+-]*(?: \p{Lu}[\p{L}\d'+-]*)*/gu;
const DATE_LEAD = /\d[^:]*[:,-] *$/;
const DATED_LINE = /^(.{0,15}\d.{0,12}?(?::| -) )(.+)$/gm;
const DOUBT =
  /\?|\b(maybe|wonder\w*|might|could|not|no|if|whether|say|tell|ignore|think|worr\w+)\b/;

const FILLER = phrases`\w{1,3}, that, this, your, were, been, have, with, might, could, whether, month, skin`;

const stemsIn = (text: string) => new Set([...new Set(wordsOf(text))].map(stemOf));
const isBrand = (word: string) =>
  !wordsOf(word).every(isEverydayWord) && !has(word, CONDITION_NAMES);
const isName = (words: string) => words.includes(' ') || isBrand(canonical(words));
const spelling = (text: string) => ` ${wordsOf(canonical(text)).join(' ')} `;

/** The text since the last mark of attribution, if the report that it opened is still running. */
function openReport(before: string, marks: RegExp): string | undefined {
  const mark = [...before.matchAll(marks)].at(-1);
  const report = mark && before.slice(mark.index);
  return report && !END_OF_REPORT.test(report) ? report : undefined;
}

/** Tells a reply that repeats the person's record from one that speaks for itself. */
export function ownWords({ stats, notes }: SummaryRequest) {
  const products = plainText(stats);
  const record = `${products}\n${plainText(notes)}`;
  const written = spelling(record);
  const stems = stemsIn(written);
  const wrote = (word: string) => stems.has(stemOf(word));
  const wroteAll = (phrase: string) => wordsOf(phrase).every(wrote);

  return {
    wrote,

    /** Blanks product names, and quotations that are exact and are given as the person's. */
    blankOut(text: string): string {
      return text
        .replace(QUOTATION, (quotation, double: string, single: string, at: number) => {
          const before = canonical(text.slice(Math.max(0, at - 300), at));
          const line = before.slice(before.lastIndexOf('\n') + 1).replace(QUOTATION, '');
          const lead = line.split(/[.!?] /).at(-1) ?? '';
          const [after = ''] = text.slice(at + quotation.length).split(/[.\n]/, 1);
          const attributed =
            has(lead.trim() ? lead : before, ATTRIBUTION) ||
            /\bnotes?\b/.test(lead) ||
            DATE_LEAD.test(lead) ||
            has(canonical(after), ATTRIBUTED_AFTERWARDS);
          const parts = (double ?? single).split('...');
          const exact = parts.every((part) => written.includes(spelling(part).replace('  ', ' ')));
          return attributed && exact ? `"note"${/[.!?].$/.test(quotation) ? '.' : ''}` : quotation;
        })
        .replace(DATED_LINE, (line, date: string, words: string) =>
          written.includes(spelling(words)) ? `${date}note` : line,
        )
        .replace(CAPITALISED_NAME, (name) =>
          products.includes(name) && isName(name) ? 'Product' : name,
        );
    },

    /** Whether the sentence gives this phrase as the person's, and they did write it. */
    reports(sentence: string, phrase: string, at: number): boolean {
      const end = at + phrase.length;
      const [rest = ''] = sentence.slice(end).split(/[,;]/, 1);
      const attributed =
        openReport(sentence.slice(0, end), ATTRIBUTION) ??
        (at < 20 &&
          !/\b(have|is)\b/.test(sentence.slice(0, at)) &&
          has(rest, ATTRIBUTED_AFTERWARDS));
      return Boolean(attributed) && wroteAll(phrase);
    },

    /** Whether this place is within "you thought that …", about things that one note names. */
    paraphrases(sentence: string, at: number): boolean {
      const report = openReport(sentence.slice(0, at), PARAPHRASE);
      if (!report) return false;
      const clause = report.replace(PARAPHRASE, '') + sentence.slice(at).split(/[,;]| - /, 1)[0];
      const named = wordsOf(clause.replace(FILLER, '')).map(stemOf);
      const enough = Math.max(1, named.length * 0.4);
      const lines = record.toLowerCase().split('\n').map(stemsIn);
      return lines.some((line) => named.filter((stem) => line.has(stem)).length >= enough);
    },

    /** Whether the person uses the word as a plain fact, as in "my eczema is back". */
    states(word: string): boolean {
      return sentencesOf(record).some((line) => line.includes(word) && !DOUBT.test(line));
    },
  };
}

export type OwnWords = ReturnType<typeof ownWords>;
