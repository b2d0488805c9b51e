import Share from 'lucide-react-native/icons/share';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import type { DayRange } from '@/domain/day';
import { PdfViewer } from '@/features/report/PdfViewer';
import type { HeaderProps } from '@/layouts/Header';
import { Page } from '@/layouts/Page.layout';
import { sharePdf } from '@/services/reports/saved';
import { useAction } from '@/stores/query';
import { useSavedPdf } from '@/stores/report.store';

interface SavedPdfPageProps extends HeaderProps {
  range: DayRange;
  pdfPath: string;
}

export function SavedPdfPage({ range, pdfPath, ...header }: SavedPdfPageProps) {
  const query = useSavedPdf(pdfPath);
  const share = useAction(sharePdf);
  const pdf = query.data;

  return (
    <Page
      {...header}
      scroll={false}
      footer={
        pdf && (
          <Button
            label="Share PDF"
            icon={Share}
            busy={share.isPending}
            onPress={() => share.mutate({ range, pdf })}
          />
        )
      }
    >
      <Loaded query={query}>{(bytes) => <PdfViewer pdf={bytes} />}</Loaded>
    </Page>
  );
}
