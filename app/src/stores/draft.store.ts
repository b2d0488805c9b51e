import type { Day } from '@/domain/day';
import type { EntryFields } from '@/domain/draft';
import type { Angle } from '@/domain/photos/photo';
import type { Picture } from '@/ports/images';
import { changeDraft, draftPhoto, readForm } from '@/services/draft';
import { listDraftDates } from '@/storage/queries/drafts';
import { useSession } from './context';
import { useAction, useDiaryQuery } from './query';

export function useDayForm(date: Day) {
  return useDiaryQuery({
    key: ['form', date],
    reads: ['entries', 'drafts', 'products', 'reminders'],
    load: ({ diary }) => diary.read((db) => readForm(db, date)),
    keepPrevious: true,
    gcTime: 0,
  });
}

export function useDraftDates() {
  return useDiaryQuery({
    key: ['draft-dates'],
    reads: ['drafts'],
    load: ({ diary }) => diary.read(listDraftDates),
  });
}

/** Not an action: it runs on every keystroke, and an action redraws its screen twice. */
export function useKeepDraft() {
  const session = useSession();
  return (date: Day, fields: EntryFields) =>
    changeDraft(session, date, (draft) => ({ ...draft, ...fields }));
}

export function useDraftPhoto(date: Day, angle: Angle) {
  return useAction(
    (session, picture: Picture) =>
      draftPhoto(session, date, { picture, angle, takenAt: new Date() }),
    {
      inlineError: true,
    },
  );
}

export function useRemoveDraftPhoto(date: Day) {
  return useAction((session, angle: Angle) =>
    changeDraft(session, date, (draft) => ({
      ...draft,
      photos: draft.photos.filter((shot) => shot.angle !== angle),
    })),
  );
}
