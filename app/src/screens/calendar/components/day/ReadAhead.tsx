import type { Day } from '@/domain/day';
import { useDayDetail } from '@/stores/calendar.store';
import { usePhotoUri } from '@/stores/photo.store';

/** Keeps a day and its first photo loaded, so that stepping to it waits for neither. */
export function ReadAhead({ date }: { date: Day }) {
  const photo = useDayDetail(date).data?.day?.photos[0];
  return photo && <HeldPhoto filePath={photo.filePath} />;
}

function HeldPhoto({ filePath }: { filePath: string }) {
  usePhotoUri(filePath, 'full');
  return null;
}
