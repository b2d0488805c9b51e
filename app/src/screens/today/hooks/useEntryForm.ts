import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLayoutEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useConfirm } from '@/components/ask';
import type { Day } from '@/domain/day';
import { entryFieldsSchema, type EntryFields } from '@/domain/draft';
import type { DayForm } from '@/services/draft';
import { useDevice } from '@/stores/context';
import { useDiscardDraft, useKeepDraft } from '@/stores/draft.store';
import { useSaveDay } from '@/stores/journal.store';

const BLANK: EntryFields = { score: null, tags: [], productIds: [], note: '' };

export type EntryForm = ReturnType<typeof useEntryForm>;

/** The form for a day. Every change goes into its draft at once. `onClosed` follows a save or a discard. */
export function useEntryForm(day: DayForm | undefined, onClosed: () => void) {
  const { system } = useDevice();
  const confirm = useConfirm();
  const keep = useKeepDraft();
  const save = useSaveDay();
  const discard = useDiscardDraft();
  const form = useForm({
    resolver: standardSchemaResolver(entryFieldsSchema),
    defaultValues: BLANK,
  });

  // While the form holds changes that its draft doesn't, because a write is under way or has
  // failed, what is read from the diary must not replace them.
  const aheadOfDraft = useRef<Day | null>(null);
  const saving = useRef(false);
  const values = day?.values;
  useLayoutEffect(() => {
    if (!values || aheadOfDraft.current === values.date) return;
    aheadOfDraft.current = null;
    const { score, tags, productIds, note } = values;
    form.reset({ score, tags, productIds, note }, { keepErrors: true });
    void form.trigger('note');
  }, [form, values]);

  function close() {
    aheadOfDraft.current = null;
    keep.reset();
    onClosed();
  }

  return {
    control: form.control,
    error: save.error ?? keep.error,
    change(fields: Partial<EntryFields>) {
      if (!values) return;
      const changed = { ...form.getValues(), ...fields };
      aheadOfDraft.current = values.date;
      form.reset(changed, { keepErrors: true });
      void form.trigger('note');
      keep.mutate(
        { date: values.date, fields: changed },
        { onSuccess: () => (aheadOfDraft.current = null) },
      );
    },
    save() {
      if (!values || saving.current) return;
      saving.current = true;
      save.mutate(
        { date: values.date, fields: form.getValues() },
        {
          onSuccess() {
            system.haptic('success');
            close();
          },
          onSettled: () => (saving.current = false),
        },
      );
    },
    async discard() {
      if (!day) return;
      const hasChanges = day.hasDraft || aheadOfDraft.current !== null;
      const sure =
        !hasChanges ||
        (await confirm({
          title: day.saved ? 'Discard your changes?' : 'Discard this draft?',
          text: day.saved
            ? 'The day stays as you last saved it.'
            : 'Its score, note and photos will be removed.',
          tone: 'danger',
          confirm: 'Discard',
          cancel: 'Keep editing',
        }));
      if (sure) discard.mutate(day.values.date, { onSuccess: close });
    },
  };
}
