import type { Tag } from '../entry';
import type { Score } from '../score';
import {
  chooseOrder,
  hasDay,
  readDate,
  type DateOrder,
  type OrderChoice,
  type WrittenDate,
} from './dates';
import type { Role, Roles } from './roles';
import type { Row } from './rows';
import {
  guessDirection,
  scalesFor,
  scoreValuesOf,
  suggestScore,
  type Direction,
  type Scale,
  type ScoreValue,
} from './scores';
import { sleepColumnOf, type Notation, type SleepColumn } from './sleep';
import { cellOf, type Column, type Table } from './table';
import { suggestTag, wordReader, wordsOf, type CountedWord, type Word } from './tags';

export type DatedRow = WrittenDate & { row: Row };

/** What a table holds, given the roles of its columns. */
export interface Survey {
  table: Table;
  columnsFor(...roles: Role[]): Column[];
  wordsIn(row: Row): Word[];
  rows: DatedRow[];
  order: OrderChoice;
  sleep: SleepColumn;
  values: ScoreValue[];
  scales: Scale[];
  words: CountedWord[];
}

/** What the person has said. The rest is guessed. */
export interface Answers {
  order?: DateOrder;
  notation?: Notation;
  scale?: Scale;
  direction?: Direction;
  scores?: ReadonlyMap<string, Score | null>;
  tags?: ReadonlyMap<string, Tag | null>;
  /** Words that become no tag are added to the note. */
  keepsOtherWords?: boolean;
  /** Days that can't be taken whole are imported as far as they fit. */
  takesPartDays?: boolean;
}

export type Mapping = ReturnType<typeof mappingOf>;

export function surveyOf(table: Table, roles: Roles): Survey {
  const columnsFor = (...wanted: Role[]) =>
    table.columns.filter(({ index }) => wanted.some((role) => roles.get(index) === role));
  const [[date], [year], [score]] = [columnsFor('date'), columnsFor('year'), columnsFor('score')];
  const rows = table.rows.map((row) => {
    const cell = cellOf(row, date).trim();
    const readings = readDate(cell);
    if (hasDay(readings) || !year || cell === '') return { row, cell, readings };
    return { row, cell, readings: readDate(`${cell} ${cellOf(row, year)}`) };
  });
  // Totals and other rows without a date must not stretch the scale or add words.
  const dated = {
    ...table,
    rows: rows.flatMap(({ row, readings }) => (hasDay(readings) ? row : [])),
  };
  const values = scoreValuesOf(dated, score);
  const wordsIn = wordReader(dated, columnsFor('tags'));
  const [sleep] = columnsFor('sleepHours', 'sleepMinutes');
  const sleepUnit = columnsFor('sleepMinutes').length > 0 ? 'minutes' : 'hours';
  return {
    table,
    columnsFor,
    wordsIn,
    rows,
    order: chooseOrder(rows),
    sleep: sleepColumnOf(
      dated.rows.map((row) => cellOf(row, sleep)),
      sleepUnit,
    ),
    values,
    scales: isOurScore(table, score) ? [{ min: 1, max: 5 }] : scalesFor(values, score?.key ?? ''),
    words: wordsOf(dated.rows.flatMap(wordsIn)),
  };
}

function isOurScore({ source }: Table, column: Column | undefined): boolean {
  return source === 'skin-diary' && column?.key === 'score';
}

/** The answers, completed with guesses. `order`, `notation` and `direction` are `null` until known. */
export function mappingOf(survey: Survey, answers: Answers) {
  const [column] = survey.columnsFor('score');
  const scale = answers.scale ?? survey.scales[0];
  const direction =
    answers.direction ??
    (isOurScore(survey.table, column) ? 'intense' : guessDirection(column?.key ?? ''));
  const scores = survey.values.map(
    (one) => [one.key, suggestScore(one, scale, direction)] as const,
  );
  const tags = survey.words.map(({ key }) => [key, suggestTag(key)] as const);
  return {
    order: answers.order ?? survey.order.settled,
    notation: answers.notation ?? survey.sleep.settled,
    scale,
    direction,
    scores: new Map([...scores, ...(answers.scores ?? [])]),
    tags: new Map([...tags, ...(answers.tags ?? [])]),
    keepsOtherWords: answers.keepsOtherWords ?? true,
    takesPartDays: answers.takesPartDays ?? false,
  };
}
