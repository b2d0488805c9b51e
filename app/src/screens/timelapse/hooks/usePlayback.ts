import { useNavigation } from '@react-navigation/native';
import { useEffect, useReducer, useRef } from 'react';
import { AppState } from 'react-native';
import { useConcealed } from '@/components/concealment';
import { advance, nextDue, startPlayback } from '@/domain/photos/timelapse';

/** Keeps the beat, and pauses whenever the person can't be watching. */
export function usePlayback(count: number) {
  const navigation = useNavigation();
  const [playback, send] = useReducer(advance, count, startPlayback);
  const due = useRef(-Infinity);
  const { mode, position, shown } = playback;
  const isRunning = mode === 'playing' && shown?.index === position;

  useEffect(() => {
    if (!isRunning) return;
    const now = performance.now();
    due.current = nextDue(due.current, now);
    const timer = setTimeout(() => send({ type: 'tick' }), due.current - now);
    return () => clearTimeout(timer);
  }, [isRunning, position]);

  useEffect(() => {
    const pause = () => send({ type: 'pause' });
    const appState = AppState.addEventListener('change', pause);
    const stops = [
      () => appState.remove(),
      navigation.addListener('blur', pause),
      useConcealed.subscribe(pause),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return [playback, send] as const;
}
