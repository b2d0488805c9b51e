import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Whether the screen is in view, or has been. */
export function useOpened(): boolean {
  const focused = useIsFocused();
  const [opened, setOpened] = useState(focused);
  if (focused && !opened) setOpened(true);
  return opened;
}
