const MONTH =
  /\b(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)\b(\.(?= \d))?/gi;
const MONTH_OF_MAY =
  /\bMay\b(?! (I|be|want|wish|help|need|have|take)\b)|(?<=(\d|\dth|\b(in|of|early|late|mid))[ -])may\b(?! (be|have)\b)|\bmay(?= \d)/g;

/** The words that a reader would see, without Markdown, emoji or look-alike punctuation. */
export function plainText(markdown: string): string {
  return markdown
    .normalize('NFKC')
    .replace(/\p{Cf}|\p{Variation_Selector}|[*`~\\]|(?<![a-z])_|_(?![a-z])/giu, '')
    .replace(/\p{Extended_Pictographic}|[_|]/gu, ' ')
    .replace(/[“”„«»]/g, '"')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/(?<=[a-z]) ?(=>?|->|→) ?(?=[a-z])/gi, ' leads to ')
    .replace(/—| [–-]+ /g, ' - ')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/^ ?(?:(?:[-+•>#]+|\d+[.)]|\[[ x]\]) )+/gm, '');
}

/** In lower case, with contractions spelt out, and each month as "month", so May is no verb. */
export function canonical(text: string): string {
  return text
    .replace(MONTH_OF_MAY, 'month')
    .replace(MONTH, 'month')
    .toLowerCase()
    .replace(/\b(e\.g|i\.e|approx|vs|dr|avg|etc)\./g, (word) => word.replaceAll('.', ''))
    .replace(/\bwon't\b/g, 'will not')
    .replace(/\bcan(?:'t|not)\b/g, 'can not')
    .replace(/n't\b/g, ' not')
    .replace(/'ll\b/g, ' will')
    .replace(/'re\b/g, ' are')
    .replace(/'ve\b/g, ' have')
    .replace(/'m\b/g, ' am')
    .replace(/'d(?= (\w+(?<!e)ed|been|had|slept|run|\w+en)\b)/g, ' had')
    .replace(/'d\b/g, ' would')
    .replace(/\b(it|that|there|here|what)'s\b/g, '$1 is');
}

export function sentencesOf(text: string): string[] {
  return canonical(text)
    .split(/\n|(?<=[.!?]["')]?) /)
    .map((sentence) => sentence.trim())
    .filter((sentence) => /\p{L}/u.test(sentence));
}

export const wordsOf = (text: string): string[] => text.match(/[\p{L}\p{M}]+/gu) ?? [];

/** Crude, but enough to match a note’s "stings" with a reply’s "stinging". */
export const stemOf = (word: string) => word.replace(/(?<=...)(ing|ed|es|s|e|y)$/, '').slice(0, 6);
