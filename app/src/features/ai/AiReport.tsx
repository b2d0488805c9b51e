import { Card } from '@/components/Card';
import { Loaded } from '@/components/Loaded';
import { Narrative } from '@/components/Narrative';
import { ScoreChart } from '@/components/ScoreChart';
import { endPhotos } from '@/domain/ai-summary/outgoing';
import { sourcesText } from '@/domain/ai-summary/text';
import type { SavedReport } from '@/domain/saved-report';
import { useFormat } from '@/stores/context';
import { usePeriodReport } from '@/stores/report.store';
import { EndPhotos } from './EndPhotos';
import { PeriodFigures } from './PeriodFigures';

/** A saved narrative under the phone's own figures, against which it can be checked. */
export function AiReport({ saved }: { saved: SavedReport }) {
  const query = usePeriodReport({ from: saved.fromDate, to: saved.toDate });
  const format = useFormat();
  return (
    <Loaded query={query}>
      {(report) => (
        <>
          <Card title="Your figures" caption="From your diary as it is now, not from the AI">
            <PeriodFigures report={report} />
            <ScoreChart range={report.range} days={report.days} format={format} height={70} />
          </Card>
          <Card title="Summary" caption={`Written from ${sourcesText(saved.sources)}`}>
            <Narrative text={saved.summaryText} />
          </Card>
          {saved.sources.includes('photos') && report.photos && (
            <Card title="Photos">
              <EndPhotos photos={endPhotos(report, format)} />
            </Card>
          )}
        </>
      )}
    </Loaded>
  );
}
