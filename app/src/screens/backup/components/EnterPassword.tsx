import X from 'lucide-react-native/icons/x';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ErrorNotice } from '@/components/Notice';
import { Page } from '@/layouts/Page.layout';
import type { PickedFile } from '@/ports/sharing';
import { BackupError } from '@/services/backup/backup-error';
import { FileRow } from './FileRow';
import { PasswordField } from './PasswordField';

interface EnterPasswordProps {
  file: PickedFile;
  password: string;
  busy: boolean;
  error: unknown;
  onChange(password: string): void;
  onOpen(): void;
  onStartOver(): void;
}

export function EnterPassword({
  file,
  password,
  busy,
  error,
  onChange,
  onOpen,
  onStartOver,
}: EnterPasswordProps) {
  const isWrong = error instanceof BackupError && error.fault === 'wrong-password';
  const footer = (
    <>
      <ErrorNotice error={!isWrong && error} />
      <Button label="Open backup" disabled={password === ''} busy={busy} onPress={onOpen} />
    </>
  );
  return (
    <Page title="Import backup" footer={footer} keyboard>
      <FileRow
        file={file}
        trailing={
          <IconButton icon={X} label="Choose another file" disabled={busy} onPress={onStartOver} />
        }
      />
      <Card>
        <PasswordField
          label="Password"
          hint="The one you chose when you made this backup."
          error={isWrong ? error.message : undefined}
          autoFocus={!error}
          autoComplete="current-password"
          returnKeyType="done"
          value={password}
          onChangeText={onChange}
          onSubmitEditing={() => password !== '' && onOpen()}
        />
      </Card>
    </Page>
  );
}
