import Hourglass from 'lucide-react-native/icons/hourglass';
import { Button } from '@/components/Button';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { offerText } from '@/domain/subscription/plans';
import type { Plan } from '@/ports/billing';
import type { PurchaseResult } from '@/services/subscription';
import { usePurchase } from '@/stores/subscription.store';

const WAITING: Partial<Record<PurchaseResult, string>> = {
  pending: 'Your purchase is waiting for approval. Plus opens as soon as the store confirms it.',
  unconfirmed:
    'The store took your purchase but hasn’t confirmed it yet. If Plus doesn’t open soon, choose Restore purchases.',
};

export function PurchaseBar({ plan }: { plan: Plan }) {
  const purchase = usePurchase();
  const waiting = purchase.data && WAITING[purchase.data];
  return (
    <>
      <ErrorNotice error={purchase.error} />
      {waiting !== undefined && <Notice icon={Hourglass} text={waiting} />}
      <Button
        label={plan.trialDays ? 'Start free trial' : 'Subscribe'}
        busy={purchase.isPending}
        onPress={() => purchase.mutate(plan.type)}
      />
      <Text variant="caption" maxFontSizeMultiplier={1.4} className="text-center">
        {offerText(plan)}
      </Text>
    </>
  );
}
