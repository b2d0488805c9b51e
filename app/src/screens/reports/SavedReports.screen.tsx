import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { EmptyState } from '@/components/EmptyState';
import { ListRow, ListSection } from '@/components/List';
import { Loaded } from '@/components/Loaded';
import { dayOf } from '@/domain/day';
import { datesOf } from '@/domain/report/saved';
import { Page } from '@/layouts/Page.layout';
import { useFormat } from '@/stores/context';
import { useSavedReports } from '@/stores/report.store';
import { kindOf } from './report-kind';

export function SavedReportsScreen() {
  const navigation = useNavigation();
  const format = useFormat();
  const query = useSavedReports();

  return (
    <Page title="Saved reports">
      <Loaded query={query}>
        {(reports) =>
          reports.length === 0 ? (
            <EmptyState
              icon={FolderOpen}
              title="Nothing saved yet"
              text="Save a summary to keep it as it is today, for an appointment or to look back on."
              action={{
                label: 'See a summary',
                onPress: () => navigation.navigate('Reports', undefined, { pop: true }),
              }}
            />
          ) : (
            <ListSection footnote="Saved reports are encrypted on this phone. Their text doesn’t change when you edit a day.">
              {reports.map((report) => (
                <ListRow
                  key={report.id}
                  icon={kindOf(report).icon}
                  title={format.range(datesOf(report))}
                  description={`${kindOf(report).name}, saved ${format.day(dayOf(new Date(report.createdAt)))}`}
                  onPress={() => navigation.navigate('SavedReport', { reportId: report.id })}
                />
              ))}
            </ListSection>
          )
        }
      </Loaded>
    </Page>
  );
}
