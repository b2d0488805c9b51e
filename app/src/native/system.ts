import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { Linking, Platform } from 'react-native';
import type { System } from '@/ports/system';

/**
 * On iOS, Hermes passes Intl's `calendar` option on under a name that Foundation doesn't know, and a
 * Thai or Persian phone would name other years and months. It does keep a calendar that is in the tag.
 */
const TAG_SUFFIX = Platform.OS === 'ios' ? '-u-ca-gregory' : '';

const OUTCOMES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const system: System = {
  appVersion: Constants.expoConfig?.version ?? '',

  locale() {
    const [{ languageTag, regionCode }] = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    const first = firstWeekday ?? Weekday.MONDAY;
    return {
      tag: languageTag.includes('-u-') ? languageTag : languageTag + TAG_SUFFIX,
      region: regionCode,
      firstWeekday: first === Weekday.SUNDAY ? 7 : first - 1,
      uses24HourClock: uses24hourClock ?? true,
    };
  },

  openSettings: () => Linking.openSettings(),

  haptic(kind) {
    const feedback = kind === 'select' ? selectionAsync() : notificationAsync(OUTCOMES[kind]);
    feedback.catch(() => {});
  },

  hideSplash: () => hide(),
};
