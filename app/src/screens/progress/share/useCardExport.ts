import { useRef } from 'react';
import type { View } from 'react-native';
import { whenRevealed } from '@/components/concealment';
import type { Day } from '@/domain/day';
import { shareFile } from '@/services/share';
import { useCardFile } from '@/stores/progress.store';
import { useAction } from '@/stores/query';

/** Captures the view at `card` and shares it, but never over the lock. */
export function useCardExport(today: Day) {
  const card = useRef<View>(null);
  const capture = useCardFile(today);
  const send = useAction(shareFile);

  function share() {
    if (!card.current) return;
    capture.mutate(card.current, { onSuccess: (file) => whenRevealed(() => send.mutate(file)) });
  }

  return { card, share, sharing: capture.isPending || send.isPending };
}
