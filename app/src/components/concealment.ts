import { AccessibilityInfo } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { create } from 'zustand';

/**
 * True while the lock hides the diary. Sheets, dialogs and toasts are drawn in layers of their own,
 * outside every provider that knows the lock, so each of them follows this.
 */
export const useConcealed = create(() => false);

/** Props that hide a view from eyes, touch and screen readers, and keep its state and layout. */
export function concealing(concealed: boolean, className?: string) {
  return {
    'aria-hidden': concealed,
    // A phone's ScrollView doesn't understand `aria-hidden`.
    accessibilityElementsHidden: concealed,
    importantForAccessibility: concealed ? 'no-hide-descendants' : undefined,
    collapsable: false,
    className: twMerge(className, concealed && 'pointer-events-none opacity-0 web:invisible'),
  } as const;
}

/** Runs `action` now, or once the diary is shown again. Returns a function that calls it off. */
export function whenRevealed(action: () => void): () => void {
  function runIfRevealed() {
    if (useConcealed.getState()) return;
    stop();
    action();
  }
  const stop = useConcealed.subscribe(runIfRevealed);
  runIfRevealed();
  return stop;
}

/** Has a screen reader say `text`, but not while the diary is hidden. */
export function announce(text: string): void {
  whenRevealed(() => AccessibilityInfo.announceForAccessibility(text));
}
