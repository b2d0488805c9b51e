import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import type { DayForm } from '@/services/draft';
import type { EntryForm } from '../hooks/useEntryForm';

export function SaveBar({ day, entry }: { day: DayForm; entry: EntryForm }) {
  const score = useWatch({ control: entry.control, name: 'score' });
  return (
    <>
      <ErrorNotice error={entry.error} />
      <View className="flex-row gap-2">
        {day.saved && (
          <Button label="Cancel" variant="tertiary" className="grow" onPress={entry.discard} />
        )}
        <Button label="Save" className="grow-3" disabled={score === null} onPress={entry.save} />
      </View>
    </>
  );
}
