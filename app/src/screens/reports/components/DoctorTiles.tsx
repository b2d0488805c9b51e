import { useNavigation } from '@react-navigation/native';
import { ActionTiles } from '@/components/ActionTile';
import { lastDays, type DayRange } from '@/domain/day';
import { VISIT_DAYS } from '@/domain/report/visit';
import { PaidTile } from '@/features/subscription/PaidTile';
import { useToday } from '@/stores/clock';
import { useReadAhead } from '@/stores/query';
import { periodReportQuery } from '@/stores/report.store';

export function DoctorTiles({ range }: { range: DayRange }) {
  const { navigate, isFocused } = useNavigation();
  const readAhead = useReadAhead();
  const today = useToday();

  async function openVisitSummary() {
    await readAhead(periodReportQuery(lastDays(VISIT_DAYS, today)));
    if (isFocused()) navigate('VisitSummary');
  }

  return (
    <ActionTiles>
      <PaidTile feature="visit-summary" label="Visit summary" onPress={openVisitSummary} />
      <PaidTile feature="pdf" label="Create PDF" onPress={() => navigate('Pdf', range)} />
      <PaidTile
        feature="ai-summary"
        label="AI summary"
        onPress={() => navigate('AiSummary', range)}
      />
    </ActionTiles>
  );
}
