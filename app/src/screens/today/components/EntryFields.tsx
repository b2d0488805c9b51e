import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { ScoreTiles } from '@/components/ScoreTiles';
import { TAG_ICONS } from '@/components/tag-icons';
import { TextField } from '@/components/TextField';
import { NOTE_LIMIT, TAG_NAMES, TAGS } from '@/domain/entry';
import { characterCount } from '@/domain/text';
import { toggled } from '@/lib/toggled';
import type { DayForm } from '@/services/draft';
import { useToday } from '@/stores/clock';
import { useDevice } from '@/stores/context';
import type { EntryForm } from '../hooks/useEntryForm';
import { DayHeading } from './DayHeading';
import { DraftPhotos } from './DraftPhotos';
import { ProductChips } from './ProductChips';

interface EntryFieldsProps {
  day: DayForm;
  entry: EntryForm;
  /** Shown under the score tiles. */
  children?: ReactNode;
}

export function EntryFields({
  day,
  entry: { control, change, discard },
  children,
}: EntryFieldsProps) {
  const { system } = useDevice();
  const { date, photos } = day.values;
  const isToday = date === useToday();
  const [score, tags, productIds, note] = useWatch({
    control,
    name: ['score', 'tags', 'productIds', 'note'],
  });
  const { errors } = useFormState({ control, name: 'note' });

  return (
    <>
      <View className="gap-3">
        <DayHeading
          date={date}
          title={isToday ? 'How is your skin today?' : 'How was your skin?'}
        />
        <ScoreTiles
          value={score}
          onChange={(chosen) => {
            system.haptic('select');
            change({ score: chosen });
          }}
        />
      </View>
      {children}
      <Card className="gap-4">
        <ChipGroup label="Tags">
          {TAGS.map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              icon={TAG_ICONS[tag]}
              label={TAG_NAMES[tag]}
              selected={tags.includes(tag)}
              onPress={() => change({ tags: toggled(tags, tag) })}
              className="grow gap-1 px-2"
            />
          ))}
        </ChipGroup>
        <DraftPhotos date={date} photos={photos} />
        <TextField
          label="Note"
          multiline
          placeholder="Anything you want to remember"
          aside={`${characterCount(note)} / ${NOTE_LIMIT}`}
          error={errors.note?.message}
          value={note}
          onChangeText={(text) => change({ note: text })}
        />
        {day.products.length > 0 && (
          <ProductChips
            products={day.products}
            selected={productIds}
            onToggle={(id) => change({ productIds: toggled(productIds, id) })}
          />
        )}
      </Card>
      {day.hasDraft && !day.saved && (
        <Button label="Discard draft" variant="ghost" onPress={discard} />
      )}
    </>
  );
}
