import Activity from 'lucide-react-native/icons/activity';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Dices from 'lucide-react-native/icons/dices';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';
import { IconWell } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TitledText } from '@/components/TitledText';
import { PATTERNS_CAVEAT } from '@/domain/patterns/wording';

const POINTS = [
  {
    icon: CalendarRange,
    title: 'Up to a year of your diary',
    text: 'Each score is set beside tags, weather and sleep from that day and the two before. Higher and shorter mean past the middle of your own readings.',
  },
  {
    icon: Activity,
    title: 'Flares last for days',
    text: 'One flare that meets one stressful week isn’t a pattern. Flares, slow changes, days of the week and unlogged days are all allowed for.',
  },
  {
    icon: Dices,
    title: 'More than chance',
    text: 'In simulated diaries with nothing to find, fewer than 1 in 20 show a pattern. A small one can take months to appear, and one that appears can fade.',
  },
  {
    icon: Smartphone,
    title: 'Worked out on this phone',
    text: 'No AI is used, and nothing is sent anywhere.',
  },
];

export function MethodSheet({ onClose }: { onClose(): void }) {
  return (
    <Sheet title="How patterns are found" onClose={onClose}>
      {POINTS.map(({ icon, title, text }) => (
        <View key={title} className="flex-row gap-3">
          <IconWell icon={icon} />
          <TitledText title={title} text={text} />
        </View>
      ))}
      <Text variant="small" className="rounded-2xl bg-surface-secondary p-3">
        {PATTERNS_CAVEAT} Sore skin can come before a poor night as well as after one.
      </Text>
    </Sheet>
  );
}
