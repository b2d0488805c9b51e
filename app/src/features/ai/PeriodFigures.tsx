import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gauge from 'lucide-react-native/icons/gauge';
import Leaf from 'lucide-react-native/icons/leaf';
import { Overview } from '@/components/Overview';
import { counted } from '@/domain/format';
import type { PeriodReport } from '@/domain/report/report';
import { meanText, percentText } from '@/domain/score';

export function PeriodFigures({ report }: { report: PeriodReport }) {
  const { logged, length, mean, good, goodPercent } = report;
  return (
    <Overview
      items={[
        {
          icon: CalendarCheck,
          value: String(logged),
          label: 'Logged',
          caption: `of ${counted(length, 'day')}`,
        },
        {
          icon: Gauge,
          value: meanText(mean),
          label: 'Average',
          caption: `over ${counted(logged, 'day')}`,
        },
        {
          icon: Leaf,
          value: percentText(goodPercent),
          label: 'Good days',
          caption: `${good} of ${logged}`,
        },
      ]}
    />
  );
}
