import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import type { Day } from '@/domain/day';
import { Page } from '@/layouts/Page.layout';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/context';
import { useDayForm } from '@/stores/draft.store';
import { EntryFields } from './components/EntryFields';
import { SaveBar } from './components/SaveBar';
import { useEntryForm } from './hooks/useEntryForm';

/** Today's form for any day, opened from the calendar. */
export function EntryScreen({ route }: StaticScreenProps<{ date: Day }>) {
  const { date } = route.params;
  const navigation = useNavigation();
  const format = useFormat();
  const query = useDayForm(date);
  const day = query.data;
  const entry = useEntryForm(day, () => navigation.goBack());
  const isAhead = date > useToday() && !day?.saved;

  return (
    <Page
      title={day?.saved ? 'Edit day' : 'Log a day'}
      subtitle={format.day(date)}
      footer={day && !isAhead && <SaveBar day={day} entry={entry} />}
    >
      <Loaded query={query}>
        {(form) =>
          isAhead ? (
            <EmptyState
              icon={CalendarClock}
              title="That day hasn’t come yet"
              text="You can log today and any day before it."
              action={{ label: 'Go back', onPress: () => navigation.goBack() }}
            />
          ) : (
            <EntryFields day={form} entry={entry} />
          )
        }
      </Loaded>
    </Page>
  );
}
