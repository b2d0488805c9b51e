import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';

export function DayActions({ onEdit, onDelete }: { onEdit(): void; onDelete(): void }) {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={Trash}
        label="Delete"
        colour="danger"
        onPress={onDelete}
        className="size-12 bg-danger-soft"
      />
      <Button label="Edit" icon={Pencil} onPress={onEdit} className="flex-1" />
    </View>
  );
}
