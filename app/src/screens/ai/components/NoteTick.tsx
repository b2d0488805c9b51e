import { Pressable } from 'react-native';
import { Text } from '@/components/Text';
import { TickMark } from '@/components/TickMark';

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
      <TickMark checked={sent} className="size-5 rounded-md" tickSize={14} />
      <Text variant="small" className={sent ? 'flex-1' : 'flex-1 text-muted line-through'}>
        {line}
      </Text>
    </Pressable>
  );
}
