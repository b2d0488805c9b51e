import { useToast } from '@/components/toast';
import { restorePurchases } from '@/services/subscription';
import { useAction } from '@/stores/query';

/** Restores purchases and says what came of it. */
export function useRestore() {
  const toast = useToast();
  const { mutateAsync, isPending } = useAction(restorePurchases);

  // Awaited, because success unmounts the paywall and `mutate` would then drop its callback.
  async function restore() {
    const found = await mutateAsync().catch(() => null);
    if (found) toast('Your subscription is restored.');
    if (found === false) toast('This store account has no subscription to restore.', 'failed');
  }

  return { restore, restoring: isPending };
}
