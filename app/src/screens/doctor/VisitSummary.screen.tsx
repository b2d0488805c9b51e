import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { View } from 'react-native';
import { Disclaimer } from '@/components/Disclaimer';
import { EmptyState } from '@/components/EmptyState';
import { HeaderAction } from '@/components/HeaderAction';
import { Loaded } from '@/components/Loaded';
import { lastDays } from '@/domain/day';
import { VISIT_DAYS } from '@/domain/report/visit';
import { Page } from '@/layouts/Page.layout';
import { useToday } from '@/stores/clock';
import { usePeriodReport } from '@/stores/report.store';
import { KeyPhotos } from './components/KeyPhotos';
import { TimelineCard } from './components/TimelineCard';

export function VisitSummaryScreen() {
  const { navigate } = useNavigation();
  const today = useToday();
  const range = lastDays(VISIT_DAYS, today);
  const query = usePeriodReport(range);

  return (
    <Page
      title="Visit summary"
      subtitle={`The last ${VISIT_DAYS} days`}
      actions={
        query.data?.logged !== 0 && (
          <HeaderAction
            icon={FileText}
            label="PDF"
            spoken="Create PDF"
            onPress={() => navigate('Pdf', range)}
          />
        )
      }
    >
      <Loaded query={query}>
        {(report) =>
          report.logged === 0 ? (
            <EmptyState
              icon={Stethoscope}
              title="Nothing to show yet"
              text={`Scores, products and photos from the last ${VISIT_DAYS} days come together here, on one screen for your doctor.`}
              action={{ label: 'Log today', onPress: () => navigate('Entry', { date: today }) }}
            />
          ) : (
            <View testID="visit-summary" className="-mt-1 -mb-4 gap-2">
              <TimelineCard report={report} />
              <KeyPhotos report={report} />
              <Disclaimer />
            </View>
          )
        }
      </Loaded>
    </Page>
  );
}
