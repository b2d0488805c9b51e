import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { newPasswordSchema } from '@/domain/backup';
import { Page } from '@/layouts/Page.layout';
import { schemaResolver } from '@/lib/schema-resolver';
import { useHeld } from '@/lib/useHeld';
import { exportBackup, type BackupFile } from '@/services/backup/export';
import { useSession } from '@/stores/context';
import { BackupPreview } from './components/BackupPreview';
import { BackupReady } from './components/BackupReady';
import { NewPassword } from './components/NewPassword';
import { Working } from './components/Working';
import { useJob } from './hooks/useJob';

export function ExportBackupScreen() {
  const session = useSession();
  const { run, progress, error, cancel } = useJob();
  const [backup, setBackup] = useHeld<BackupFile>(({ uri }) => session.device.files.remove(uri));
  const form = useForm({
    resolver: schemaResolver(newPasswordSchema),
    defaultValues: { password: '', repeated: '' },
  });
  const create = form.handleSubmit(({ password }) =>
    run(async (job) => setBackup(await exportBackup(session, password, new Date(), job))),
  );

  if (backup) return <BackupReady backup={backup} />;
  if (progress !== null) return <Working on="export" progress={progress} onCancel={cancel} />;

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label="Create backup" onPress={create} />
    </>
  );
  return (
    <Page title="Export backup" footer={footer} keyboard>
      <BackupPreview />
      <NewPassword form={form} onSubmit={create} />
    </Page>
  );
}
