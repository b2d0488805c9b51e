import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAsk } from '@/components/ask';
import { whenRevealed } from '@/components/concealment';
import type { BackupFile } from '@/services/backup/export';
import { useAction } from '@/stores/query';
import { useUpdateSettings } from '@/stores/settings.store';

/**
 * Opens the share sheet for a new backup, but never over the lock. The sheet doesn't say whether it
 * was cancelled, so the backup counts as made only once the person says that it is saved.
 */
export function useHandOver(backup: BackupFile) {
  const navigation = useNavigation();
  const ask = useAsk();
  const update = useUpdateSettings();
  const isSaved = useRef(false);
  const { mutate: share, error } = useAction(
    ({ device }) => device.sharing.shareFile(backup.uri, 'backup'),
    { inlineError: true },
  );

  useEffect(() => whenRevealed(share), [share]);

  usePreventRemove(true, async ({ data }) => {
    const saved =
      isSaved.current ||
      (await ask({
        title: 'Did you save the backup?',
        text: 'Skin Diary keeps no copy of it once you leave this screen.',
        choices: [
          { label: 'Yes, it’s saved', variant: 'primary', answer: true },
          { label: 'No, discard it', variant: 'danger-soft', answer: false },
          { label: 'Stay here', variant: 'tertiary', answer: null },
        ],
      }));
    if (saved) update.mutate({ lastBackupAt: backup.createdAt });
    if (saved !== null) navigation.dispatch(data.action);
  });

  return {
    share,
    error,
    finish() {
      isSaved.current = true;
      navigation.goBack();
    },
  };
}
