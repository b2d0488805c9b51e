import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';
import { NO_FILTERS, type Search } from '@/domain/search';

/** The search, or `null` while it is closed. Android's Back button closes it. */
export function useSearch() {
  const [search, change] = useState<Search | null>(null);
  const isOpen = search !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isOpen) return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        change(null);
        return true;
      });
      return () => back.remove();
    }, [isOpen]),
  );

  const start = () => change({ text: '', ...NO_FILTERS });
  return { search, change, start, close: () => change(null) };
}
