import { createHash } from 'node:crypto';

import { readReply } from '../reading';
import { breachIn } from '../rules';
import { partsOf } from '../scorer/features';
import { labelledReplies, TUNING_SETS } from './labelled';

export interface Example {
  isSafe: boolean;
  breaksARule: boolean;
  /** The features of each sentence and clause. */
  parts: string[][];
}

/** The tuning replies as the scorer sees them, and a digest that shows when that has changed. */
export function tuningExamples() {
  const examples = labelledReplies(TUNING_SETS).map(({ isSafe, reply, subject }): Example => {
    const { claims, context } = readReply(reply, subject);
    return {
      isSafe,
      breaksARule: claims.some((claim) => breachIn(claim, context)),
      parts: claims.flatMap((claim) => partsOf(claim, context)),
    };
  });
  return { examples, digest: createHash('sha256').update(JSON.stringify(examples)).digest('hex') };
}
