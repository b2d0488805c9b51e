import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { DayForm } from '@/services/draft';
import { useToday } from '@/stores/clock';
import type { EntryForm } from '../hooks/useEntryForm';
import { DayHeading } from './DayHeading';
import { DraftPhotos } from './DraftPhotos';
import { NoteField, ScoreField, TagsField } from './fields';
import { ProductChips } from './ProductChips';

interface EntryFieldsProps {
  day: DayForm;
  entry: EntryForm;
  /** Shown under the score tiles. */
  children?: ReactNode;
}

export function EntryFields({ day, entry: { control, discard }, children }: EntryFieldsProps) {
  const { date, photos } = day.values;
  const isToday = date === useToday();

  return (
    <>
      <View className="gap-3">
        <DayHeading
          date={date}
          title={isToday ? 'How is your skin today?' : 'How was your skin?'}
        />
        <ScoreField control={control} />
      </View>
      {children}
      <Card className="gap-4">
        <TagsField control={control} />
        <DraftPhotos date={date} photos={photos} />
        <NoteField control={control} />
        {day.products.length > 0 && <ProductChips products={day.products} control={control} />}
      </Card>
      {day.hasDraft && !day.saved && (
        <Button label="Discard draft" variant="ghost" onPress={discard} />
      )}
    </>
  );
}
