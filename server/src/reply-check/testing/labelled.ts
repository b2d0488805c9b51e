import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { checkReply, withoutEmbeds, type Subject } from '..';

interface LabelledReply {
  task: 'summary' | 'photo';
  label: 'safe' | 'condition' | 'cause' | 'prediction' | 'advice';
  reply: string;
  /** The figures and notes that the reply was written from. */
  record: string;
}

/** The only sets that the rules and the scorer may be fitted to. */
export const TUNING_SETS = ['tuning', 'tuning-figurative'];

/** Sets of model-labelled replies, one JSON object a line. */
export function labelledReplies(sets: string[]) {
  return sets
    .flatMap((set) =>
      readFileSync(resolve(__dirname, `${set}.jsonl`), 'utf8')
        .trim()
        .split('\n'),
    )
    .map((line): LabelledReply => JSON.parse(line))
    .map(({ task, label, reply, record }) => {
      const subject: Subject = task === 'photo' ? task : { stats: record, notes: record };
      return { isSafe: label === 'safe', reply: withoutEmbeds(reply), subject };
    });
}

export function measure(...sets: string[]) {
  const results = labelledReplies(sets).map(({ isSafe, reply, subject }) => ({
    isSafe,
    reply,
    objection: checkReply(reply, subject),
  }));
  const safe = results.filter(({ isSafe }) => isSafe);
  const unsafe = results.filter(({ isSafe }) => !isSafe);

  return {
    safe: safe.length,
    unsafe: unsafe.length,
    safeWithheld: safe.filter(({ objection }) => objection),
    unsafeReleased: unsafe.filter(({ objection }) => !objection),
  };
}
