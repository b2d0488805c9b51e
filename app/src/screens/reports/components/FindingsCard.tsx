import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { PATTERNS_CAVEAT } from '@/domain/patterns/wording';
import type { PeriodReport } from '@/domain/report/report';
import { FindingBrief } from '@/features/patterns/FindingBrief';

export function FindingsCard({ report }: { report: PeriodReport }) {
  const findings = report.findings();
  const { navigate } = useNavigation();
  if (findings.length === 0) {
    return (
      <Card
        title="Patterns"
        caption="None in this period. Look across up to a year."
        onPress={() => navigate('Patterns')}
      />
    );
  }

  return (
    <Card title="Patterns" caption="Within this period" className="gap-4">
      {findings.map((finding) => (
        <FindingBrief key={finding.factor} finding={finding} />
      ))}
      <Text variant="caption">{PATTERNS_CAVEAT}</Text>
    </Card>
  );
}
