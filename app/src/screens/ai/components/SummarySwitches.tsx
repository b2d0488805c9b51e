import ChartColumn from 'lucide-react-native/icons/chart-column';
import Images from 'lucide-react-native/icons/images';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Orbit from 'lucide-react-native/icons/orbit';
import { ListRow, ListSection, SwitchRow } from '@/components/List';
import { endPhotos, type Outgoing, type SummaryChoices } from '@/domain/ai/summary/outgoing';
import { counted } from '@/domain/format';
import type { PeriodReport } from '@/domain/report/report';
import type { Source } from '@/domain/report/saved';
import { dayText } from '@/domain/report/wording';
import { useFormat } from '@/stores/context';
import { useSettings } from '@/stores/settings.store';

const NONE = 'None for these dates';

interface SummarySwitchesProps {
  report: PeriodReport;
  notes: Outgoing['notes'];
  choices: SummaryChoices;
  onChoose(changes: Partial<SummaryChoices>): void;
}

export function SummarySwitches({ report, notes, choices, onChoose }: SummarySwitchesProps) {
  const cycleEnabled = useSettings((settings) => settings.cycleEnabled);
  const format = useFormat();
  const photoDays = endPhotos(report, format).map(({ date }) =>
    dayText(date, report.range, format),
  );
  const share = choices.notes && notes.sent < notes.total ? `${notes.sent} of ` : '';

  /** A source with nothing to send is off, and says why. */
  const source = (name: Source, available: boolean, description: string) => ({
    description: available ? description : NONE,
    disabled: !available,
    value: available && choices[name],
    onChange: (on: boolean) => onChoose({ [name]: on }),
  });

  return (
    <ListSection title="What to include">
      <ListRow icon={ChartColumn} title="Figures and products" description="Always included" />
      <SwitchRow
        icon={NotebookPen}
        title="Notes"
        {...source('notes', notes.total > 0, share + counted(notes.total, 'note'))}
      />
      {cycleEnabled && (
        <SwitchRow
          icon={Orbit}
          title="Cycle data"
          {...source('cycle', report.cycle !== null, 'Period days and estimated phases')}
        />
      )}
      <SwitchRow
        icon={Images}
        title={photoDays.length === 1 ? 'Photo' : 'First and latest photos'}
        {...source('photos', photoDays.length > 0, photoDays.join(' and '))}
      />
    </ListSection>
  );
}
