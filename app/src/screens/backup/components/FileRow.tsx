import FileLock from 'lucide-react-native/icons/file-lock';
import type { ReactNode } from 'react';
import { ListRow, ListSection } from '@/components/List';
import { BACKUP_EXTENSION, sizeText } from '@/domain/backup';

interface FileRowProps {
  file: { name: string; size: number };
  trailing?: ReactNode;
}

export function FileRow({ file, trailing }: FileRowProps) {
  return (
    <ListSection>
      <ListRow
        icon={FileLock}
        title={file.name.replace(BACKUP_EXTENSION, '')}
        description={`${sizeText(file.size)} · Encrypted`}
        trailing={trailing}
      />
    </ListSection>
  );
}
