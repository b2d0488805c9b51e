import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { ListRow, ListSection } from '@/components/List';
import { REMINDER_DAYS } from '@/domain/backup';
import { dayOf } from '@/domain/day';
import { useDaysSinceBackup } from '@/stores/backup.store';
import { useFormat } from '@/stores/context';
import { useSettings } from '@/stores/settings.store';

export function BackupSection() {
  const navigation = useNavigation();
  const format = useFormat();
  const lastBackupAt = useSettings((settings) => settings.lastBackupAt);
  const { data: newDays = 0 } = useDaysSinceBackup(lastBackupAt);

  return (
    <ListSection title="Backup">
      <ListRow
        icon={Archive}
        title="Export backup"
        description={
          lastBackupAt
            ? `Last backup ${format.day(dayOf(new Date(lastBackupAt)))}`
            : 'No backup yet'
        }
        onPress={() => navigation.navigate('ExportBackup')}
      />
      <ListRow
        icon={ArchiveRestore}
        title="Import backup"
        description="Restore a diary from a file"
        onPress={() => navigation.navigate('ImportBackup')}
      />
      {newDays >= REMINDER_DAYS && (
        <ListRow
          icon={CalendarClock}
          tone="warning"
          title={`${newDays} days aren’t in a backup`}
          description="Export one to keep them safe"
        />
      )}
    </ListSection>
  );
}
