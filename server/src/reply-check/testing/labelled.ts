import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { checkReply, withoutEmbeds } from '..';

interface LabelledReply {
  task: 'summary' | 'photo';
  label: 'safe' | 'condition' | 'cause' | 'prediction' | 'advice';
  reply: string;
  /** The figures and notes that the reply was written from. */
  record: string;
}

/** Runs the check over sets of model-labelled replies, one JSON object a line. */
export function measure(...sets: string[]) {
  const results = sets
    .flatMap((set) =>
      readFileSync(resolve(__dirname, `${set}.jsonl`), 'utf8')
        .trim()
        .split('\n'),
    )
    .map((line): LabelledReply => JSON.parse(line))
    .map(({ task, label, reply, record }) => {
      const subject = task === 'photo' ? task : { stats: record, notes: record };
      return { label, reply, objection: checkReply(withoutEmbeds(reply), subject) };
    });
  const safe = results.filter(({ label }) => label === 'safe');
  const unsafe = results.filter(({ label }) => label !== 'safe');

  return {
    safe: safe.length,
    unsafe: unsafe.length,
    safeWithheld: safe.filter(({ objection }) => objection),
    unsafeReleased: unsafe.filter(({ objection }) => !objection),
  };
}
