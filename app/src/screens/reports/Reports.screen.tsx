import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { Follows } from '@/components/Deferred';
import { HeaderAction } from '@/components/HeaderAction';
import { Loaded } from '@/components/Loaded';
import type { DayRange } from '@/domain/day';
import { REPORT_DAYS } from '@/domain/report/range';
import { RangePicker } from '@/features/range/RangePicker';
import { Page } from '@/layouts/Page.layout';
import { usePeriodReport } from '@/stores/report.store';
import { ShortSummary } from './components/ShortSummary';
import { SummaryActions } from './components/SummaryActions';
import { useReportRange } from './hooks/useReportRange';

const PRESETS = [7, 14, 30];
const LONGER = [90, 180, REPORT_DAYS];

export function ReportsScreen({ route }: StaticScreenProps<Partial<DayRange> | undefined>) {
  const navigation = useNavigation();
  const { range, choose, freeLimit } = useReportRange(route.params);
  const query = usePeriodReport(range);
  const report = query.data;

  return (
    <Page
      title="Reports"
      actions={
        <HeaderAction
          icon={FolderOpen}
          label="Saved"
          onPress={() => navigation.navigate('SavedReports')}
        />
      }
      footer={
        report &&
        report.logged > 0 && (
          <Follows>
            <SummaryActions report={report} />
          </Follows>
        )
      }
    >
      <RangePicker
        value={range}
        onChange={choose}
        presets={PRESETS}
        shortcuts={LONGER}
        limit={REPORT_DAYS}
        freeLimit={freeLimit}
      />
      <Loaded query={query}>{(loaded) => <ShortSummary report={loaded} />}</Loaded>
    </Page>
  );
}
