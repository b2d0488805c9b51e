import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useConfirm } from '@/components/ask';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { useToast } from '@/components/toast';
import { Wordmark } from '@/components/Wordmark';
import { explain } from '@/domain/problem';
import { Page } from '@/layouts/Page.layout';
import { useVault } from '@/stores/vault.store';
import { FAULTS } from './faults';

export function RecoveryScreen() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const { fault, retry, erase } = useVault((vault) => vault);
  const [retried, setRetried] = useState(false);
  if (!fault) return null;
  const { mayBeLost, ...explanation } = FAULTS[fault];

  async function tryAgain() {
    setRetried(false);
    await retry();
    setRetried(true);
  }

  async function startFresh() {
    const sure = await confirm({
      icon: Trash,
      tone: 'danger',
      title: 'Start with an empty diary?',
      text: 'The diary that won’t open is erased from this phone, with all its entries and photos. This can’t be undone.',
      confirm: 'Erase and start fresh',
    });
    if (sure) await erase().catch((error: unknown) => toast(explain(error), 'failed'));
  }

  const footer = mayBeLost && (
    <>
      <Button label="Restore a backup" onPress={() => navigation.navigate('ImportBackup')} />
      <Button label="Start fresh" variant="danger-soft" onPress={startFresh} />
    </>
  );
  return (
    <Page title={<Wordmark />} footer={footer}>
      {retried && <Notice tone="danger" text="Your diary still won’t open." />}
      <EmptyState
        tone="warning"
        action={{
          label: 'Try again',
          variant: mayBeLost ? 'secondary' : 'primary',
          onPress: tryAgain,
        }}
        {...explanation}
      />
    </Page>
  );
}
