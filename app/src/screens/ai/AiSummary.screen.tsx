import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import type { DayRange } from '@/domain/day';
import { Page } from '@/layouts/Page.layout';
import { useFormat } from '@/stores/context';
import { usePeriodReport } from '@/stores/report.store';
import { SummaryComposer } from './components/SummaryComposer';

export function AiSummaryScreen({ route }: StaticScreenProps<DayRange>) {
  const navigation = useNavigation();
  const query = usePeriodReport(route.params);
  const range = query.data?.range ?? route.params;
  const header = { title: 'AI summary', subtitle: useFormat().range(range) };
  const otherDates = {
    label: 'Choose other dates',
    onPress: () => navigation.navigate('Reports', undefined, { pop: true }),
  };

  // Other dates mean other notes and photos, so the choices start again.
  if (query.data?.logged)
    return <SummaryComposer key={header.subtitle} report={query.data} header={header} />;
  return (
    <Page {...header}>
      <Loaded query={query} otherDates={otherDates}>
        {() => (
          <EmptyState
            icon={CalendarSearch}
            title="Nothing to summarise"
            text="No days were logged in this period."
            action={otherDates}
          />
        )}
      </Loaded>
    </Page>
  );
}
