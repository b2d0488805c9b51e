import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { ListRow, ListSection } from '@/components/List';
import { rangeLength } from '@/domain/day';
import { counted } from '@/domain/format';
import type { Product } from '@/domain/routine/product';
import { useFormat } from '@/stores/context';

interface CourseListProps {
  courses: readonly Product[];
  shown: Product;
  onShow(course: Product): void;
}

export function CourseList({ courses, shown, onShow }: CourseListProps) {
  const format = useFormat();
  return (
    <ListSection title="Courses">
      {courses.map((course) => {
        const { id, name, startDate: from, endDate: to } = course;
        const isShown = id === shown.id;
        const details = [
          to ? counted(rangeLength({ from, to }), 'day') : 'In use',
          isShown && 'Shown here',
          name !== shown.name && name,
        ];
        return (
          <ListRow
            key={id}
            icon={CalendarRange}
            tone={isShown ? 'accent' : 'muted'}
            title={to ? format.range({ from, to }) : `Since ${format.day(from)}`}
            description={details.filter(Boolean).join(' · ')}
            onPress={isShown ? undefined : () => onShow(course)}
          />
        );
      })}
    </ListSection>
  );
}
