import type { ImportedDay } from '@/domain/csv/plan';
import type { Day } from '@/domain/day';
import type { Placement } from '@/domain/photos/library';
import { createCsv, importDays, pickCsv } from '@/services/csv';
import {
  draftLibraryPhoto,
  pickPictures,
  placePhoto,
  readDayStates,
} from '@/services/photos/library';
import { listTakenDays } from '@/storage/queries/history';
import { useAction, useDiaryQuery } from './query';

const INLINE = { inlineError: true };

export function useCreateCsv() {
  return useAction((session) => createCsv(session, new Date()));
}

export function usePickCsv() {
  return useAction(pickCsv, INLINE);
}

/** Read once for a preview, which then holds still while its import is written. */
export function useTakenDays() {
  return useDiaryQuery({
    key: ['taken-days'],
    reads: [],
    load: ({ diary }) => diary.read(listTakenDays),
    gcTime: 0,
  });
}

export function useImportDays() {
  return useAction(
    (session, days: readonly ImportedDay[]) => importDays(session, days, new Date()),
    INLINE,
  );
}

export function usePickPictures() {
  return useAction(pickPictures, INLINE);
}

export function useDraftLibraryPhoto() {
  return useAction(draftLibraryPhoto, INLINE);
}

export function useDayStates(dates: readonly Day[], enabled = true) {
  return useDiaryQuery({
    key: ['day-states', dates],
    reads: ['entries', 'drafts'],
    load: (session) => readDayStates(session, dates),
    keepPrevious: true,
    enabled,
  });
}

export function usePlacePhoto() {
  return useAction(
    (session, placement: Placement) => placePhoto(session, placement, new Date()),
    INLINE,
  );
}
