import { Card } from '@/components/Card';
import { ScoreChart } from '@/components/ScoreChart';
import { Text } from '@/components/Text';
import { lastDays, rangeLength } from '@/domain/day';
import { clamp } from '@/domain/numbers';
import type { ScoredDay } from '@/domain/score';
import { useFormat } from '@/stores/context';

const FEWEST_DAYS = 7;
const MOST_DAYS = 180;

/** `days` are oldest first. */
export function DaysChart({ title, days }: { title: string; days: readonly ScoredDay[] }) {
  const format = useFormat();
  const [from, to] = [days[0]?.date, days.at(-1)?.date];
  if (!from || !to) return null;
  const length = rangeLength({ from, to });
  const range = lastDays(clamp(length, FEWEST_DAYS, MOST_DAYS), to);

  return (
    <Card title={title} caption={format.range({ from, to })}>
      <ScoreChart
        range={range}
        days={days.filter(({ date }) => date >= range.from)}
        format={format}
        height={100}
      />
      {length > MOST_DAYS && (
        <Text variant="caption">The chart shows the last {MOST_DAYS} days.</Text>
      )}
    </Card>
  );
}
