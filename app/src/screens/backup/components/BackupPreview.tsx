import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Droplets from 'lucide-react-native/icons/droplets';
import { Card } from '@/components/Card';
import { Overview } from '@/components/Overview';
import { sizeText } from '@/domain/backup';
import { useBackupPreview } from '@/stores/backup.store';

export function BackupPreview() {
  const { data } = useBackupPreview();
  const figure = (name: 'days' | 'photos' | 'products') => String(data?.contents[name] ?? '—');
  return (
    <Card
      title="Your whole diary in one file"
      caption={data ? `About ${sizeText(data.size)}, with reminders and reports` : ' '}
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
