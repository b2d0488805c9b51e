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

  // Beside photos of the same score, none is the most intense.
  const peak = mostIntense.score > Math.min(first.score, latest.score) ? mostIntense : null;
  const end = (photo: DatedPhoto, title: string) => ({
    ...photo,
    title: photo.id === peak?.id ? `${title}, most intense` : title,
  });
  const isBetween = peak && peak.id !== first.id && peak.id !== latest.id;
  return [
    end(first, 'First'),
    ...(isBetween ? [{ ...peak, title: 'Most intense' }] : []),
    end(latest, 'Latest'),
  ];
}
