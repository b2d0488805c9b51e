import { Text as NativeText, View } from 'react-native';
import { Text } from '@/components/Text';
import { counted } from '@/domain/format';
import { percentText, SCORE_SCALE, spreadOf, tally, type Score } from '@/domain/score';

/** How the logged days divide among the five scores. */
export function ScoreSpread({ name, scores }: { name: string; scores: readonly Score[] }) {
  const { logged, goodPercent } = tally(scores);
  const basis = logged
    ? `${percentText(goodPercent)} good, of ${counted(logged, 'logged day')}`
    : 'Nothing logged';
  const shares = spreadOf(scores).filter(({ count }) => count > 0);
  const spoken = shares.map(({ score, count }) => `${counted(count, 'day')} scored ${score}`);

  return (
    <View
      accessible
      role="img"
      aria-label={[name, basis, ...spoken].join('. ')}
      className="gap-1.5"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="small" className="font-medium">
          {name}
        </Text>
        <Text variant="caption" className="shrink tabular-nums">
          {basis}
        </Text>
      </View>
      <View
        className={`h-5 flex-row gap-0.5 overflow-hidden rounded-lg ${logged ? '' : 'bg-surface-secondary'}`}
      >
        {shares.map(({ score, count }) => (
          <NativeText
            key={score}
            allowFontScaling={false}
            className="min-w-3 basis-0 text-center font-bold text-[11px] leading-[20px]"
            style={{
              flexGrow: count,
              backgroundColor: SCORE_SCALE[score].fill,
              color: SCORE_SCALE[score].ink,
            }}
          >
            {score}
          </NativeText>
        ))}
      </View>
    </View>
  );
}
