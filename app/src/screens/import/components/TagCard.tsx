import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconWell } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TAG_ICONS } from '@/components/tag-icons';
import { Heading, Text } from '@/components/Text';
import type { CountedWord } from '@/domain/csv/tags';
import { TAG_NAMES, type Tag } from '@/domain/entry';
import { counted } from '@/domain/format';
import { sum } from '@/domain/numbers';

interface TagCardProps {
  tag: Tag;
  words: readonly CountedWord[];
  onAdd(): void;
  onRemove(key: string): void;
}

export function TagCard({ tag, words, onAdd, onRemove }: TagCardProps) {
  const uses = sum(words.map(({ rows }) => rows));
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconWell icon={TAG_ICONS[tag]} tone={uses > 0 ? 'accent' : 'muted'} />
        <View className="flex-1">
          <Heading>{TAG_NAMES[tag]}</Heading>
          <Text variant="caption">
            {uses > 0 ? `Found ${counted(uses, 'time')}` : 'No words chosen'}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          colour="accent"
          label={`Choose words for ${TAG_NAMES[tag]}`}
          onPress={onAdd}
        />
      </View>
      {uses > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {words.map(({ key, label }) => (
            <Chip
              key={key}
              role="button"
              icon={X}
              label={label}
              spoken={`Remove ${label}`}
              onPress={() => onRemove(key)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
