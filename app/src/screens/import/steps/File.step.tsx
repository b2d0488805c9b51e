import BookHeart from 'lucide-react-native/icons/book-heart';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Table from 'lucide-react-native/icons/table';
import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { ListRow, ListSection } from '@/components/List';
import { ErrorNotice } from '@/components/Notice';
import { Page } from '@/layouts/Page.layout';
import type { CsvFile } from '@/services/csv';
import { usePickCsv } from '@/stores/history.store';

export function FileStep({ onPicked }: { onPicked(file: CsvFile): void }) {
  const pick = usePickCsv();
  const footer = (
    <>
      <ErrorNotice error={pick.error} />
      <Button
        label="Choose a file"
        busy={pick.isPending}
        onPress={() => pick.mutate(undefined, { onSuccess: (file) => file && onPicked(file) })}
      />
    </>
  );
  return (
    <Page title="Import CSV" footer={footer}>
      <Hero
        icon={FileSpreadsheet}
        title="Bring your history with you"
        text="You see a preview first, and days you have already logged stay as they are."
      >
        <ListSection>
          <ListRow
            icon={Table}
            title="Your own spreadsheet"
            description="With a date and a score on any scale"
          />
          <ListRow
            icon={Smartphone}
            title="A Daylio export"
            description="Moods, activities and notes"
          />
          <ListRow
            icon={BookHeart}
            title="A Skin Diary export"
            description="From this phone or another"
          />
        </ListSection>
      </Hero>
    </Page>
  );
}
