import { dayOf, type Day } from '@/domain/day';
import { obstacleOf, takenAtOf, type DayState, type Placement } from '@/domain/photos/library';
import { withShot, type Angle } from '@/domain/photos/photo';
import { explain, Problem } from '@/domain/problem';
import type { LibraryPicture, Rect } from '@/ports/images';
import { newId } from '@/storage/ids';
import { putDraft } from '@/storage/queries/drafts';
import { upsertDay } from '@/storage/queries/entries';
import { draftPhoto, readForm, type DayForm } from '../draft';
import type { Session } from '../session';
import { sealPhoto } from './photo';

const NOT_A_PHOTO = 'That couldn’t be opened as a photo. Try another one.';

export interface PickedPictures {
  pictures: LibraryPicture[];
  unreadable: number;
}

/** Opens the phone's photo picker. Nothing at all is picked when the person cancels. */
export async function pickPictures({ device }: Session, limit: number): Promise<PickedPictures> {
  const picked = await device.images
    .pick(limit)
    .catch((error: unknown) => Promise.reject(new Problem(explain(error, NOT_A_PHOTO))));
  const pictures = picked.filter(({ width, height }) => width >= 3 && height >= 4);
  const unreadable = picked.filter((picture) => !pictures.includes(picture));
  for (const picture of unreadable) await device.images.discard(picture);
  if (picked.length > 0 && pictures.length === 0) throw new Problem(NOT_A_PHOTO);
  return { pictures, unreadable: unreadable.length };
}

export interface CroppedPicture {
  picture: LibraryPicture;
  crop: Rect;
  date: Day;
  angle: Angle;
}

export function draftLibraryPhoto(session: Session, { date, ...photo }: CroppedPicture) {
  return draftPhoto(session, date, { ...photo, takenAt: takenAtOf(photo.picture, date) });
}

function stateOf({ saved, values }: DayForm): DayState {
  const shots = [...(saved?.photos ?? []), ...values.photos];
  return { score: saved?.score ?? null, angles: shots.map(({ angle }) => angle) };
}

export function readDayStates({ diary }: Session, dates: readonly Day[]) {
  return diary.read(async (db) => {
    const states: Record<Day, DayState> = {};
    for (const date of dates) states[date] = stateOf(await readForm(db, date));
    return states;
  });
}

/** Puts a photo in its day's entry, which is made if it is missing, and in that day's draft. */
export async function placePhoto(session: Session, placement: Placement, now: Date): Promise<void> {
  const { device, diary } = session;
  const { date, picture } = placement;
  if (!date || date > dayOf(now)) throw new Problem('Choose a day up to today for this photo.');

  await sealPhoto(session, { ...placement, takenAt: takenAtOf(picture, date) }, (shot) =>
    diary.write(['entries', 'drafts'], async (db) => {
      const form = await readForm(db, date);
      const { saved, untouched, values, hasDraft } = form;
      const score = saved?.score ?? placement.score;
      if (!score || obstacleOf(placement, [placement], stateOf(form)))
        throw new Problem('That day has changed in the meantime. Check its photo and try again.');

      // Nobody has said which products were used on a day that only a photo brings in.
      const entry = { ...untouched, score, productIds: saved?.productIds ?? [] };
      const photos = withShot(entry.photos, shot);
      await upsertDay(db, { ...entry, photos }, newId(device.crypto), now);
      if (!hasDraft) return;
      await putDraft(db, {
        ...values,
        score: values.score ?? score,
        photos: withShot(values.photos, shot),
      });
    }),
  );
}
