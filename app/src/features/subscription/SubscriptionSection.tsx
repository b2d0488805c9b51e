import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Gem from 'lucide-react-native/icons/gem';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ListRow, ListSection } from '@/components/List';
import { subscriptionText } from '@/domain/subscription/plans';
import { manageSubscription } from '@/services/subscription';
import { usePaidOpen } from '@/stores/access';
import { useFormat } from '@/stores/context';
import { useAction } from '@/stores/query';
import { useSettings } from '@/stores/settings.store';
import { useRestore } from './useRestore';

export function SubscriptionSection() {
  return (
    <ListSection title="Subscription">{usePaidOpen() ? <PlusRows /> : <FreeRows />}</ListSection>
  );
}

function PlusRows() {
  const format = useFormat();
  const entitlement = useSettings((settings) => settings.entitlement);
  const manage = useAction(manageSubscription);
  return (
    <>
      <ListRow
        icon={Gem}
        title="Skin Diary Plus"
        description={entitlement ? subscriptionText(entitlement, format) : undefined}
      />
      <ListRow
        icon={ExternalLink}
        title="Manage subscription"
        description="Change or cancel in the store"
        onPress={() => manage.mutate()}
      />
    </>
  );
}

function FreeRows() {
  const navigation = useNavigation();
  const { restore, restoring } = useRestore();
  return (
    <>
      <ListRow
        icon={Gem}
        title="Skin Diary Plus"
        description="You’re on the free plan"
        onPress={() => navigation.navigate('Subscribe')}
      />
      <ListRow icon={RotateCcw} title="Restore purchases" disabled={restoring} onPress={restore} />
    </>
  );
}
