import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { HeaderAction } from '@/components/HeaderAction';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/layouts/Page.layout';
import { useToday } from '@/stores/clock';
import { useProgress } from '@/stores/progress.store';
import { ProgressCards } from './components/ProgressCards';

export function ProgressScreen() {
  const { navigate } = useNavigation();
  const query = useProgress(useToday());

  return (
    <Page
      title="Progress"
      actions={<HeaderAction icon={Share} label="Share" onPress={() => navigate('ShareCard')} />}
    >
      <Loaded query={query}>{(progress) => <ProgressCards progress={progress} />}</Loaded>
    </Page>
  );
}
