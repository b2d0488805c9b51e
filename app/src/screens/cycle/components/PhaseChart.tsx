import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Text } from '@/components/Text';
import { PHASE_NAMES, phaseLabel, type Phase } from '@/domain/cycle/cycle';
import { counted } from '@/domain/format';
import type { PhaseTally } from '@/domain/report/cycle';
import { averageText, meanText, SCORES } from '@/domain/score';
import { usePhaseColours } from '@/features/cycle/usePhaseColours';

const POINT_HEIGHT = 36;
const FIGURE_HEIGHT = 36;
const BAR_WIDTH = 40;

interface PhaseChartProps {
  phases: readonly PhaseTally[];
  selected: Phase;
  onSelect(phase: Phase): void;
}

/** A bar for each phase. Its whole column is the control that shows the days behind it. */
export function PhaseChart({ phases, selected, onSelect }: PhaseChartProps) {
  const colourOf = usePhaseColours();
  const [width, setWidth] = useState(0);
  const spacing = width / phases.length - BAR_WIDTH;
  const top = Math.max(SCORES.length / 2, ...phases.map(({ mean }) => mean ?? 0));
  const height = top * POINT_HEIGHT;

  return (
    <View className="-mx-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View role="radiogroup" aria-label="Phase" className="flex-row">
        {phases.map(({ phase, mean, logged }) => (
          <Pressable
            key={phase}
            role="radio"
            aria-checked={phase === selected}
            aria-label={`${phaseLabel(phase)}: ${averageText({ mean, logged })}`}
            onPress={() => onSelect(phase)}
            className={`flex-1 items-center rounded-2xl pb-2 active:opacity-70 ${phase === selected ? 'bg-surface-secondary' : ''}`}
          >
            <View
              className="justify-end"
              style={{ height: FIGURE_HEIGHT + height, paddingBottom: (mean ?? 0) * POINT_HEIGHT }}
            >
              <Text allowFontScaling={false} className="font-bold text-[20px] leading-[30px]">
                {meanText(mean)}
              </Text>
            </View>
            <Text
              maxFontSizeMultiplier={1.15}
              className="mt-2 text-center font-semibold text-[12px] leading-[15px]"
            >
              {PHASE_NAMES[phase].split(' ')[0]}
            </Text>
            <Text maxFontSizeMultiplier={1.15} className="text-[12px] leading-[16px] text-muted">
              {counted(logged, 'day')}
            </Text>
          </Pressable>
        ))}
      </View>
      {width > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute top-0 right-0 overflow-hidden"
          style={{ left: spacing / 2, height: FIGURE_HEIGHT + height }}
        >
          <BarChart
            data={phases.map(({ phase, mean }) => ({
              value: mean ?? 0,
              frontColor: colourOf(phase),
            }))}
            width={width}
            height={height}
            maxValue={top}
            noOfSections={1}
            yAxisExtraHeight={FIGURE_HEIGHT}
            barWidth={BAR_WIDTH}
            barBorderRadius={12}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        </View>
      )}
    </View>
  );
}
