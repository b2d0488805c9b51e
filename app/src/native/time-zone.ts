import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { closeDatabases } from './sql';

const phoneZone = () => getCalendars()[0].timeZone;

/**
 * Hermes keeps the time zone that it started in, so after a flight `Date` would give the wrong day and
 * hour. Only a restart resets it, and the diary and its drafts are made to survive one at any moment.
 */
export function followTimeZone(): void {
  const engineZone = phoneZone();
  AppState.addEventListener('change', (state) => {
    if (state !== 'active' || phoneZone() === engineZone) return;
    void closeDatabases().then(() => reloadAppAsync('The time zone changed'));
  });
}
