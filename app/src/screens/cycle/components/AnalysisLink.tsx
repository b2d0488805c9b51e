import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lock from 'lucide-react-native/icons/lock';
import { Icon } from '@/components/Icon';
import { ListRow, ListSection } from '@/components/List';
import { usePaidOpen } from '@/stores/access';

export function AnalysisLink() {
  const { navigate } = useNavigation();
  return (
    <ListSection>
      <ListRow
        icon={ChartColumn}
        title="Cycle analysis"
        description="Your scores, phase by phase"
        trailing={!usePaidOpen() && <Icon icon={Lock} size={16} colour="muted" />}
        onPress={() => navigate('CycleAnalysis')}
      />
    </ListSection>
  );
}
