import { useRef } from 'react';
import type { View } from 'react-native';
import { whenRevealed } from '@/components/concealment';
import type { Day } from '@/domain/day';
import { useCardFile, useShareFile } from '@/stores/progress.store';

/** Captures the view at `card` and shares it, but never over the lock. */
export function useCardExport(today: Day) {
  const card = useRef<View>(null);
  const capture = useCardFile(today);
  const send = useShareFile();

  function share() {
    if (!card.current) return;
    capture.mutate(card.current, { onSuccess: (file) => whenRevealed(() => send.mutate(file)) });
  }

  return { card, share, sharing: capture.isPending || send.isPending };
}
