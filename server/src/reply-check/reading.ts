import type { SummaryRequest } from '@skin-diary/contract';

import { ownWords, type OwnWords } from './own-words';
import { markAsides } from './rules/asides';
import { plainText, sentencesOf } from './sentences';

/** What the model was asked about. */
export type Subject = SummaryRequest | 'photo';

export interface Context {
  own: OwnWords;
  isPhoto: boolean;
}

/** A reply's sentences, without the person's own words. Its `claims` lack its asides as well. */
export function readReply(markdown: string, subject: Subject) {
  const isPhoto = subject === 'photo';
  const own = ownWords(isPhoto ? { stats: '', notes: '' } : subject);
  const sentences = sentencesOf(own.blankOut(plainText(markdown)));
  return { sentences, claims: sentences.map(markAsides), context: { own, isPhoto } };
}
