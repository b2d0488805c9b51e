import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import type { DayRange } from '@/domain/day';
import type { HeaderProps } from '@/layouts/Header';
import { Page } from '@/layouts/Page.layout';
import { useDevice } from '@/stores/context';
import { useSavedPdf, useSharePdf } from '@/stores/report.store';

interface SavedPdfPageProps extends HeaderProps {
  range: DayRange;
  pdfPath: string;
}

export function SavedPdfPage({ range, pdfPath, ...header }: SavedPdfPageProps) {
  const { PdfPreview } = useDevice().views;
  const query = useSavedPdf(pdfPath);
  const share = useSharePdf();
  const [failed, setFailed] = useState(false);
  const pdf = query.data;

  return (
    <Page
      {...header}
      scroll={failed}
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
      <Loaded query={query}>
        {(bytes) =>
          failed ? (
            <Notice tone="warning" text="This PDF can’t be shown here. You can still share it." />
          ) : (
            <PdfPreview pdf={bytes} onError={() => setFailed(true)} />
          )
        }
      </Loaded>
    </Page>
  );
}
