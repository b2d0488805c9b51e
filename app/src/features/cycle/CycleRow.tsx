import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import Orbit from 'lucide-react-native/icons/orbit';
import { ListRow, SwitchRow } from '@/components/List';
import { useSettings, useUpdateSettings } from '@/stores/settings.store';

export function CycleRow() {
  const { navigate } = useNavigation();
  const enabled = useSettings((settings) => settings.cycleEnabled);
  const hasStarted = useSettings((settings) => settings.disclaimerAckAt !== null);
  const update = useUpdateSettings();
  return (
    <>
      <SwitchRow
        icon={Orbit}
        title="Cycle tracking"
        description={
          enabled && hasStarted
            ? 'Turning it off hides your periods without deleting them'
            : 'Period dates and estimated phases beside your scores'
        }
        value={enabled}
        onChange={(cycleEnabled) => update.mutate({ cycleEnabled })}
      />
      {enabled && hasStarted && (
        <ListRow icon={Droplet} title="Periods and phases" onPress={() => navigate('Cycle')} />
      )}
    </>
  );
}
