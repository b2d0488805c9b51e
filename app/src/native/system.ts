import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { Linking } from 'react-native';
import type { System } from '@/ports/system';

export const system: System = {
  appVersion: Constants.expoConfig?.version ?? '',

  locale() {
    const [{ languageTag, regionCode }] = getLocales();
    const first = getCalendars()[0].firstWeekday ?? Weekday.MONDAY;
    return {
      tag: languageTag,
      region: regionCode,
      firstWeekday: first === Weekday.SUNDAY ? 7 : first - 1,
    };
  },

  openSettings: () => Linking.openSettings(),

  haptic(kind) {
    const feedback =
      kind === 'select' ? selectionAsync() : notificationAsync(NotificationFeedbackType.Success);
    feedback.catch(() => {});
  },

  hideSplash: () => hide(),
};
