import { useAsk } from '@/components/ask';
import { SwitchRow } from '@/components/List';
import { useToast } from '@/components/toast';
import { letsIn } from '@/domain/lock';
import { useLock } from '@/stores/lock.store';
import { useSettings, useUpdateSettings } from '@/stores/settings.store';
import { methodIcon } from './method-icon';

export function LockRow() {
  const enabled = useSettings((settings) => settings.lockEnabled);
  const support = useLock((lock) => lock.support);
  const check = useLock((lock) => lock.check);
  const update = useUpdateSettings();
  const ask = useAsk();
  const toast = useToast();
  const biometrics = support?.biometricsName ?? null;

  async function change(lockEnabled: boolean) {
    const reason = `Turn ${lockEnabled ? 'on' : 'off'} the app lock`;
    const result = await check({ reason, allowPasscode: true });
    if (result === 'no-passcode' && lockEnabled) {
      await ask({
        icon: methodIcon(null),
        title: 'Set a passcode first',
        text: 'The app lock uses your phone’s own passcode. Set one in your phone’s settings, then come back.',
        choices: [{ label: 'OK', variant: 'primary', answer: null }],
      });
    } else if (letsIn(result)) {
      update.mutate({ lockEnabled });
    } else if (result !== 'cancelled') {
      toast(`That didn’t match, so the lock is still ${enabled ? 'on' : 'off'}.`, 'failed');
    }
  }

  const lacksPasscode = support?.hasPasscode === false;
  return (
    <SwitchRow
      icon={methodIcon(biometrics)}
      tone={lacksPasscode && enabled ? 'warning' : undefined}
      title="App lock"
      description={
        lacksPasscode
          ? 'Works only while this phone has a passcode'
          : `Ask for ${biometrics ?? 'your passcode'} at launch and after a minute away`
      }
      value={enabled}
      onChange={change}
    />
  );
}
