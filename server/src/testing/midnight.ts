import { setTimeout as sleep } from 'node:timers/promises';

const DAY_MS = 24 * 60 * 60 * 1000;
const LONGEST_TEST_MS = 60_000;

// Allowances and cached weather end at midnight UTC, and a server in a process of its own follows
// the real clock. So a test that could run across midnight starts after it.
beforeEach(async () => {
  const untilMidnight = DAY_MS - (Date.now() % DAY_MS);
  if (untilMidnight < LONGEST_TEST_MS) await sleep(untilMidnight + 1_000);
});
