import { sampleDiary } from '../../dev/stand-ins/sample';
import { TODAY } from './app';

/** The sample diary with photos on only its latest entries, since drawing them is most of its cost. */
export function lightSample(days: number, { withPhotos = 0 } = {}) {
  const sample = sampleDiary(days, TODAY);
  const firstWithPhoto = sample.entries.length - withPhotos;
  const entries = sample.entries.map((entry, index) => ({
    ...entry,
    photos: index < firstWithPhoto ? [] : ['front' as const],
  }));
  return { ...sample, entries };
}
