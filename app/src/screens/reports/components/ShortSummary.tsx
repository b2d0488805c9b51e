import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo } from 'react';
import { Card } from '@/components/Card';
import { Deferred, Follows } from '@/components/Deferred';
import { Disclaimer } from '@/components/Disclaimer';
import { EmptyState } from '@/components/EmptyState';
import type { PeriodReport } from '@/domain/report/report';
import { observationsOf } from '@/domain/report/wording';
import { FiguresCard } from '@/features/report/FiguresCard';
import { useFormat } from '@/stores/context';
import { BulletCard } from './BulletCard';
import { SpreadCard, TagsCard } from './Counts';
import { DoctorTiles } from './DoctorTiles';
import { FindingsCard } from './FindingsCard';
import { ProductsCard } from './ProductsCard';

export const ShortSummary = memo(function ShortSummary({ report }: { report: PeriodReport }) {
  const navigation = useNavigation();
  const format = useFormat();
  const observations = observationsOf(report, format);

  return (
    <>
      {report.logged === 0 ? (
        <Card>
          <EmptyState
            icon={CalendarDays}
            title={format.range(report.range)}
            text={`${observations.join(' ')} You can fill in any past day from the calendar.`}
            action={{
              label: 'Open calendar',
              onPress: () => navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true }),
            }}
          />
        </Card>
      ) : (
        <FiguresCard report={report} />
      )}
      <Follows>
        <DoctorTiles range={report.range} />
      </Follows>
      <Deferred>
        {report.logged > 0 && <BulletCard title="In short" items={observations} />}
        {report.logged > 0 && <FindingsCard report={report} />}
        {report.logged > 0 && <SpreadCard report={report} />}
        {report.logged > 0 && <TagsCard report={report} />}
        {report.courses.length > 0 && <ProductsCard report={report} />}
        <Disclaimer />
      </Deferred>
    </>
  );
});
