import { expoModules } from './expo-modules';
import { legacyModules } from './legacy-modules';
import { healthKit } from './nitro';

export { manipulator, secureItems } from './expo-modules';
export { triggers } from './legacy-modules';
export { sqlite } from './sqlite';

/** What stands in for each library's Swift, Kotlin or C++. The libraries' own JavaScript runs on top. */
export const native = { ...expoModules, ...legacyModules, HealthKit: healthKit };

export const isAndroid = process.env.EXPO_OS === 'android';

/** Declares tests for one platform. The other doesn't list them as skipped. */
export function on(platform: 'ios' | 'android', tests: () => void) {
  if (process.env.EXPO_OS === platform) describe(`on ${platform}`, tests);
}

/** Tells everything that listens that the app went to the background or came back. */
export function changeAppState(state: 'active' | 'background') {
  const { AppState } = jest.requireActual('react-native');
  AppState.currentState = state;
  for (const [event, listener] of AppState.addEventListener.mock.calls) {
    if (event === 'change') listener(state);
  }
}
