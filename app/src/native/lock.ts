import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { Lock, UnlockResult } from '@/ports/lock';

const FULL_BLUR = 1;

const REFUSALS: Partial<Record<LocalAuthenticationError, UnlockResult>> = {
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  timeout: 'cancelled',
  user_cancel: 'cancelled',
  lockout: 'needs-passcode',
  not_available: 'needs-passcode',
  user_fallback: 'needs-passcode',
  passcode_not_set: 'no-passcode',
  // iOS means that no face or finger is enrolled. Android means that there is no screen lock at all.
  not_enrolled: Platform.OS === 'ios' ? 'needs-passcode' : 'no-passcode',
};

function nameOf(types: AuthenticationType[]): string {
  const hasFace = types.includes(AuthenticationType.FACIAL_RECOGNITION);
  if (Platform.OS === 'ios') return hasFace ? 'Face ID' : 'Touch ID';
  // Android lists the sensors that the phone has, not the ones that are enrolled.
  const onlyFinger = types.length === 1 && types[0] === AuthenticationType.FINGERPRINT;
  return onlyFinger ? 'fingerprint' : 'biometrics';
}

export const lock: Lock = {
  async support() {
    const [level, isEnrolled, types] = await Promise.all([
      getEnrolledLevelAsync(),
      isEnrolledAsync(),
      supportedAuthenticationTypesAsync(),
    ]);
    return {
      hasPasscode: level !== SecurityLevel.NONE,
      biometricsName: isEnrolled ? nameOf(types) : null,
    };
  },

  async prompt({ reason, allowPasscode }) {
    const result = await authenticateAsync({
      promptMessage: reason,
      // Android reports no failed attempt to count, so its prompt offers the passcode from the start.
      disableDeviceFallback: Platform.OS === 'ios' && !allowPasscode,
      fallbackLabel: 'Use passcode',
      requireConfirmation: false,
    });
    return result.success ? 'unlocked' : (REFUSALS[result.error] ?? 'failed');
  },

  // Always off first: iOS would stack its observers, and Android would skip a recreated window.
  async setCovered(covered) {
    if (Platform.OS === 'ios') {
      await disableAppSwitcherProtectionAsync();
      if (covered) await enableAppSwitcherProtectionAsync(FULL_BLUR);
    } else {
      await allowScreenCaptureAsync();
      if (covered) await preventScreenCaptureAsync();
    }
  },
};
