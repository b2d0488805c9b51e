import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import { IconButton } from '@/components/IconButton';
import { useSettings } from '@/stores/settings.store';

export function CycleButton() {
  const { navigate } = useNavigation();
  const enabled = useSettings((settings) => settings.cycleEnabled);
  return enabled && <IconButton icon={Droplet} label="Cycle" onPress={() => navigate('Cycle')} />;
}
