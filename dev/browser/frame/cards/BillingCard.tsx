import CreditCard from 'lucide-react-native/icons/credit-card';
import { useClock } from '@/stores/clock';
import { Card, Choice, Toggle, type CardProps } from '../parts';

export function BillingCard(props: CardProps) {
  const { controls } = props.handle;
  const { subscription, purchaseOutcome, pendingPlan } = props.state;
  const standing = useClock((now) => {
    if (!subscription) return 'none';
    return new Date(subscription.expiresAt) > now ? 'live' : 'expired';
  });
  const become = {
    none: () => controls.set({ subscription: null }),
    live: () => controls.startSubscription(),
    expired: () => controls.expireSubscription(),
  };

  return (
    <Card icon={CreditCard} title="Billing">
      <Choice
        label="Subscription"
        value={standing}
        options={{ none: 'None', live: 'Live', expired: 'Expired' }}
        onChange={(wanted) => become[wanted]()}
      />
      <Choice
        label="A purchase"
        value={purchaseOutcome}
        options={{
          succeed: 'Succeeds',
          cancel: 'Is cancelled',
          fail: 'Fails',
          pending: 'Stays pending',
        }}
        onChange={(outcome) => controls.set({ purchaseOutcome: outcome })}
      />
      <Toggle {...props} label="Free trial on offer" flag="trialEligible" />
      {pendingPlan && (
        <button onClick={() => controls.approvePurchase()}>Approve the pending purchase</button>
      )}
    </Card>
  );
}
