import { useMemo } from 'react';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { ErrorNotice, Notice } from '@/components/Notice';
import { planImport } from '@/domain/csv/plan';
import { counted } from '@/domain/format';
import { useToday } from '@/stores/clock';
import { useTakenDays } from '@/stores/history.store';
import { DaysChart } from '../components/DaysChart';
import { FooterNote } from '../components/FooterNote';
import { IssueList } from '../components/IssueList';
import { LongList } from '../components/LongList';
import { PlannedDayRow } from '../components/PlannedDayRow';
import { PlanNotes } from '../components/PlanNotes';
import { StepPage } from '../components/StepPage';
import type { StepProps } from '../hooks/useCsvImport';

export function PreviewStep({ flow }: StepProps) {
  const { survey, mapping, write } = flow;
  const today = useToday();
  const taken = useTakenDays();
  const plan = useMemo(
    () => taken.data && planImport(survey, mapping, taken.data, today),
    [survey, mapping, taken.data, today],
  );
  const days = plan?.days ?? [];
  const issues = plan?.issues.length ?? 0;
  const { guessedWord } = survey.table;
  const footer = (
    <>
      <ErrorNotice error={write.error} />
      {issues > 0 && (
        <FooterNote
          text={`${counted(issues, 'row')} will be left out${mapping.takesPartDays ? ' or shortened' : ''}.`}
        />
      )}
      <Button
        label={days.length > 0 ? `Import ${counted(days.length, 'day')}` : 'Import'}
        disabled={days.length === 0}
        busy={write.busy}
        onPress={() => write.start(days)}
      />
    </>
  );

  return (
    <StepPage
      flow={flow}
      title="Preview"
      text="Nothing has been added to your diary yet."
      footer={footer}
    >
      <Loaded query={{ data: plan, error: taken.error, refetch: taken.refetch }}>
        {(loaded) => (
          <>
            {days.length === 0 && (
              <Notice tone="warning" text="This file has no new days to add." />
            )}
            {guessedWord !== null && (
              <Notice
                text={`Does “${guessedWord}” look right? If not, save the file as CSV UTF-8 and choose it again.`}
              />
            )}
            <DaysChart title={counted(days.length, 'new day')} days={days} />
            <PlanNotes flow={flow} plan={loaded} />
            <IssueList issues={loaded.issues} />
            <LongList title="New days, latest first" items={[...days].reverse()} first={5}>
              {(day) => <PlannedDayRow key={day.date} day={day} />}
            </LongList>
          </>
        )}
      </Loaded>
    </StepPage>
  );
}
