import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Droplets from 'lucide-react-native/icons/droplets';
import { Card } from '@/components/Card';
import { Overview } from '@/components/Overview';
import { sizeText } from '@/domain/backup';
import { useBackupSize, useDiaryContents } from '@/stores/backup.store';

export function BackupPreview() {
  const { data: contents } = useDiaryContents();
  const { data: size } = useBackupSize();
  const figure = (name: 'days' | 'photos' | 'products') => String(contents?.[name] ?? '—');
  return (
    <Card
      title="Your whole diary in one file"
      caption={`With reminders and reports${size ? `, about ${sizeText(size)}` : ''}`}
    >
      <Overview
        items={[
          { icon: CalendarDays, value: figure('days'), label: 'Days' },
          { icon: Camera, value: figure('photos'), label: 'Photos' },
          { icon: Droplets, value: figure('products'), label: 'Products' },
        ]}
      />
    </Card>
  );
}
