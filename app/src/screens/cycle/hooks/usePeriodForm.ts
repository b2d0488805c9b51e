import { useMemo, useState } from 'react';
import { useConfirm } from '@/components/ask';
import { periodFieldsSchema, type PeriodFields, type PeriodLog } from '@/domain/cycle/period';
import { useToday } from '@/stores/clock';
import { useDevice, useFormat } from '@/stores/context';
import { useDeletePeriod, useSavePeriod } from '@/stores/cycle.store';

export function usePeriodForm(
  periods: readonly PeriodLog[],
  initial: PeriodFields,
  onDone: () => void,
) {
  const { system } = useDevice();
  const today = useToday();
  const format = useFormat();
  const confirm = useConfirm();
  const save = useSavePeriod({ inlineError: true });
  const remove = useDeletePeriod();
  const [fields, setFields] = useState(initial);
  // As they were on opening, or a new period would overlap itself in the moment it is saved.
  const [logged] = useState(periods);
  const rules = useMemo(() => periodFieldsSchema(logged, today, format), [logged, today, format]);
  const fault = rules.safeParse(fields).error?.issues[0];

  return {
    fields,
    change: (changes: Partial<PeriodFields>) => setFields({ ...fields, ...changes }),
    errorOf: (name: keyof PeriodFields) => (fault?.path[0] === name ? fault.message : undefined),
    isDirty: fields.startDate !== initial.startDate || fields.endDate !== initial.endDate,
    canSave: !fault && !save.isPending,
    failure: save.error ?? remove.error,
    submit: () =>
      save.mutate(fields, {
        onSuccess() {
          system.haptic('success');
          onDone();
        },
      }),
    async remove() {
      const sure = await confirm({
        title: 'Delete this period?',
        text: 'Your entries stay. Phases are estimated again without it.',
        tone: 'danger',
        confirm: 'Delete',
      });
      if (sure && initial.id !== null) remove.mutate(initial.id, { onSuccess: onDone });
    },
  };
}
