import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/Icon';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { replacementWarning } from '@/domain/backup';
import { Page } from '@/layouts/Page.layout';
import { useFormat } from '@/stores/context';
import type { Review } from '../hooks/useImport';
import { ContentsTable } from './ContentsTable';

interface ReviewBackupProps extends Review {
  busy: boolean;
  error: unknown;
  onReplace(): void;
}

export function ReviewBackup({ backup, replaced, busy, error, onReplace }: ReviewBackupProps) {
  const navigation = useNavigation();
  const format = useFormat();
  const warning = replacementWarning(replaced);
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label="Replace my diary"
        variant={warning ? 'danger' : 'primary'}
        busy={busy}
        onPress={onReplace}
      />
      <Button label="Cancel" variant="tertiary" disabled={busy} onPress={navigation.goBack} />
    </>
  );

  return (
    <Page title="Import backup" footer={footer}>
      {warning && <Notice tone="warning" text={warning} />}
      <Card
        title="This backup is intact"
        caption={`Made ${format.instant(backup.createdAt)}`}
        aside={<IconWell icon={ShieldCheck} round />}
      >
        <ContentsTable
          showsCycle={backup.settings.cycleEnabled || replaced?.cycleEnabled === true}
          backup={backup.contents}
          phone={replaced?.contents ?? null}
        />
      </Card>
      <Text variant="caption" className="px-2">
        Your settings come back too, except any that this phone hasn’t given permission for. AI
        features will ask for your consent again.
      </Text>
    </Page>
  );
}
