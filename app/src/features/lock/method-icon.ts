import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';

/** `null` is the passcode. */
export function methodIcon(biometricsName: string | null): LucideIcon {
  if (biometricsName === null) return LockKeyhole;
  return biometricsName === 'Face ID' ? ScanFace : FingerprintPattern;
}
