import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { ListRow, ListSection } from '@/components/List';
import { useDevice } from '@/stores/context';

const PAGES = [
  { route: 'Privacy', title: 'Privacy', icon: ShieldCheck },
  { route: 'Disclaimer', title: 'Not a medical device', icon: Stethoscope },
  { route: 'Terms', title: 'Terms of use', icon: FileText },
  { route: 'Attributions', title: 'Attributions', icon: HeartHandshake },
] as const;

export function AboutSection() {
  const navigation = useNavigation();
  const { appVersion } = useDevice().system;
  return (
    <ListSection title="About" footnote={`Skin Diary, version ${appVersion}`}>
      {PAGES.map(({ route, ...row }) => (
        <ListRow key={route} {...row} onPress={() => navigation.navigate(route)} />
      ))}
    </ListSection>
  );
}
