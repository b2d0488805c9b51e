import type { AccessibilityActionEvent } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DIRECTIONS: Partial<Record<string, 1 | -1>> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};

interface Adjustable {
  label: string;
  /** A whole number from 0 to `max`. */
  value: number;
  max: number;
  /** The value as it is read aloud. */
  text: string;
  onStep(direction: 1 | -1): void;
}

/** Props that let a screen reader or the arrow keys move something that a finger drags. */
export function adjustable({ label, value, max, text, onStep }: Adjustable) {
  function step(name: string) {
    const direction = DIRECTIONS[name];
    if (direction) onStep(direction);
  }
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: ACTIONS,
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': text,
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      step(nativeEvent.actionName),
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => step(nativeEvent.key),
  } as const;
}
