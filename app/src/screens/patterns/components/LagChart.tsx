import { View } from 'react-native';
import { LegendKey } from '@/components/LegendKey';
import { Text } from '@/components/Text';
import { counted } from '@/domain/format';
import type { Finding } from '@/domain/patterns/patterns';
import { FACTOR_NAMES, groupText, LAG_NAMES } from '@/domain/patterns/wording';
import { meanText } from '@/domain/score';

const POINT_HEIGHT = 26;
const FILLS = { exposed: 'bg-accent', others: 'bg-separator' };

/** Average scores with and without the factor at each lag, with the finding's own set apart. */
export function LagChart({ finding }: { finding: Finding }) {
  return (
    <View className="gap-2">
      <View className="flex-row">
        {finding.byLag.map(({ lag, exposed, others }) => {
          const isFound = lag === finding.lag;
          return (
            <View
              key={lag}
              accessible
              role="img"
              aria-label={`${LAG_NAMES[lag]}: average ${groupText(exposed)}, otherwise ${groupText(others)}`}
              className={`flex-1 items-center justify-end gap-2 rounded-2xl py-2.5 ${isFound ? 'bg-surface-secondary' : ''}`}
            >
              <View className="flex-row items-end gap-1.5">
                <Bar group={exposed} fill={FILLS.exposed} isFound={isFound} />
                <Bar group={others} fill={FILLS.others} isFound={isFound} />
              </View>
              <Text
                maxFontSizeMultiplier={1.2}
                className={`text-[12px] leading-[16px] ${isFound ? 'font-semibold' : 'text-muted'}`}
              >
                {LAG_NAMES[lag]}
              </Text>
            </View>
          );
        })}
      </View>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
        <Key name={FACTOR_NAMES[finding.factor]} fill={FILLS.exposed} />
        <Key name="Otherwise" fill={FILLS.others} />
        <Text variant="caption">Lower is calmer</Text>
      </View>
    </View>
  );
}

interface BarProps {
  group: { mean: number | null; logged: number };
  fill: string;
  isFound: boolean;
}

function Bar({ group: { mean, logged }, fill, isFound }: BarProps) {
  return (
    <View className="items-center gap-1">
      <Text
        maxFontSizeMultiplier={1.3}
        className={`leading-[20px] ${isFound ? 'font-bold text-[16px]' : 'text-[13px] text-muted'}`}
      >
        {meanText(mean)}
      </Text>
      <View
        className={`w-7 rounded-lg ${fill} ${isFound ? '' : 'opacity-35'}`}
        style={{ height: (mean ?? 0) * POINT_HEIGHT }}
      />
      <Text
        maxFontSizeMultiplier={1.2}
        className="text-center text-[12px] leading-[14px] text-muted"
      >
        {counted(logged, 'day').replace(' ', '\n')}
      </Text>
    </View>
  );
}

function Key({ name, fill }: { name: string; fill: string }) {
  return (
    <LegendKey name={name}>
      <View className={`size-2.5 rounded-full ${fill}`} />
    </LegendKey>
  );
}
