import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useConfirm } from '@/components/ask';
import { announce } from '@/components/concealment';
import type { Day } from '@/domain/day';
import { entryFieldsSchema, isSameDraft, type Draft, type EntryFields } from '@/domain/draft';
import { schemaResolver } from '@/lib/schema-resolver';
import { discardDraft, type DayForm } from '@/services/draft';
import { useDevice } from '@/stores/context';
import { useKeepDraft } from '@/stores/draft.store';
import { useSaveDay } from '@/stores/journal.store';
import { useAction } from '@/stores/query';

const BLANK: EntryFields = { score: null, tags: [], productIds: [], note: '' };

const fieldsOf = ({ score, tags, productIds, note }: Draft) => ({ score, tags, productIds, note });

interface FailedSave {
  date: Day;
  error: unknown;
  /** How many in a row have failed, with no change to the form between them. */
  tries: number;
}

export type EntryForm = ReturnType<typeof useEntryForm>;

/** The form for a day. Every change goes into its draft at once. `onClosed` follows a save or a discard. */
export function useEntryForm(day: DayForm | undefined, onClosed: () => void) {
  const { system } = useDevice();
  const confirm = useConfirm();
  const keep = useKeepDraft();
  const save = useSaveDay();
  const discard = useAction(discardDraft);
  const [keepError, setKeepError] = useState<unknown>(null);
  const [failedSave, setFailedSave] = useState<FailedSave | null>(null);
  const form = useForm({
    resolver: schemaResolver(entryFieldsSchema),
    defaultValues: BLANK,
    mode: 'onChange',
  });

  // While the form holds a change that its draft doesn't, because a write is under way or has
  // failed, what is read from the diary must not replace it.
  const aheadOfDraft = useRef<{ date: Day }>(null);
  const saving = useRef(false);
  const values = day?.values;
  useLayoutEffect(() => {
    if (!values || aheadOfDraft.current?.date === values.date) return;
    aheadOfDraft.current = null;
    if (isSameDraft(values, { ...values, ...form.getValues() })) return;
    form.reset(fieldsOf(values));
    void form.trigger('note');
  }, [form, values]);

  const keepChange = useEffectEvent((fields: EntryFields) => {
    if (!values) return;
    const change = { date: values.date };
    aheadOfDraft.current = change;
    if (failedSave) setFailedSave(null);
    keep(change.date, fields).then(() => {
      // An earlier write can finish after a later one has failed.
      if (aheadOfDraft.current !== change) return;
      aheadOfDraft.current = null;
      setKeepError(null);
    }, setKeepError);
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: (event) => event.type === 'change' && keepChange(event.values),
      }),
    [form],
  );

  function close() {
    aheadOfDraft.current = null;
    setKeepError(null);
    setFailedSave(null);
    onClosed();
  }

  const failed = failedSave?.date === values?.date ? failedSave : null;
  return {
    control: form.control,
    keepError,
    failedSave: failed,
    save() {
      if (!values || saving.current) return;
      saving.current = true;
      save.mutate(
        { date: values.date, fields: form.getValues() },
        {
          onSuccess() {
            system.haptic('success');
            announce('Saved');
            close();
          },
          onError(error, { date }) {
            system.haptic('error');
            setFailedSave({ date, error, tries: (failed?.tries ?? 0) + 1 });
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
      if (!sure) return;
      discard.mutate(day.values.date, {
        onSuccess() {
          form.reset(fieldsOf(day.untouched));
          close();
        },
      });
    },
  };
}
