import { useEffect, useRef, useState } from 'react';
import { explain, Problem } from '@/domain/problem';
import type { Picture } from '@/ports/images';
import type { ViewfinderHandle } from '@/ports/views';
import { useDevice } from '@/stores/context';

/** Takes a picture with a `LiveCamera` and holds it. Its plaintext file goes on a retake or on leaving. */
export function useCapture() {
  const { images } = useDevice();
  const ref = useRef<ViewfinderHandle>(null);
  const [ready, setReady] = useState(false);
  const [picture, setPicture] = useState<Picture | null>(null);
  const [error, setError] = useState<Problem | null>(null);

  const inUse = useRef<Promise<unknown>>(Promise.resolve());
  useEffect(() => {
    if (picture) return () => void inUse.current.then(() => images.discard(picture));
  }, [images, picture]);

  return {
    /** Spread these on the `LiveCamera`, and unmount it while there is a picture. */
    viewfinder: {
      ref,
      onReady() {
        setReady(true);
        setError(null);
      },
      onError() {
        setReady(false);
        setError(new Problem('The camera couldn’t be started. Another app may be using it.'));
      },
    },
    ready,
    picture,
    error,
    async take() {
      if (!ref.current) return;
      setReady(false);
      setError(null);
      try {
        const taken = await ref.current.capture();
        if (ref.current) setPicture(taken);
        else await images.discard(taken);
      } catch (cause) {
        setReady(true);
        setError(new Problem(explain(cause, 'The photo couldn’t be taken. Please try again.')));
      }
    },
    /** Keeps the picture's file until `work` has ended, even if the screen is left first. */
    holdFor(work: Promise<unknown>) {
      inUse.current = Promise.allSettled([inUse.current, work]);
    },
    retake() {
      setReady(false);
      setPicture(null);
    },
  };
}
