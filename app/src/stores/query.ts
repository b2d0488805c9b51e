import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { createContext, use, useCallback } from 'react';
import { explain } from '@/domain/problem';
import { requiredContext } from '@/lib/required-context';
import type { Session } from '@/services/session';
import type { Diary, Subject } from '@/storage/diary';
import { useSession } from './context';

// The library's own timer can cost a frame between a read and its picture.
notifyManager.setScheduler(queueMicrotask);

/** Says whether the screen is in view. It is a function, so that a change redraws nothing. */
export const InViewContext = createContext((): boolean => true);

/** Shows the message of a failed action that has no place of its own for it. */
const [FailureContext, useReportFailure] = requiredContext<(message: string) => void>('Failure');
export { FailureContext };

/** A cache of reads that goes stale only when the diary says what has changed. */
export function createQueryClient(diary: Diary): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 10_000, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  diary.onChange(async (changed) => {
    const affected = {
      predicate: ({ meta }: { meta?: Record<string, unknown> }) =>
        changed.some((subject) => meta?.[subject]),
    };
    // A first read that is still under way may have started before the write.
    await client.cancelQueries(affected);
    await client.invalidateQueries(affected);
  });
  return client;
}

export interface DiaryQuery<Data> {
  /** Names the read, and holds every value that `load` depends on. */
  key: readonly unknown[];
  /** A write to any of these loads it again. */
  reads: readonly Subject[];
  load(session: Session): Promise<Data>;
  /** Keeps showing the last result while a new key loads. */
  keepPrevious?: boolean;
  enabled?: boolean;
  /** How long an unused result is kept, in milliseconds. */
  gcTime?: number;
}

/** Describes a read that is also run ahead. */
export const diaryQuery = <Data>(query: DiaryQuery<Data>) => query;

function optionsOf<Data>(
  session: Session,
  { key, reads, load, keepPrevious, ...options }: DiaryQuery<Data>,
) {
  return queryOptions<Data>({
    queryKey: key,
    queryFn: () => load(session),
    meta: Object.fromEntries(reads.map((subject) => [subject, true])),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
}

/** On a screen that is out of view, a read that has gone stale waits for `catchUp`. */
export function useDiaryQuery<Data>({ enabled = true, ...query }: DiaryQuery<Data>) {
  const isInView = use(InViewContext);
  return useQuery({
    ...optionsOf(useSession(), query),
    enabled: ({ state }) => enabled && (state.data === undefined || isInView()),
  });
}

/** Long enough for a slow tap to end, and its screen to mount. */
const HAND_OVER_MS = 1000;

/** Runs a read before a screen asks for it. A failure is left for that screen to meet. */
export function useReadAhead() {
  const client = useQueryClient();
  const session = useSession();
  return useCallback(
    <Data>(query: DiaryQuery<Data>) =>
      client
        .fetchQuery(optionsOf(session, { ...query, gcTime: query.gcTime || HAND_OVER_MS }))
        .catch(() => undefined),
    [client, session],
  );
}

export function catchUp(client: QueryClient): void {
  void client.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}

/**
 * Runs a service. It settles after the reads in view have caught up with its writes. A failure is
 * shown as a toast, unless the screen shows `error` itself and says so with `inlineError`.
 */
export function useAction<Result, Input = void>(
  run: (session: Session, input: Input) => Promise<Result>,
  { inlineError = false } = {},
) {
  const session = useSession();
  const report = useReportFailure();
  return useMutation({
    mutationFn: (input: Input) => run(session, input),
    onError: inlineError ? undefined : (error) => report(explain(error)),
  });
}
