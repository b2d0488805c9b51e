import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useConfirm } from '@/components/ask';
import { useToast } from '@/components/toast';
import type { LoggedDay } from '@/domain/entry';
import { counted } from '@/domain/format';
import { deleteDay } from '@/services/journal';
import { useFormat } from '@/stores/context';
import { useAction } from '@/stores/query';

/** Asks, deletes the day with its photos, and leaves its screen. */
export function useDayRemoval() {
  const navigation = useNavigation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const { mutate } = useAction(deleteDay);

  return async ({ date, photos }: LoggedDay) => {
    const withPhotos = photos.length > 0 ? `, with ${counted(photos.length, 'photo')},` : '';
    const sure = await confirm({
      title: 'Delete this day?',
      text: `Your entry for ${format.day(date)}${withPhotos} will be removed from this phone. This can’t be undone. Reports that you have saved stay as they are.`,
      icon: Trash,
      tone: 'danger',
      confirm: 'Delete day',
    });
    if (!sure) return;
    mutate(date, {
      onSuccess() {
        toast(`${format.day(date)} was deleted.`);
        navigation.goBack();
      },
    });
  };
}
