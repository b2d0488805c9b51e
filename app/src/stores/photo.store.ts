import type { Day } from '@/domain/day';
import type { Angle, PhotoSize } from '@/domain/photos/photo';
import { photoDataUri } from '@/services/photos/photo';
import { findPhotoBeside } from '@/storage/queries/photo-days';
import { diaryQuery, useDiaryQuery } from './query';

/** A photo as a data URI. A full-size one leaves memory as soon as nothing shows it. */
export function photoQuery(filePath: string, size: PhotoSize) {
  return diaryQuery({
    key: ['photo', filePath, size],
    reads: [],
    load: (session) => photoDataUri(session, filePath, size),
    gcTime: size === 'full' ? 0 : 10_000,
  });
}

export function usePhotoUri(filePath: string, size: PhotoSize) {
  return useDiaryQuery(photoQuery(filePath, size));
}

export function useEarlierPhoto(date: Day, angle: Angle) {
  return useDiaryQuery({
    key: ['earlier-photo', date, angle],
    reads: ['entries'],
    load: ({ diary }) => diary.read((db) => findPhotoBeside(db, angle, 'before', date)),
    gcTime: 0,
  });
}
