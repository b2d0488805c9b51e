import { memo } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipGroup } from '@/components/Chip';
import { ScoreTiles } from '@/components/ScoreTiles';
import { TAG_ICONS } from '@/components/tag-icons';
import { TextField } from '@/components/TextField';
import { NOTE_LIMIT, TAG_NAMES, TAGS } from '@/domain/entry';
import { characterCount } from '@/domain/text';
import { toggled } from '@/lib/toggled';
import { useDevice } from '@/stores/context';
import type { EntryForm } from '../hooks/useEntryForm';

// Each field follows its own value alone, so a tap or a keystroke redraws nothing else.
type FieldProps = Pick<EntryForm, 'control'>;

export const ScoreField = memo(function ScoreField({ control }: FieldProps) {
  const { system } = useDevice();
  const { value, onChange } = useController({ control, name: 'score' }).field;
  return (
    <ScoreTiles
      value={value}
      onChange={(score) => {
        system.haptic('select');
        onChange(score);
      }}
    />
  );
});

export const TagsField = memo(function TagsField({ control }: FieldProps) {
  const { value, onChange } = useController({ control, name: 'tags' }).field;
  return (
    <ChipGroup label="Tags">
      {TAGS.map((tag) => (
        <Chip
          key={tag}
          role="checkbox"
          icon={TAG_ICONS[tag]}
          label={TAG_NAMES[tag]}
          selected={value.includes(tag)}
          onPress={() => onChange(toggled(value, tag))}
          className="grow gap-1 px-2"
        />
      ))}
    </ChipGroup>
  );
});

export const NoteField = memo(function NoteField({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'note' });
  const { value, onChange } = field;
  return (
    <TextField
      label="Note"
      multiline
      placeholder="Anything you want to remember"
      aside={`${characterCount(value)} / ${NOTE_LIMIT}`}
      error={fieldState.error?.message}
      value={value}
      onChangeText={onChange}
    />
  );
});
