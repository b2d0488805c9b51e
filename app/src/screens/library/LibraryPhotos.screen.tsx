import type { StaticScreenProps } from '@react-navigation/native';
import type { Day } from '@/domain/day';
import type { Angle } from '@/domain/photos/photo';
import { OnePhoto } from './components/OnePhoto';
import { SeveralPhotos } from './components/SeveralPhotos';

/** Crops one photo into the draft of the day that it is given. Without a day it places several. */
export function LibraryPhotosScreen({
  route,
}: StaticScreenProps<{ date: Day; angle: Angle } | undefined>) {
  return route.params ? <OnePhoto {...route.params} /> : <SeveralPhotos />;
}
