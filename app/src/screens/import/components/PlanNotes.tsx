import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import { ListRow, ListSection, SwitchRow } from '@/components/List';
import { MERGE_RULE, type ImportPlan } from '@/domain/csv/plan';
import { counted } from '@/domain/format';
import type { StepProps } from '../hooks/useCsvImport';

export function PlanNotes({
  flow,
  plan: { kept, merged, partDays },
}: StepProps & { plan: ImportPlan }) {
  if (kept + merged + partDays === 0) return null;
  return (
    <ListSection>
      {kept > 0 && (
        <ListRow
          icon={CalendarCheck}
          title={`${counted(kept, 'day')} already in your diary`}
          description="What you logged stays as it is."
        />
      )}
      {merged > 0 && (
        <ListRow
          icon={Merge}
          title={`${counted(merged, 'day')} with several rows`}
          description={MERGE_RULE}
        />
      )}
      {partDays > 0 && (
        <SwitchRow
          icon={Scissors}
          tone="warning"
          title={`Import ${counted(partDays, 'day')} in part`}
          description="Long notes are shortened, and values that can’t be read stay empty."
          value={flow.mapping.takesPartDays}
          onChange={(takesPartDays) => flow.answer({ takesPartDays })}
        />
      )}
    </ListSection>
  );
}
