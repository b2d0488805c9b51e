import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { Day } from '@/domain/day';
import { useOpenCompare } from '@/features/photo/useOpenCompare';
import { usePaidOpen } from '@/stores/access';

export function DayActions({ date, onDelete }: { date: Day; onDelete(): void }) {
  const navigation = useNavigation();
  const openCompare = useOpenCompare();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <IconButton
        icon={Trash}
        label="Delete"
        colour="danger"
        onPress={onDelete}
        className="size-12"
      />
      <Button
        label="Compare with…"
        variant="secondary"
        icon={usePaidOpen() ? Columns2 : Lock}
        onPress={() => openCompare(date)}
        className="max-w-full grow gap-1.5 px-3"
      />
      <Button
        label="Edit"
        onPress={() => navigation.navigate('Entry', { date })}
        className="grow-4 px-3"
      />
    </View>
  );
}
