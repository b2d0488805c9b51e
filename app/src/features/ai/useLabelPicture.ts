import { useState } from 'react';
import { explain, Problem } from '@/domain/problem';
import { useCapture } from '@/features/camera/useCapture';
import { useHeld } from '@/lib/useHeld';
import type { Picture } from '@/ports/images';
import { useDevice } from '@/stores/context';

/** A label's picture, from the camera or the library. Its plaintext copy goes when it is let go. */
export function useLabelPicture() {
  const { images } = useDevice();
  const camera = useCapture();
  const [picked, setPicked] = useHeld<Picture>((held) => images.discard(held));
  const [pickError, setPickError] = useState<Problem | null>(null);

  const picture = camera.picture ?? picked;
  return {
    ...camera,
    picture,
    error: picture ? null : (pickError ?? camera.error),
    async pick() {
      setPickError(null);
      try {
        setPicked((await images.pick(1))[0] ?? null);
      } catch (cause) {
        setPickError(
          new Problem(explain(cause, 'That photo couldn’t be opened. Try another one.')),
        );
      }
    },
    retake() {
      camera.retake();
      setPicked(null);
      setPickError(null);
    },
  };
}
