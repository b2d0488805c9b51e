import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { Loading } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { explain } from '@/domain/problem';
import type { PaidFeature } from '@/domain/subscription/access';
import { Page } from '@/layouts/Page.layout';
import type { PlanType } from '@/ports/billing';
import { usePlans } from '@/stores/subscription.store';
import { IncludedCard } from './IncludedCard';
import { PaywallHero } from './PaywallHero';
import { PlanChoice } from './PlanChoice';
import { PurchaseBar } from './PurchaseBar';
import { SmallPrint } from './SmallPrint';

export function Paywall({ feature }: { feature?: PaidFeature }) {
  const { data: plans = [], error, isPending, refetch } = usePlans();
  const [chosen, setChosen] = useState<PlanType>('annual');
  const plan = plans.find(({ type }) => type === chosen) ?? plans[0];

  return (
    <Page title="Skin Diary Plus" footer={plan && <PurchaseBar plan={plan} />}>
      {error && !plan && (
        <Notice
          tone="warning"
          icon={CloudOff}
          text={explain(error)}
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      <PaywallHero feature={feature} />
      {isPending && <Loading />}
      {plan && <PlanChoice plans={plans} selected={plan.type} onSelect={setChosen} />}
      <IncludedCard />
      <SmallPrint />
    </Page>
  );
}
