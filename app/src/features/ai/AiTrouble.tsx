import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanText from 'lucide-react-native/icons/scan-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { CallFailure, type FailureKind } from '@/domain/ai/call-failure';

const OFFLINE = new CallFailure('offline');

const ICONS: Partial<Record<FailureKind, LucideIcon>> = {
  timeout: TimerOff,
  dropped: Unplug,
  limit: Hourglass,
  budget: Hourglass,
  withheld: ShieldAlert,
  unreadable: ScanText,
};

interface AiTroubleProps {
  online: boolean;
  error: unknown;
  /** A hint for while all is well. */
  children?: string;
}

/** Why an AI action can't start, or else why the last one failed. */
export function AiTrouble({ online, error, children }: AiTroubleProps) {
  if (!online) {
    return <Notice tone="warning" icon={WifiOff} title={OFFLINE.title} text={OFFLINE.detail} />;
  }
  if (!error && children) {
    return (
      <Text variant="small" className="text-center text-muted">
        {children}
      </Text>
    );
  }
  return error instanceof CallFailure ? (
    <Notice tone="danger" icon={ICONS[error.kind]} title={error.title} text={error.detail} />
  ) : (
    <ErrorNotice error={error} />
  );
}
