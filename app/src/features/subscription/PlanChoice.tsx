import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { TickMark } from '@/components/TickMark';
import { annualSaving, PLAN_WORDS, priceText } from '@/domain/subscription/plans';
import type { Plan, PlanType } from '@/ports/billing';

interface PlanChoiceProps {
  plans: readonly Plan[];
  selected: PlanType;
  onSelect(plan: PlanType): void;
}

export function PlanChoice({ plans, selected, onSelect }: PlanChoiceProps) {
  const percent = annualSaving(plans);
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2">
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
            className={`flex-row items-center gap-3 rounded-3xl border-2 bg-surface px-3.5 py-3 active:opacity-70 ${checked ? 'border-accent' : 'border-border'}`}
          >
            <TickMark checked={checked} className="size-5.5 rounded-full" tickSize={14} />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
              <View className="max-w-full items-start gap-0.5">
                <Text className="font-semibold">
                  {name}
                  {saving && <Text className="font-semibold text-accent"> · {saving}</Text>}
                </Text>
                {trial && <Badge tone="accent" label={trial} />}
              </View>
              <View className="ml-auto max-w-full items-end">
                <Text variant="section">{plan.displayPrice}</Text>
                <Text variant="caption">a {period}</Text>
              </View>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
