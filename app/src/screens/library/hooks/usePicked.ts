import { useHeld } from '@/lib/useHeld';
import type { PickedPictures } from '@/services/photos/library';
import { useDevice } from '@/stores/context';
import { usePickPictures } from '@/stores/history.store';

/** Pictures from the library. Their plaintext copies go with the next pick, or with the screen. */
export function usePicked(limit: number) {
  const { images } = useDevice();
  const picker = usePickPictures();
  const [picked, hold] = useHeld<PickedPictures>(async ({ pictures }) => {
    await Promise.all(pictures.map((picture) => images.discard(picture)));
  });

  return {
    picked,
    busy: picker.isPending,
    error: picker.error,
    /** Resolves to no pictures when the person cancels, and to `null` with an `error`. */
    async pick() {
      const result = await picker.mutateAsync(limit).catch(() => null);
      if (result?.pictures.length) hold(result);
      return result && result.pictures;
    },
  };
}
