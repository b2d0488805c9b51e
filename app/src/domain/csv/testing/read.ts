import { guessRoles } from '../guess';
import { planImport } from '../plan';
import { mappingOf, surveyOf, type Answers } from '../survey';
import { readTable } from '../table';

/** Reads a file as the import screen does when the person accepts every guess. */
export function readCsv(file: string | Uint8Array, answers: Answers = {}, taken: string[] = []) {
  const table = readTable(typeof file === 'string' ? new TextEncoder().encode(file) : file);
  const roles = guessRoles(table);
  const survey = surveyOf(table, roles);
  const mapping = mappingOf(survey, answers);
  return {
    ...planImport(survey, mapping, new Set(taken), '2027-01-21'),
    roles: table.columns.map(({ index }) => roles.get(index) ?? null),
    table,
    survey,
    mapping,
  };
}
