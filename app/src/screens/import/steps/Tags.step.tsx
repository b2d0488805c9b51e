import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { ListSection, SwitchRow } from '@/components/List';
import { quoted } from '@/domain/csv/cells';
import { TAGS, type Tag } from '@/domain/entry';
import { Continue } from '../components/Continue';
import { StepPage } from '../components/StepPage';
import { TagCard } from '../components/TagCard';
import type { StepProps } from '../hooks/useCsvImport';
import { WordsSheet } from '../Words.sheet';

export function TagsStep({ flow }: StepProps) {
  const { survey, mapping, answers, answer } = flow;
  const [open, setOpen] = useState<Tag | null>(null);
  const wordsFor = (tag: Tag | null) =>
    survey.words.filter(({ key }) => mapping.tags.get(key) === tag);
  const match = (key: string, tag: Tag | null) =>
    answer({ tags: new Map(answers.tags).set(key, tag) });
  const [other] = wordsFor(null);

  return (
    <StepPage
      flow={flow}
      title="Match your tags"
      text="Choose which words in your file stand for each tag."
      footer={<Continue onPress={flow.next} />}
    >
      {TAGS.map((tag) => (
        <TagCard
          key={tag}
          tag={tag}
          words={wordsFor(tag)}
          onAdd={() => setOpen(tag)}
          onRemove={(key) => match(key, null)}
        />
      ))}
      {other && (
        <ListSection>
          <SwitchRow
            icon={NotebookPen}
            title="Keep other words"
            description={`Adds ${quoted(other.label)} and the like to that day’s note`}
            value={mapping.keepsOtherWords}
            onChange={(keepsOtherWords) => answer({ keepsOtherWords })}
          />
        </ListSection>
      )}
      {open && (
        <WordsSheet
          tag={open}
          words={survey.words}
          tags={mapping.tags}
          onChange={match}
          onClose={() => setOpen(null)}
        />
      )}
    </StepPage>
  );
}
