import { useState } from 'react';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { QUESTION_LIMITS, questionsSchema } from '@/domain/pdf/questions';
import { characterCount } from '@/domain/text';
import { updateSettings } from '@/services/settings';
import { useAction } from '@/stores/query';

export function QuestionsSheet({ saved, onClose }: { saved: string; onClose(): void }) {
  const [text, setText] = useState(saved);
  const update = useAction(updateSettings, { inlineError: true });
  const error = questionsSchema.safeParse(text).error?.issues[0]?.message;

  return (
    <Sheet
      title="Questions for your visit"
      unsaved={text !== saved}
      onClose={onClose}
      footer={
        <Button
          label="Save questions"
          disabled={error !== undefined}
          busy={update.isPending}
          onPress={() => update.mutate({ visitQuestions: text }, { onSuccess: onClose })}
        />
      }
    >
      <TextField
        label="Your questions"
        multiline
        className="min-h-40"
        placeholder="What do you want to ask?"
        aside={`${characterCount(text)} / ${QUESTION_LIMITS.characters}`}
        hint={`Up to ${QUESTION_LIMITS.count}, each on its own line. They go on page one, and stay here until you change them.`}
        error={error}
        value={text}
        onChangeText={setText}
      />
      <ErrorNotice error={update.error} />
    </Sheet>
  );
}
