import type { DayRange } from '@/domain/day';
import type { Angle } from '@/domain/photos/photo';
import {
  countPhotos,
  findPhotoEnds,
  listPhotoMonths,
  listPhotos,
} from '@/storage/queries/photo-days';
import { useDiaryQuery } from './query';

export function usePhotos(range: DayRange, angle: Angle) {
  return useDiaryQuery({
    key: ['photos', range, angle],
    reads: ['entries'],
    load: ({ diary }) => diary.read((db) => listPhotos(db, range, angle)),
  });
}

export function usePhotoEnds(angle: Angle) {
  return useDiaryQuery({
    key: ['photo-ends', angle],
    reads: ['entries'],
    load: ({ diary }) => diary.read((db) => findPhotoEnds(db, angle)),
  });
}

export function usePhotoMonths(angle: Angle) {
  return useDiaryQuery({
    key: ['photo-months', angle],
    reads: ['entries'],
    load: ({ diary }) => diary.read((db) => listPhotoMonths(db, angle)),
  });
}

export function usePhotoCounts() {
  return useDiaryQuery({
    key: ['photo-counts'],
    reads: ['entries'],
    load: ({ diary }) => diary.read(countPhotos),
  });
}
