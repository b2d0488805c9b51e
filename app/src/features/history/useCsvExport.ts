import LockOpen from 'lucide-react-native/icons/lock-open';
import { useConfirm } from '@/components/ask';
import { whenRevealed } from '@/components/concealment';
import { shareFile } from '@/services/share';
import { useCreateCsv } from '@/stores/history.store';
import { useAction } from '@/stores/query';

export function useCsvExport() {
  const confirm = useConfirm();
  const create = useCreateCsv();
  const share = useAction(shareFile);

  return {
    busy: create.isPending,
    async start() {
      const agreed = await confirm({
        icon: LockOpen,
        tone: 'warning',
        title: 'This file isn’t encrypted',
        text: 'Anyone who gets it can read your scores, tags, notes, products, weather and sleep. It holds no photos.',
        confirm: 'Export',
      });
      if (agreed)
        create.mutate(undefined, { onSuccess: (file) => whenRevealed(() => share.mutate(file)) });
    },
  };
}
