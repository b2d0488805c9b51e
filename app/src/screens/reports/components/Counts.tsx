import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/Icon';
import { usePalette } from '@/components/palette';
import { ScoreBadge } from '@/components/ScoreBadge';
import { TAG_ICONS } from '@/components/tag-icons';
import { Text } from '@/components/Text';
import { TAG_NAMES } from '@/domain/entry';
import { counted } from '@/domain/format';
import type { PeriodReport } from '@/domain/report/report';
import { SCORE_SCALE, scoreName } from '@/domain/score';

export function SpreadCard({ report: { spread, logged } }: { report: PeriodReport }) {
  return (
    <Card title="Scores" caption="Self-rated, one a day. A good day is a 1 or 2.">
      {spread.map(({ score, count }) => (
        <CountRow
          key={score}
          mark={<ScoreBadge score={score} />}
          name={SCORE_SCALE[score].word}
          spokenName={scoreName(score)}
          colour={SCORE_SCALE[score].fill}
          count={count}
          logged={logged}
        />
      ))}
    </Card>
  );
}

export function TagsCard({ report: { tags, logged } }: { report: PeriodReport }) {
  const { accent } = usePalette();
  if (tags.every(({ count }) => count === 0)) {
    return <Card title="Tags" caption="None was added in this period." />;
  }
  return (
    <Card title="Tags" caption={`Of ${counted(logged, 'logged day')}`}>
      {tags.map(({ tag, count }) => (
        <CountRow
          key={tag}
          mark={<IconWell icon={TAG_ICONS[tag]} size={32} />}
          name={TAG_NAMES[tag]}
          colour={accent}
          count={count}
          logged={logged}
        />
      ))}
    </Card>
  );
}

interface CountRowProps {
  mark: ReactNode;
  name: string;
  spokenName?: string;
  colour: string;
  count: number;
  logged: number;
}

function CountRow({ mark, name, spokenName = name, colour, count, logged }: CountRowProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${spokenName}: ${count} of ${counted(logged, 'logged day')}`}
      className="flex-row items-center gap-3"
    >
      {mark}
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="small" className="font-medium">
            {name}
          </Text>
          <Text variant="small" className="text-muted tabular-nums">
            {counted(count, 'day')}
          </Text>
        </View>
        <View className="h-1.5 rounded-full bg-surface-secondary">
          <View
            className="h-full rounded-full"
            style={{ width: `${(100 * count) / logged}%`, backgroundColor: colour }}
          />
        </View>
      </View>
    </View>
  );
}
