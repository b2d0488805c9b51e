import { counted } from '../format';
import type { DatedPhoto } from '../photos/photo';
import { meanText, percentText } from '../score';
import type { KeyPhotos } from './photos';
import type { PeriodReport } from './report';

export const VISIT_DAYS = 90;

/** Coverage, average and good days, each with what it rests on. */
export function headlineFigures({ length, logged, mean, good, goodPercent }: PeriodReport) {
  return [
    { value: `${logged}`, label: 'Logged', caption: `of ${counted(length, 'day')}` },
    { value: meanText(mean), label: 'Average', caption: `of ${counted(logged, 'score')}` },
    { value: percentText(goodPercent), label: 'Good days', caption: `${good} of ${logged}` },
  ];
}

export interface TitledPhoto extends DatedPhoto {
  title: string;
}

/** The key photos, oldest first. One that fills two places is shown once, with both titles. */
export function titledPhotos(photos: KeyPhotos | null): TitledPhoto[] {
  if (!photos) return [];
  const { first, mostIntense, latest } = photos;
  if (first.id === latest.id) return [{ ...first, title: 'Only photo' }];

  const end = (photo: DatedPhoto, title: string) => ({
    ...photo,
    title:
      photo.id === mostIntense.id && first.score !== latest.score
        ? `${title}, most intense`
        : title,
  });
  const isBetween = mostIntense.id !== first.id && mostIntense.id !== latest.id;
  return [
    end(first, 'First'),
    ...(isBetween ? [{ ...mostIntense, title: 'Most intense' }] : []),
    end(latest, 'Latest'),
  ];
}
