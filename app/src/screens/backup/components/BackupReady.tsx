import PackageCheck from 'lucide-react-native/icons/package-check';
import Share from 'lucide-react-native/icons/share';
import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { ErrorNotice, Notice } from '@/components/Notice';
import { leftOutText } from '@/domain/backup';
import { Page } from '@/layouts/Page.layout';
import type { BackupFile } from '@/services/backup/export';
import { useFormat } from '@/stores/context';
import { useHandOver } from '../hooks/useHandOver';
import { FileRow } from './FileRow';

export function BackupReady({ backup }: { backup: BackupFile }) {
  const format = useFormat();
  const { share, finish, error } = useHandOver(backup);
  const footer = (
    <>
      <Button label="I’ve saved it" onPress={finish} />
      <Button label="Save or send again" variant="secondary" icon={Share} onPress={share} />
    </>
  );

  return (
    <Page title="Export backup" footer={footer}>
      <ErrorNotice error={error} />
      {backup.leftOut.length > 0 && (
        <Notice tone="warning" text={leftOutText(backup.leftOut, format)} />
      )}
      <Hero
        icon={PackageCheck}
        title="Your backup is ready"
        text="Keep it somewhere other than this phone, such as a cloud drive. Only your password opens it."
      >
        <FileRow file={backup} />
      </Hero>
    </Page>
  );
}
