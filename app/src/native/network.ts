import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import type { Network } from '@/ports/network';

// Not knowing counts as online: the request itself will tell. Android's `isConnected` is false then.
const isOnline = ({ type }: NetworkState) => type !== NetworkStateType.NONE;

export function createNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, { ...init, credentials: 'omit' }),
    isOnline: () => getNetworkStateAsync().then(isOnline, () => true),
    onChange(listener) {
      const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
      return () => subscription.remove();
    },
  };
}
