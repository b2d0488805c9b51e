import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { announce } from './concealment';

/** Speaks a text when it changes in view, since a screen reader stays on the control that changed it. */
export function useAnnounce(text: string): void {
  const { isFocused } = useNavigation();
  const spoken = useRef(text);
  useEffect(() => {
    if (text !== spoken.current && text !== '' && isFocused()) announce(text);
    spoken.current = text;
  }, [text, isFocused]);
}
