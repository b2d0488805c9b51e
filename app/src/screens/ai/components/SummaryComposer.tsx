import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '@/components/Button';
import { Disclaimer } from '@/components/Disclaimer';
import { TapGuard } from '@/components/TapGuard';
import { Text } from '@/components/Text';
import type { Outgoing } from '@/domain/ai/summary/outgoing';
import { sourcesText } from '@/domain/ai/summary/text';
import { counted } from '@/domain/format';
import type { PeriodReport } from '@/domain/report/report';
import { AiTrouble } from '@/features/ai/AiTrouble';
import { FiguresCard } from '@/features/report/FiguresCard';
import type { HeaderProps } from '@/layouts/Header';
import { Page } from '@/layouts/Page.layout';
import { useOnline } from '@/stores/online';
import { useSummary } from '../hooks/useSummary';
import { OutgoingPreview } from './OutgoingPreview';
import { SummaryProgress } from './SummaryProgress';
import { SummarySwitches } from './SummarySwitches';

function sendsText({ sources, notes, photos }: Outgoing): string {
  const names = { notes: counted(notes.sent, 'note'), photos: counted(photos.length, 'photo') };
  return `Sends ${sourcesText(sources, names)}.${photos.length > 0 ? '' : ' No photos.'}`;
}

export function SummaryComposer({ report, header }: { report: PeriodReport; header: HeaderProps }) {
  const { outgoing, choices, choose, create, cancel, running, step, error } = useSummary(report);
  const online = useOnline();
  const figures = (
    <FiguresCard
      report={report}
      title="For your appointment"
      caption="The AI puts your record into plain words"
      chart={false}
    />
  );

  // The keys start each page at its top, where a failure is shown.
  return running ? (
    <Page
      key="running"
      {...header}
      footer={
        <TapGuard>
          <Button label="Cancel" variant="tertiary" onPress={cancel} />
        </TapGuard>
      }
    >
      <SummaryProgress photos={outgoing.photos} step={step} />
      {figures}
    </Page>
  ) : (
    <Page
      key="choosing"
      {...header}
      footer={
        <>
          <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-center">
            {online ? sendsText(outgoing) : 'Available when you’re back online.'}
          </Text>
          <Button label="Create summary" icon={Sparkles} disabled={!online} onPress={create} />
        </>
      }
    >
      <AiTrouble online={online} error={error} />
      {figures}
      <SummarySwitches report={report} notes={outgoing.notes} choices={choices} onChoose={choose} />
      <OutgoingPreview
        outgoing={outgoing}
        heldBack={choices.notes ? choices.heldBack : null}
        onHoldBack={(heldBack) => choose({ heldBack })}
      />
      <Disclaimer />
    </Page>
  );
}
