import { Notice } from '@/components/Notice';
import type { DayRange } from '@/domain/day';
import { narrativeObstacle } from '@/domain/pdf/contents';
import { datesOf } from '@/domain/report/saved';
import type { PdfOrder } from '@/services/reports/pdf';
import { useFormat } from '@/stores/context';

interface NarrativeNoticeProps {
  order: PdfOrder;
  onRange(range: DayRange): void;
}

/** Says why an AI summary that is switched on isn't in the PDF. */
export function NarrativeNotice({
  order: { narrative, range, choices },
  onRange,
}: NarrativeNoticeProps) {
  const format = useFormat();
  const obstacle = narrative && narrativeObstacle(narrative, range, choices);
  if (!obstacle) return null;

  return obstacle === 'dates' ? (
    <Notice
      text={`The AI summary is left out, as it covers ${format.range(datesOf(narrative))}.`}
      action={{ label: 'Use those dates', onPress: () => onRange(datesOf(narrative)) }}
    />
  ) : (
    <Notice
      text={`The AI summary is left out too, as it was written from your ${obstacle === 'cycle' ? 'cycle data' : obstacle}.`}
    />
  );
}
