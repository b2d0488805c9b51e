import { useEffect, useState } from 'react';
import { useForeground } from './clock';
import { useDevice } from './context';

/** Online until the phone says otherwise. */
export function useOnline(): boolean {
  const { network } = useDevice();
  const [online, setOnline] = useState(true);
  useForeground(() => void network.isOnline().then(setOnline));
  useEffect(() => network.onChange(setOnline), [network]);
  return online;
}
