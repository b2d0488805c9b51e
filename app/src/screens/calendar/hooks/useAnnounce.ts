import { useEffect, useRef } from 'react';
import { announce } from '@/components/concealment';

/** Speaks a title when it changes, since a screen reader's focus stays on the arrow that changed it. */
export function useAnnounce(title: string): void {
  const spoken = useRef(title);
  useEffect(() => {
    if (spoken.current !== title) announce(title);
    spoken.current = title;
  }, [title]);
}
