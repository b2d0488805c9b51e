import BedDouble from 'lucide-react-native/icons/bed-double';
import { useState } from 'react';
import { useAsk } from '@/components/ask';
import { SwitchRow } from '@/components/List';
import { turnSleepOn } from '@/services/conditions/sleep';
import { useForeground } from '@/stores/clock';
import { useDevice } from '@/stores/context';
import { useAction } from '@/stores/query';
import { useSettings, useUpdateSettings } from '@/stores/settings.store';

const REFUSALS = {
  denied: (store: string) => ({
    title: 'Sleep access is off',
    text: `Sleep stays off. You can let Skin Diary read it in ${store}, then switch it on here.`,
  }),
  unavailable: (store: string) => ({
    title: `${store} isn’t available`,
    text: 'It is missing from this phone or needs an update, so sleep stays off. You can still tag a day with “Poor sleep”.',
  }),
};

export function SleepRow() {
  const { sleep } = useDevice();
  const enabled = useSettings((settings) => settings.sleepEnabled);
  const turnOn = useAction(turnSleepOn);
  const update = useUpdateSettings();
  const ask = useAsk();
  const [hasAccess, setHasAccess] = useState(true);
  useForeground(() => {
    if (enabled) sleep.hasAccess().then(setHasAccess, () => setHasAccess(false));
  });

  function explain(answer: 'granted' | keyof typeof REFUSALS) {
    setHasAccess(answer === 'granted');
    if (answer === 'granted') return;
    void ask({
      ...REFUSALS[answer](sleep.storeName),
      icon: BedDouble,
      tone: 'warning',
      choices: [{ label: 'OK', variant: 'primary', answer: null }],
    });
  }

  return (
    <SwitchRow
      icon={BedDouble}
      title="Sleep"
      description={
        enabled && !hasAccess
          ? `Left empty until you allow access in ${sleep.storeName}`
          : `The night’s hours from ${sleep.storeName}, read on this phone`
      }
      value={enabled}
      onChange={(on) =>
        on
          ? turnOn.mutate(undefined, { onSuccess: explain })
          : update.mutate({ sleepEnabled: false })
      }
    />
  );
}
