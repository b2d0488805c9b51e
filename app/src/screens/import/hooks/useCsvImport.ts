import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { guessRoles } from '@/domain/csv/guess';
import type { ImportedDay } from '@/domain/csv/plan';
import { withRole, type Role, type Roles } from '@/domain/csv/roles';
import { mappingOf, surveyOf, type Answers } from '@/domain/csv/survey';
import type { CsvFile } from '@/services/csv';
import { useDevice } from '@/stores/context';
import { useImportDays } from '@/stores/history.store';

const STEPS = ['columns', 'scores', 'tags', 'preview'] as const;

export interface StepProps {
  flow: NonNullable<ReturnType<typeof useCsvImport>['flow']>;
}

/** The file, the person's answers and the step that they are on. Back goes to the step before. */
export function useCsvImport() {
  const navigation = useNavigation();
  const { system } = useDevice();
  const write = useImportDays();
  const [file, setFile] = useState<CsvFile | null>(null);
  const [roles, setRoles] = useState<Roles>(new Map());
  const [answers, setAnswers] = useState<Answers>({});
  const [position, setPosition] = useState(0);

  const survey = useMemo(() => file && surveyOf(file.table, roles), [file, roles]);
  const mapping = useMemo(() => survey && mappingOf(survey, answers), [survey, answers]);
  const steps = STEPS.filter((step) => step !== 'tags' || survey?.words.length);

  usePreventRemove(file !== null && !write.data, ({ data: { action } }) => {
    if (write.isPending) return;
    write.reset();
    if (action.type !== 'GO_BACK' && action.type !== 'POP') navigation.dispatch(action);
    else if (position > 0) setPosition(position - 1);
    else setFile(null);
  });

  const answer = (changes: Answers) => setAnswers((given) => ({ ...given, ...changes }));

  function assign(index: number, role: Role | null) {
    if (role === (roles.get(index) ?? null)) return;
    setRoles(withRole(roles, index, role));
    if (role === 'date') answer({ order: undefined });
    if (role === 'sleepHours' || role === 'sleepMinutes') answer({ notation: undefined });
    if (role === 'score') answer({ scale: undefined, direction: undefined, scores: undefined });
  }

  return {
    finished: write.data,
    onUndone: write.reset,
    open(picked: CsvFile) {
      setRoles(guessRoles(picked.table));
      setAnswers({});
      setFile(picked);
    },
    flow: file &&
      survey &&
      mapping && {
        fileName: file.name,
        roles,
        survey,
        answers,
        mapping,
        step: steps[position] ?? 'preview',
        position,
        stepCount: steps.length,
        assign,
        answer,
        next: () => setPosition(position + 1),
        write: {
          busy: write.isPending,
          error: write.error,
          start: (days: readonly ImportedDay[]) =>
            write.mutate(days, { onSuccess: () => system.haptic('success') }),
        },
      },
  };
}
