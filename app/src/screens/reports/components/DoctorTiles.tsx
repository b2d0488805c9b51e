import { useNavigation } from '@react-navigation/native';
import { ActionTiles } from '@/components/ActionTile';
import type { DayRange } from '@/domain/day';
import { PaidTile } from '@/features/subscription/PaidTile';

export function DoctorTiles({ range }: { range: DayRange }) {
  const { navigate } = useNavigation();
  return (
    <ActionTiles>
      <PaidTile
        feature="visit-summary"
        label="Visit summary"
        onPress={() => navigate('VisitSummary')}
      />
      <PaidTile feature="pdf" label="Create PDF" onPress={() => navigate('Pdf', range)} />
      <PaidTile
        feature="ai-summary"
        label="AI summary"
        onPress={() => navigate('AiSummary', range)}
      />
    </ActionTiles>
  );
}
