import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

interface NoteTickProps {
  line: string;
  sent: boolean;
  onPress(): void;
}

export function NoteTick({ line, sent, onPress }: NoteTickProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={line}
      aria-checked={sent}
      onPress={() => onPress()}
      className="min-h-11 flex-row gap-3 bg-surface-secondary px-3.5 py-3 active:opacity-70"
    >
      <View
        className={`size-5 items-center justify-center rounded-md ${sent ? 'bg-accent' : 'border-2 border-separator'}`}
      >
        {sent && <Icon icon={Check} size={14} strokeWidth={3} colour="accent-foreground" />}
      </View>
      <Text variant="small" className={sent ? 'flex-1' : 'flex-1 text-muted line-through'}>
        {line}
      </Text>
    </Pressable>
  );
}
