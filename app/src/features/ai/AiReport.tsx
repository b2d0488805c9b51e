import { Card } from '@/components/Card';
import { Loaded } from '@/components/Loaded';
import { Narrative } from '@/components/Narrative';
import { endPhotos } from '@/domain/ai/summary/outgoing';
import { sourcesText } from '@/domain/ai/summary/text';
import { datesOf, type SavedReport } from '@/domain/report/saved';
import { FiguresCard } from '@/features/report/FiguresCard';
import { CHART_CAPTION, ReportChart } from '@/features/report/ReportChart';
import { useFormat } from '@/stores/context';
import { usePeriodReport } from '@/stores/report.store';
import { EndPhotos } from './EndPhotos';

/** A saved narrative under the phone's own figures, against which it can be checked. */
export function AiReport({ saved }: { saved: SavedReport }) {
  const query = usePeriodReport(datesOf(saved));
  const format = useFormat();
  return (
    <Loaded query={query}>
      {(report) => (
        <>
          <FiguresCard
            report={report}
            title="Your figures"
            caption="From your diary as it is now, not from the AI"
            chart={false}
          />
          <Card title="Summary" caption={`Written from ${sourcesText(saved.sources)}`}>
            <Narrative text={saved.summaryText} />
          </Card>
          {saved.sources.includes('photos') && report.photos && (
            <Card title="Photos" caption="The first and latest in your diary as it is now">
              <EndPhotos photos={endPhotos(report, format)} />
            </Card>
          )}
          <Card title="Day by day" caption={CHART_CAPTION}>
            <ReportChart report={report} />
          </Card>
        </>
      )}
    </Loaded>
  );
}
