import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useAsk } from '@/components/ask';
import { ListRow, ListSection } from '@/components/List';
import { Text } from '@/components/Text';
import { useToast } from '@/components/toast';
import { usePaidOpen } from '@/stores/access';
import { useAction } from '@/stores/query';
import { useVault } from '@/stores/vault.store';

export function DeleteAllSection() {
  const navigation = useNavigation();
  const ask = useAsk();
  const toast = useToast();
  const isSubscribed = usePaidOpen();
  const erase = useVault((vault) => vault.erase);
  const deletion = useAction(() => erase().then(() => toast('All your data has been deleted.')));

  async function confirm() {
    const answer = await ask({
      icon: Trash,
      tone: 'danger',
      title: 'Delete all data?',
      text: 'Every entry, photo, product, reminder, report and setting is erased from this phone. This can’t be undone.',
      details: (
        <Text variant="small" className="text-muted">
          Backups that you saved elsewhere stay.
          {isSubscribed && ' Your subscription goes on until you cancel it in the store.'}
        </Text>
      ),
      choices: [
        { label: 'Delete everything', variant: 'danger', answer: 'delete' },
        { label: 'Make a backup first', variant: 'secondary', answer: 'backup' },
        { label: 'Cancel', variant: 'tertiary', answer: null },
      ],
    });
    if (answer === 'delete') deletion.mutate();
    if (answer === 'backup') navigation.navigate('ExportBackup');
  }

  return (
    <ListSection>
      <ListRow
        icon={Trash}
        tone="danger"
        title="Delete all data"
        description={deletion.isPending ? 'Deleting…' : 'Erase your diary from this phone'}
        disabled={deletion.isPending}
        onPress={confirm}
      />
    </ListSection>
  );
}
