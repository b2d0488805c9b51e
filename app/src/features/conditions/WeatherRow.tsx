import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useConfirm } from '@/components/ask';
import { SwitchRow } from '@/components/List';
import type { PermissionState } from '@/ports/permission';
import { turnWeatherOff, turnWeatherOn } from '@/services/conditions/weather';
import { useDevice } from '@/stores/context';
import { useAction } from '@/stores/query';
import { useSettings } from '@/stores/settings.store';

export function WeatherRow() {
  const { system } = useDevice();
  const enabled = useSettings((settings) => settings.weatherEnabled);
  const turnOn = useAction(turnWeatherOn);
  const turnOff = useAction(turnWeatherOff);
  const confirm = useConfirm();

  async function explain(answer: PermissionState) {
    if (answer !== 'denied') return;
    const open = await confirm({
      icon: MapPinOff,
      tone: 'warning',
      title: 'Location is off',
      text: 'Weather can’t be looked up without your rough location. You can allow it for Skin Diary in your phone’s settings.',
      confirm: 'Open settings',
      cancel: 'Not now',
    });
    if (open) await system.openSettings();
  }

  return (
    <SwitchRow
      icon={CloudSun}
      title="Weather"
      description="Humidity and peak UV. Sends your location, rounded to about 11 km."
      value={enabled}
      onChange={(on) => (on ? turnOn.mutate(undefined, { onSuccess: explain }) : turnOff.mutate())}
    />
  );
}
