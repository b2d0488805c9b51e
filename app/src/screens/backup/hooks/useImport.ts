import { useState } from 'react';
import { useToast } from '@/components/toast';
import type { Replaced } from '@/domain/backup';
import { useHeld } from '@/lib/useHeld';
import type { PickedFile } from '@/ports/sharing';
import { inspectBackup, openBackup, type OpenedBackup } from '@/services/backup/import';
import { describeReplaced } from '@/services/backup/restore';
import { useDevice } from '@/stores/context';
import { useVault } from '@/stores/vault.store';
import { useJob } from './useJob';

export interface Review {
  backup: OpenedBackup;
  /** `null` when the diary on this phone won't open. */
  replaced: Replaced | null;
}

/** The steps of an import. They need no open diary, so the recovery screen can use them too. */
export function useImport() {
  const device = useDevice();
  const current = useVault((vault) => vault.opened?.session.diary ?? null);
  const restore = useVault((vault) => vault.restore);
  const toast = useToast();
  const opening = useJob();
  const step = useJob();
  const [password, setPassword] = useState('');
  const [file, setFile] = useHeld<PickedFile>(({ uri }) => device.files.remove(uri));
  const [review, setReview] = useHeld<Review>(({ backup }) => backup.staged.abandon());

  return {
    file,
    password,
    review,
    opening,
    step,
    choose: () =>
      step.run(async () => {
        const picked = await device.sharing.pickFile();
        if (!picked) return;
        await inspectBackup(device, picked.uri).catch(async (refusal: unknown) => {
          await device.files.remove(picked.uri);
          throw refusal;
        });
        setFile(picked);
      }),
    type(text: string) {
      opening.forgetError();
      setPassword(text);
    },
    startOver() {
      opening.forgetError();
      setFile(null);
    },
    open: ({ uri }: PickedFile) =>
      opening.run(async (job) => {
        const backup = await openBackup(device, uri, password, job);
        const replaced = current && (await describeReplaced(current, backup).catch(() => null));
        setReview({ backup, replaced });
      }),
    replace: ({ backup }: Review) =>
      step.run(async () => {
        await restore(backup);
        device.system.haptic('success');
        toast('Your diary has been restored.');
      }),
  };
}
