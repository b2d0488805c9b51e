import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FutureDay } from '@/components/FutureDay';
import { Loaded } from '@/components/Loaded';
import { isUpcoming, type Day } from '@/domain/day';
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
  const isAhead = isUpcoming(date, useToday(), day?.saved);

  return (
    <Page
      keyboard
      title={day?.saved ? 'Edit day' : 'Log a day'}
      subtitle={format.day(date)}
      footer={day && !isAhead && <SaveBar day={day} entry={entry} />}
    >
      <Loaded query={query}>
        {(form) =>
          isAhead ? (
            <FutureDay onBack={() => navigation.goBack()} />
          ) : (
            <EntryFields day={form} entry={entry} />
          )
        }
      </Loaded>
    </Page>
  );
}
