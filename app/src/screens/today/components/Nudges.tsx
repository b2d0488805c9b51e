import MoonStar from 'lucide-react-native/icons/moon-star';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { Notice } from '@/components/Notice';
import { addDays, type Day } from '@/domain/day';
import { useClock, useToday } from '@/stores/clock';
import { useFormat } from '@/stores/context';
import { useDraftDates } from '@/stores/draft.store';
import { useDay } from '@/stores/journal.store';

const NIGHT_ENDS_AT_HOUR = 4;

interface NudgesProps {
  shown: Day;
  onShow(date: Day): void;
}

/** Points to another day that the person may have meant: an unsaved draft, or yesterday late at night. */
export function Nudges({ shown, onShow }: NudgesProps) {
  const format = useFormat();
  const today = useToday();
  const isNight = useClock((now) => now.getHours() < NIGHT_ENDS_AT_HOUR);
  const drafted = useDraftDates().data?.find((date) => date !== shown);

  if (drafted) {
    return (
      <Notice
        icon={PencilLine}
        text={`You have an unsaved draft for ${format.day(drafted, 'heading')}.`}
        action={{ label: 'Open the draft', onPress: () => onShow(drafted) }}
      />
    );
  }
  return isNight && shown === today ? <YesterdayNudge shown={shown} onShow={onShow} /> : null;
}

function YesterdayNudge({ shown, onShow }: NudgesProps) {
  const yesterday = addDays(shown, -1);
  const label = useDay(shown).data ? 'Log yesterday too' : 'Log yesterday instead';
  return useDay(yesterday).data === null ? (
    <Notice
      icon={MoonStar}
      text="It’s past midnight, and yesterday has no entry."
      action={{ label, onPress: () => onShow(yesterday) }}
    />
  ) : null;
}
