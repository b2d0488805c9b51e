import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '@/components/Card';
import { announce } from '@/components/concealment';
import { Icon } from '@/components/Icon';
import { usePalette } from '@/components/palette';
import { Text } from '@/components/Text';
import type { NamedPhoto } from '@/domain/ai/summary/outgoing';
import { WritingLines } from '@/features/ai/WritingLines';

export function SummaryProgress({ photos, step }: { photos: readonly NamedPhoto[]; step: number }) {
  const { accent } = usePalette();
  const steps = [
    'Reading your record',
    ...photos.map(({ name }) => `Describing the ${name.toLowerCase()}`),
  ];
  const current = steps[step] ?? '';
  useEffect(() => announce(current), [current]);

  return (
    <Card title="Writing your summary…" caption="Nothing is saved until it is complete">
      <View
        accessible
        role="progressbar"
        aria-label={current}
        aria-valuemin={0}
        aria-valuemax={steps.length}
        aria-valuenow={step}
        className="gap-3 rounded-2xl bg-surface-secondary p-3.5"
      >
        {steps.map((label, index) => (
          <View key={label} className="flex-row items-center gap-3">
            {index === step ? (
              <ActivityIndicator aria-hidden color={accent} />
            ) : (
              <Icon
                icon={index < step ? CircleCheck : Circle}
                colour={index < step ? 'accent' : 'separator'}
              />
            )}
            <Text className={`flex-1 ${index === step ? 'font-medium' : 'text-muted'}`}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <WritingLines />
    </Card>
  );
}
