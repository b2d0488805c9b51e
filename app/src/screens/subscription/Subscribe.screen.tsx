import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { Paywall } from '@/features/subscription/Paywall';
import { SubscriptionSection } from '@/features/subscription/SubscriptionSection';
import { Page } from '@/layouts/Page.layout';
import { usePaidOpen } from '@/stores/access';

export function SubscribeScreen() {
  const navigation = useNavigation();
  if (!usePaidOpen()) return <Paywall />;
  return (
    <Page
      title="Skin Diary Plus"
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <Hero
        icon={BadgeCheck}
        title="You have Plus"
        text="Every feature is open. You’ll find comparisons, timelapses and longer reports under Progress."
      >
        <SubscriptionSection />
      </Hero>
    </Page>
  );
}
