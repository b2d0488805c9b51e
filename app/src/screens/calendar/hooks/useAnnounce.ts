import { use, useEffect, useRef } from 'react';
import { announce } from '@/components/concealment';
import { InViewContext } from '@/stores/query';

/** Speaks a title when it changes, since a screen reader's focus stays on the arrow that changed it. */
export function useAnnounce(title: string): void {
  const isInView = use(InViewContext);
  const spoken = useRef(title);
  useEffect(() => {
    if (spoken.current !== title && isInView()) announce(title);
    spoken.current = title;
  }, [title, isInView]);
}
