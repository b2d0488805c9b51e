import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from '@/components/Button';
import { ErrorNotice, Notice } from '@/components/Notice';
import { explain } from '@/domain/problem';
import type { DayForm } from '@/services/draft';
import type { EntryForm } from '../hooks/useEntryForm';

const FADE = FadeIn.duration(200);

export function SaveBar({ day, entry }: { day: DayForm; entry: EntryForm }) {
  const score = useWatch({ control: entry.control, name: 'score' });
  const { failedSave, keepError } = entry;
  return (
    <>
      {failedSave ? (
        // Its reason may be on show already, so each failure fades in and is announced afresh.
        <Animated.View key={failedSave.tries} entering={FADE}>
          <Notice
            tone="danger"
            title={failedSave.tries > 1 ? 'Still not saved' : 'Not saved'}
            text={explain(failedSave.error)}
          />
        </Animated.View>
      ) : (
        <ErrorNotice error={keepError} />
      )}
      <View className="flex-row gap-2">
        {day.saved && (
          <Button label="Cancel" variant="tertiary" className="grow" onPress={entry.discard} />
        )}
        <Button label="Save" className="grow-3" disabled={score === null} onPress={entry.save} />
      </View>
    </>
  );
}
