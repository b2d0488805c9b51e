import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { ListRow, ListSection } from '@/components/List';
import { ErrorNotice } from '@/components/Notice';
import { Page } from '@/layouts/Page.layout';

interface ChooseFileProps {
  busy: boolean;
  error: unknown;
  onChoose(): void;
}

export function ChooseFile({ busy, error, onChoose }: ChooseFileProps) {
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label="Choose a file" busy={busy} onPress={onChoose} />
    </>
  );
  return (
    <Page title="Import backup" footer={footer}>
      <Hero icon={ArchiveRestore} title="Bring your diary back" text="With every entry and photo.">
        <ListSection>
          <ListRow
            icon={FolderOpen}
            title="Find your backup"
            description="Its name ends in .skindiary"
          />
          <ListRow
            icon={KeyRound}
            title="Enter its password"
            description="The one you chose for it"
          />
          <ListRow
            icon={ListChecks}
            title="See what it holds"
            description="Nothing changes until you confirm"
          />
        </ListSection>
      </Hero>
    </Page>
  );
}
