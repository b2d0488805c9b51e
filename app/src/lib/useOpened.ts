import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Whether the screen is in view, or has been. Leaving it redraws nothing. */
export function useOpened(): boolean {
  const navigation = useNavigation();
  const [opened, setOpened] = useState(navigation.isFocused);
  useEffect(() => navigation.addListener('focus', () => setOpened(true)), [navigation]);
  return opened;
}
