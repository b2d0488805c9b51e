import { useEffect, useRef } from 'react';
import type { ConsentKind } from '@/domain/ai/consent';
import type { Disclosure } from '@/domain/ai/disclosure';
import { describePhoto, readLabel } from '@/services/ai/ai';
import { grantConsent } from '@/services/ai/consent';
import { writeSummary } from '@/services/ai/summary';
import type { Session } from '@/services/session';
import { countDisclosures, listDisclosures } from '@/storage/queries/disclosures';
import { useAction, useDiaryQuery } from './query';

/** One run at a time, which ends on `cancel` or when its screen goes. */
function useAiRun<Input, Result>(
  run: (session: Session, input: Input, signal: AbortSignal) => Promise<Result>,
) {
  const current = useRef<AbortController>(null);
  const mounted = useRef(false);
  const { mutate, reset, data, error, isPending } = useAction(
    (session, { input, signal }: { input: Input; signal: AbortSignal }) =>
      run(session, input, signal).finally(() => {
        if (current.current?.signal === signal) current.current = null;
      }),
    { inlineError: true },
  );
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      current.current?.abort();
    };
  }, []);

  return {
    result: data,
    error,
    running: isPending,
    start(input: Input, onDone?: (result: Result) => void) {
      if (current.current || !mounted.current) return;
      current.current = new AbortController();
      mutate({ input, signal: current.current.signal }, { onSuccess: (done) => onDone?.(done) });
    },
    /** Also forgets a result or an error. */
    cancel() {
      current.current?.abort();
      current.current = null;
      reset();
    },
  };
}

export function useSummaryWriting() {
  return useAiRun(writeSummary);
}

export function usePhotoDescription() {
  return useAiRun(describePhoto);
}

export function useLabelReading() {
  return useAiRun(readLabel);
}

export function useGrantConsent() {
  return useAction((session, kind: ConsentKind) => grantConsent(session, kind, new Date()));
}

/** The latest requests that left the phone, and how many there have ever been of each kind. */
export function useDisclosures(limit: number, content?: Disclosure['content']) {
  return useDiaryQuery({
    key: ['disclosures', limit, content],
    reads: ['disclosures'],
    load: ({ diary }) =>
      diary.read(async (db) => ({
        rows: await listDisclosures(db, limit, content),
        counts: await countDisclosures(db),
      })),
    keepPrevious: true,
  });
}
