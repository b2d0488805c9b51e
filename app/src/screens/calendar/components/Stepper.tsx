import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';

interface StepperProps {
  /** Ends the buttons' names: "Previous month". */
  unit: string;
  onStep(count: -1 | 1): void;
  hasPrevious?: boolean;
  hasNext?: boolean;
}

export const Stepper = memo(function Stepper({
  unit,
  onStep,
  hasPrevious = true,
  hasNext = true,
}: StepperProps) {
  return (
    <View className="flex-row gap-1.5">
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
});
