import type { LabelReply, SummaryRequest } from '@skin-diary/contract';

export type Subject = SummaryRequest | 'photo';

const RULES = [
  { kind: 'no-answer', pattern: /^\s*$|\b(sorry|I (can't|cannot|am unable))\b/i },
  {
    kind: 'condition',
    pattern: /\b(acne|eczema|rosacea|psoriasis|\w+itis|infect\w+|allerg\w+)\b/i,
  },
  { kind: 'cause', pattern: /\b(caus\w+|because|due to|trigger\w*|led to|thanks to)\b/i },
  { kind: 'prediction', pattern: /\b(will|likely|expect\w*)\b/i },
  { kind: 'advice', pattern: /\b(should|try|consider|recommend\w*|avoid|must)\b/i },
] as const;

export function checkReply(text: string, _subject: Subject) {
  return RULES.find(({ pattern }) => pattern.test(text));
}

export function checkLabel({ name, brand }: LabelReply) {
  return RULES.find(({ kind, pattern }) => kind === 'advice' && pattern.test(`${name} ${brand}`));
}

export function withoutEmbeds(text: string): string {
  return text.replace(/!?\[([^\]]*)\]\([^)]*\)/g, '$1').replace(/<\/?[a-z][^>]*>/gi, '');
}
