import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gauge from 'lucide-react-native/icons/gauge';
import Leaf from 'lucide-react-native/icons/leaf';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Overview } from '@/components/Overview';
import { ScoreSpread } from '@/components/ScoreSpread';
import { turned } from '@/domain/calendar';
import { meanText, tally, type ScoreTally } from '@/domain/score';
import type { PageDays } from '@/stores/calendar.store';
import { usePageName } from '../../hooks/usePageName';
import { NothingLogged } from './NothingLogged';

const FIGURES = [
  { icon: CalendarCheck, label: 'Days logged', text: ({ logged }: ScoreTally) => String(logged) },
  { icon: Gauge, label: 'Average', text: ({ mean }: ScoreTally) => meanText(mean) },
  {
    icon: Leaf,
    label: 'Good days',
    text: ({ good, logged }: ScoreTally) => (logged ? String(good) : '—'),
  },
];

/** A month or year in figures, beside the one before. */
export const Figures = memo(function Figures({ page, days, daysBefore }: PageDays) {
  const nameOf = usePageName();
  if (days.length + daysBefore.length === 0) return <NothingLogged page={page} />;

  const before = turned(page, -1);
  const scores = days.map(({ score }) => score);
  const scoresBefore = daysBefore.map(({ score }) => score);
  const [own, earlier] = [tally(scores), tally(scoresBefore)];

  return (
    <Card
      testID="calendar-figures"
      title={`${nameOf(page, 'month')} in figures`}
      caption="A good day is one scored 1 or 2"
      className="gap-4"
    >
      <Overview
        items={FIGURES.map(({ text, ...figure }) => ({
          ...figure,
          value: text(own),
          caption: `${text(earlier)} in ${nameOf(before, 'monthShort')}`,
        }))}
      />
      <View className="gap-3">
        <ScoreSpread name={nameOf(page, 'month')} scores={scores} />
        <ScoreSpread name={nameOf(before, 'month')} scores={scoresBefore} />
      </View>
    </Card>
  );
});
