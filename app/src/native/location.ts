import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Location } from '@/ports/location';
import { permissionState } from './permission';

const RECENT_MS = 15 * 60_000;

export const location: Location = {
  permission: {
    check: () => getForegroundPermissionsAsync().then(permissionState),
    request: () => requestForegroundPermissionsAsync().then(permissionState),
  },

  async position() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
