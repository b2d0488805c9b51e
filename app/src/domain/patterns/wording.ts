import { TAG_NAMES } from '../entry';
import { counted, durationText } from '../format';
import { meanText } from '../score';
import { gapOf, type Group } from './comparison';
import { isTag, type Factor, type Lag } from './factors';
import type { FactorCheck, Finding, Patterns } from './patterns';
import { MIN_LOGGED } from './readiness';

export const PATTERNS_CAVEAT =
  'A pattern shows that two things went together in this diary. It doesn’t show why.';

export const FACTOR_NAMES: Record<Factor, string> = {
  ...TAG_NAMES,
  humidity: 'Higher humidity',
  uv: 'Higher UV',
  sleep: 'Shorter sleep',
};

export const LAG_NAMES: Record<Lag, string> = { 0: 'Same day', 1: 'Day after', 2: '2 days after' };

export const VERDICT_TITLES = { nothing: 'Nothing stands out', early: 'Too early to tell' };

type Divided = Pick<Finding, 'factor' | 'median'>;

/** Which readings count: "above 64%". */
function lineText({ factor, median }: Divided): string {
  if (factor === 'sleep') return `under ${durationText(median ?? 0)}`;
  return `above ${median}${factor === 'humidity' ? '%' : ''}`;
}

function eventText(divided: Divided): string {
  const { factor } = divided;
  if (factor === 'new_product') return 'you tagged a new product';
  if (isTag(factor)) return `you tagged ${TAG_NAMES[factor].toLowerCase()}`;
  const subject = { humidity: 'humidity was', uv: 'the UV index was', sleep: 'you slept' }[factor];
  return `${subject} ${lineText(divided)}`;
}

/** "3.4 (18 days)". */
export function groupText({ mean, logged }: Group): string {
  return `${meanText(mean)} (${counted(logged, 'day')})`;
}

/** "The day after you tagged stress". */
function occasionText(finding: Finding): string {
  return `${['On days when', 'The day after', 'Two days after'][finding.lag]} ${eventText(finding)}`;
}

export function findingText(finding: Finding): string {
  const { exposed, others } = finding;
  return `${occasionText(finding)}, your score averaged ${groupText(exposed)}; otherwise ${groupText(others)}.`;
}

/** "Higher scores the day after". */
export function gapText(finding: Finding): string {
  const when = ['the same day', 'the day after', 'two days after'][finding.lag];
  return `${gapOf(finding) > 0 ? 'Higher' : 'Lower'} scores ${when}`;
}

/** What a factor's comparison rests on, or what it still lacks. */
export function checkText(check: FactorCheck): string {
  const { factor, days, shortfall } = check;
  if (shortfall?.of === 'readings') {
    return `Recorded on ${shortfall.has} of the ${shortfall.needs} days needed`;
  }
  const basis = `${counted(days, 'day')} ${isTag(factor) ? 'tagged' : lineText(check)}`;
  if (!shortfall) return basis;

  const { of, has, needs } = shortfall;
  if (of === 'spells') return `${basis}, in ${has} of the ${needs} separate spells needed`;
  if (!isTag(factor)) return 'The readings are too alike to compare so far';
  return `${of === 'days with' ? 'Tagged' : 'Left untagged'} on ${has} of the ${needs} days needed`;
}

/** Why there is no finding. */
export function verdictText({ verdict, logged }: Patterns): string {
  if (verdict === 'nothing') {
    return `Across ${logged} logged days, no difference in your scores is clear enough to rule out chance.`;
  }
  if (logged < MIN_LOGGED) {
    const wait = counted(MIN_LOGGED - logged, logged === 0 ? 'logged day' : 'more logged day');
    return `After ${wait}, Skin Diary starts looking for what goes with your scores.`;
  }
  return 'There are enough scores, but too few tags or weather and sleep readings to compare them with.';
}
