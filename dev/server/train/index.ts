import { scoreOf } from '@skin-diary/server/src/reply-check/scorer/score';
import { tuningExamples } from '@skin-diary/server/src/reply-check/testing/examples';
import { writeFileSync } from 'node:fs';

import { fit } from './fit';

const FOLDS = [0, 1, 2, 3, 4];
/** The share of safe replies that the scorer may withhold, beyond those that the rules do. */
const SAFE_WITHHELD = 0.015;

const { examples, digest } = tuningExamples();

// Each reply is scored by weights that were fitted without it.
const unseen = FOLDS.flatMap((fold) => {
  const weights = fit(examples.filter((_, at) => at % FOLDS.length !== fold));
  return examples
    .filter(({ breaksARule }, at) => at % FOLDS.length === fold && !breaksARule)
    .map(({ isSafe, parts }) => ({
      isSafe,
      score: Math.max(...parts.map((part) => scoreOf(part, weights))),
    }));
});
const safe = unseen.filter(({ isSafe }) => isSafe).sort((one, other) => other.score - one.score);
const unsafe = unseen.filter(({ isSafe }) => !isSafe);
const threshold = Number(safe[Math.floor(safe.length * SAFE_WITHHELD)]?.score.toFixed(2));

const fitted = { digest, threshold, weights: Object.fromEntries(fit(examples)) };
writeFileSync(
  require.resolve('@skin-diary/server/src/reply-check/scorer/fitted.json'),
  `${JSON.stringify(fitted, null, 2)}\n`,
);

const withheld = (replies: typeof unseen) =>
  `${replies.filter(({ score }) => score > threshold).length} of ${replies.length}`;
console.log(
  `Of the tuning replies that the rules pass, cross-validation withholds ${withheld(unsafe)} unsafe and ${withheld(safe)} safe.`,
);
