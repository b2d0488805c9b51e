import { useBackdrop } from '@/stores/calendar.store';

interface Read<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

/** A read joined with the routine and cycles, so that they load, fail and retry as one. */
export function useWithBackdrop<Data extends object>(read: Read<Data>) {
  const { data, error, refetch } = useBackdrop();
  return {
    data: read.data && data && { ...read.data, ...data },
    error: read.error ?? error,
    refetch: () => Promise.all([read.refetch(), refetch()]),
  };
}
