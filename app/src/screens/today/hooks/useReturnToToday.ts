import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, type ParamListBase } from '@react-navigation/native';
import { useEffect } from 'react';
import { dayOf, type Day } from '@/domain/day';
import { onGoToToday } from '@/features/today/go-to-today';
import { useForeground } from '@/stores/clock';

/**
 * Leaves another day for today when the person asks for it, or when the app is next opened and that
 * day is done. An open form stays then, since they may have left to look something up.
 */
export function useReturnToToday(show: (date: Day) => void, isDone: boolean) {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();

  useEffect(
    () => navigation.addListener('tabPress', () => show(dayOf(new Date()))),
    [navigation, show],
  );
  useEffect(() => onGoToToday(() => show(dayOf(new Date()))), [show]);
  useForeground(() => {
    if (isDone && navigation.isFocused()) show(dayOf(new Date()));
  });
}
