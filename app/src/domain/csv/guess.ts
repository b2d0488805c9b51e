import { isBlank } from './cells';
import { isDate } from './dates';
import { roleNamed, ROLES, withRole, type Role, type Roles } from './roles';
import { isScoreLike } from './scores';
import { cellOf, type Column, type Table } from './table';
import { isTick } from './tags';

const SAMPLE_SIZE = 100;

/** The first values of a column. */
export function samplesOf({ rows }: Table, column: Column): string[] {
  const samples: string[] = [];
  for (const row of rows) {
    const cell = cellOf(row, column);
    if (cell !== '' && !isBlank(cell) && samples.push(cell.trim()) === SAMPLE_SIZE) break;
  }
  return samples;
}

/** Goes by each column's name, and for the date and the score also by what the column holds. */
export function guessRoles(table: Table): Roles {
  const columns = table.columns.map((column) => {
    const samples = samplesOf(table, column);
    const share = (test: (cell: string) => boolean) =>
      samples.filter(test).length / Math.max(1, samples.length);
    return { ...column, share, named: roleNamed(column.key) };
  });

  let roles: Roles = new Map();
  for (const { index, key, named, share } of columns) {
    if (!named || named === 'date' || named === 'score') continue;
    if (named === 'products' && share(isTick) > 0.5) continue;
    // "Sleep" from 1 to 5 is how well, not how long.
    if (key === 'sleep' && share((cell) => /^([0-5]|\D+)$/.test(cell)) > 0.8) continue;
    const isMinutes = named === 'sleepHours' && share((cell) => /^\d{3}\b/.test(cell)) > 0.5;
    const role = isMinutes ? 'sleepMinutes' : named;
    if (ROLES[role].many || ![...roles.values()].includes(role))
      roles = withRole(roles, index, role);
  }

  function giveToBest(role: Role, merit: (column: (typeof columns)[number]) => number) {
    const merits = columns.map((column) => merit(column));
    const best = columns[merits.indexOf(Math.max(0.5, ...merits))];
    if (best) roles = withRole(roles, best.index, role);
  }
  giveToBest('date', ({ key, named, share }) => {
    if (named !== 'date') return share(isDate);
    return share(isDate) + (key === 'full date' ? 0.8 : key === 'timestamp' ? 0.5 : 0.7);
  });
  giveToBest('score', ({ index, key, named, share }) => {
    if (roles.has(index)) return 0;
    if (named !== 'score') return share(isScoreLike);
    if (/\b(mood|level)\b/.test(key)) return 2;
    return 3 + share(isScoreLike) + (/\b(score|overall|severity|skin)\b/.test(key) ? 0.5 : 0);
  });
  return roles;
}
