import { useState } from 'react';
import { useToday } from '@/stores/clock';
import { useDraftDates } from '@/stores/draft.store';

/** The day that Today shows. At midnight it moves on, unless a draft has been started for it. */
export function useShownDay() {
  const today = useToday();
  const draftDates = useDraftDates().data;
  const [date, show] = useState(today);
  const [seenToday, setSeenToday] = useState(today);

  if (seenToday !== today) {
    setSeenToday(today);
    if (!draftDates?.includes(date)) show(today);
  }
  return { date, show };
}
