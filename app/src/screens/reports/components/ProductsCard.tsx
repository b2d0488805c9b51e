import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { listedText, type Course } from '@/domain/report/courses';
import type { PeriodReport } from '@/domain/report/report';
import { courseDatesText } from '@/domain/report/wording';
import { isOnlyImported } from '@/domain/routine/product';
import { useFormat } from '@/stores/context';

const hasChanged = ({ started, stopped }: Course) => started || stopped;

export function ProductsCard({ report: { courses, range } }: { report: PeriodReport }) {
  const format = useFormat();
  const imported = courses.filter(({ product }) => isOnlyImported(product));
  const steady = courses.filter((course) => !hasChanged(course) && !imported.includes(course));
  const groups = [
    { title: 'Started or stopped', members: courses.filter(hasChanged) },
    { title: 'Already in the routine', members: steady },
    { title: 'From imported days', members: imported },
  ].filter(({ members }) => members.length > 0);

  return (
    <Card
      title="Products"
      caption={courses.some(hasChanged) ? undefined : 'None was started or stopped in this period.'}
    >
      {groups.map(({ title, members }) => (
        <View key={title} className="gap-3 rounded-2xl bg-surface-secondary p-3">
          <Text variant="overline">{title}</Text>
          {members.map((course) => (
            <View key={course.product.id} accessible>
              <Text variant="label">{course.product.name}</Text>
              <Text variant="small" className="text-muted">
                {courseDatesText(course, range, format)}
              </Text>
              <Text variant="small" className="text-muted">
                {listedText(course)}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
