import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { annualSaving, PLAN_WORDS, priceText } from '@/domain/plans';
import type { Plan, PlanType } from '@/ports/billing';

interface PlanChoiceProps {
  plans: readonly Plan[];
  selected: PlanType;
  onSelect(plan: PlanType): void;
}

export function PlanChoice({ plans, selected, onSelect }: PlanChoiceProps) {
  const percent = annualSaving(plans);
  return (
    <View role="radiogroup" aria-label="Plan" className="flex-row flex-wrap gap-3">
      {plans.map((plan) => {
        const { name, period } = PLAN_WORDS[plan.type];
        const checked = plan.type === selected;
        const trial = plan.trialDays ? `${plan.trialDays}-day free trial` : null;
        const saving = plan.type === 'annual' && percent ? `save ${percent}%` : null;
        return (
          <Pressable
            key={plan.type}
            role="radio"
            aria-checked={checked}
            aria-label={[name, priceText(plan), saving, trial].filter(Boolean).join(', ')}
            onPress={() => onSelect(plan.type)}
            className={`max-w-full min-w-[47%] grow items-start rounded-3xl border-2 bg-surface p-3 active:opacity-70 ${checked ? 'border-accent' : 'border-border'}`}
          >
            <View className="flex-row items-center justify-between gap-2 self-stretch pl-1">
              <Text variant="label">{name}</Text>
              <View
                className={`size-5.5 items-center justify-center rounded-full ${checked ? 'bg-accent' : 'border-2 border-separator'}`}
              >
                {checked && (
                  <Icon icon={Check} size={14} strokeWidth={3} colour="accent-foreground" />
                )}
              </View>
            </View>
            <Text className="mt-1 px-1 font-bold text-2xl">{plan.displayPrice}</Text>
            <Text variant="small" className="px-1 text-muted">
              a {period}
              {saving && `, ${saving}`}
            </Text>
            {trial && (
              <View className="mt-2 max-w-full">
                <Badge tone="accent" label={trial} />
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
