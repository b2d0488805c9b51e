import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash from 'lucide-react-native/icons/trash';
import { useConfirm } from '@/components/ask';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { datesOf } from '@/domain/report/saved';
import { Page } from '@/layouts/Page.layout';
import { deleteReport } from '@/services/reports/saved';
import { useFormat } from '@/stores/context';
import { useAction } from '@/stores/query';
import { useSavedReport } from '@/stores/report.store';
import { SavedPdfPage } from './components/SavedPdfPage';
import { SavedTextPage } from './components/SavedTextPage';
import { kindOf } from './report-kind';

export function SavedReportScreen({ route }: StaticScreenProps<{ reportId: string }>) {
  const { reportId } = route.params;
  const navigation = useNavigation();
  const format = useFormat();
  const confirm = useConfirm();
  const query = useSavedReport(reportId);
  const remove = useAction(deleteReport);
  const report = query.data;

  async function askToDelete() {
    const sure = await confirm({
      title: 'Delete this report?',
      text: 'The days that it covers stay in your diary.',
      tone: 'danger',
      confirm: 'Delete',
    });
    if (sure) remove.mutate(reportId, { onSuccess: () => navigation.goBack() });
  }

  if (!report) {
    return (
      <Page title="Report">
        <Loaded query={query}>
          {() =>
            remove.isIdle && (
              <EmptyState
                icon={FolderOpen}
                title="This report isn’t here"
                text="It may have been deleted."
                action={{ label: 'Go back', onPress: () => navigation.goBack() }}
              />
            )
          }
        </Loaded>
      </Page>
    );
  }

  const range = datesOf(report);
  const header = {
    title: kindOf(report).name,
    subtitle: format.range(range),
    actions: (
      <IconButton icon={Trash} label="Delete report" colour="danger" onPress={askToDelete} />
    ),
  };
  return report.pdfPath === null ? (
    <SavedTextPage {...header} report={report} />
  ) : (
    <SavedPdfPage {...header} range={range} pdfPath={report.pdfPath} />
  );
}
