import { View } from 'react-native';
import { ListSection } from '@/components/List';
import { Segmented } from '@/components/Segmented';
import { useSettings, useUpdateSettings } from '@/stores/settings.store';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection() {
  const current = useSettings((settings) => settings.appearance);
  const update = useUpdateSettings();
  return (
    <ListSection title="Appearance">
      <View className="p-3">
        <Segmented
          role="radio"
          label="Appearance"
          options={APPEARANCES}
          value={current}
          onChange={(appearance) => update.mutate({ appearance })}
        />
      </View>
    </ListSection>
  );
}
