import { createFakePermission, type Controls } from '@skin-diary/stand-ins';
import type { Location, Position } from '@/ports/location';

/** For a computer that can't tell where it is. */
const GREENWICH: Position = { lat: 51.4779, lon: -0.0015 };

const position = () =>
  new Promise<Position>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      (error) =>
        error.code === error.PERMISSION_DENIED
          ? reject(new Error(error.message))
          : resolve(GREENWICH),
      { timeout: 3000 },
    ),
  );

/** Allowed only when both the controls and the browser allow it. */
export function createLocation(controls: Controls): Location {
  const permission = createFakePermission(controls, 'location');
  return {
    position,
    permission: {
      async check() {
        const { state } = await navigator.permissions.query({ name: 'geolocation' });
        return state === 'denied' ? state : permission.check();
      },
      async request() {
        if ((await permission.request()) === 'granted') {
          await position().catch(() => controls.set({ permissions: { location: 'denied' } }));
        }
        return permission.check();
      },
    },
  };
}
