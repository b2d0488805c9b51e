import type { Network } from '@/ports/network';
import type { Controls } from './controls';

/** A connection that `airplaneMode` cuts. */
export function createFakeNetwork(
  controls: Controls,
  apiUrl: string,
  send: Network['fetch'],
): Network {
  return {
    apiUrl,
    async fetch(url, init) {
      if (controls.get().airplaneMode) throw new TypeError('Network request failed');
      return send(url, init);
    },
    isOnline: async () => !controls.get().airplaneMode,
    onChange: (listener) =>
      controls.subscribe(({ airplaneMode }, before) => {
        if (airplaneMode !== before.airplaneMode) listener(!airplaneMode);
      }),
  };
}
