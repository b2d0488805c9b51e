import { Notice } from '@/components/Notice';
import { counted } from '@/domain/format';
import { Continue } from '../components/Continue';
import { FooterNote } from '../components/FooterNote';
import { LongList } from '../components/LongList';
import { ScaleCard } from '../components/ScaleCard';
import { StepPage } from '../components/StepPage';
import { ValueRow } from '../components/ValueRow';
import type { StepProps } from '../hooks/useCsvImport';

export function ScoresStep({ flow }: StepProps) {
  const { survey, mapping, answer } = flow;
  const needsDirection = mapping.scale && !mapping.direction;
  const unmatched = survey.values.reduce(
    (sum, { key, rows }) => sum + (mapping.scores.get(key) ? 0 : rows),
    0,
  );
  const footer = (
    <>
      {!needsDirection && unmatched > 0 && (
        <FooterNote text={`${counted(unmatched, 'row')} without a score will be left out.`} />
      )}
      <Continue
        missing={needsDirection ? 'Choose what a higher number means.' : undefined}
        onPress={flow.next}
      />
    </>
  );

  return (
    <StepPage
      flow={flow}
      title="Match your scores"
      text="In Skin Diary, 1 is calm and 5 is very intense."
      footer={footer}
    >
      <ScaleCard flow={flow} />
      {survey.values.length === 0 && (
        <Notice tone="warning" text="The score column is empty. Go back and check the columns." />
      )}
      <LongList
        title="Values in your file"
        footnote="Tap a chosen score again to leave those rows out."
        items={survey.values}
        first={15}
      >
        {(value) => (
          <ValueRow
            key={value.key}
            value={value}
            score={mapping.scores.get(value.key) ?? null}
            onChange={(score) =>
              answer({ scores: new Map(flow.answers.scores).set(value.key, score) })
            }
          />
        )}
      </LongList>
    </StepPage>
  );
}
