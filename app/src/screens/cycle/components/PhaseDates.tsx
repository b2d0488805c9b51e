import { View } from 'react-native';
import { Text } from '@/components/Text';
import { PHASE_NAMES, phaseSpans, type Cycle, type Phase } from '@/domain/cycle/cycle';
import { usePhaseColours } from '@/features/cycle/usePhaseColours';
import { useFormat } from '@/stores/context';

/** The dial's legend: each phase of the cycle with its dates. */
export function PhaseDates({ cycle, current }: { cycle: Cycle; current: Phase }) {
  const format = useFormat();
  const colourOf = usePhaseColours();
  return (
    <View className="-mx-2 mt-2">
      <Text variant="overline" className="px-2 pb-2">
        Estimated phases
      </Text>
      {phaseSpans(cycle).map(({ phase, from, to }) => (
        <View
          key={phase}
          accessible
          testID={`span-${phase}`}
          className={`flex-row items-center gap-2 rounded-xl px-2 py-2 ${phase === current ? 'bg-surface-secondary' : ''}`}
        >
          <View className="size-2.5 rounded-full" style={{ backgroundColor: colourOf(phase) }} />
          <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
            <Text variant="small" className={phase === current ? 'font-bold' : 'font-medium'}>
              {PHASE_NAMES[phase]}
            </Text>
            <Text variant="small" className="text-muted">
              {[...new Set([from, to])].map((day) => format.day(day, 'short')).join(' – ')}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
