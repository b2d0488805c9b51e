import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import Images from 'lucide-react-native/icons/images';
import { ListRow, ListSection } from '@/components/List';
import { useCsvExport } from './useCsvExport';

export function HistorySection() {
  const navigation = useNavigation();
  const csv = useCsvExport();
  return (
    <ListSection title="History">
      <ListRow
        icon={Images}
        title="Add photos"
        description="From your library, by date taken"
        onPress={() => navigation.navigate('LibraryPhotos')}
      />
      <ListRow
        icon={FileInput}
        title="Import CSV"
        description="From a spreadsheet or Daylio"
        onPress={() => navigation.navigate('ImportCsv')}
      />
      <ListRow
        icon={FileOutput}
        title="Export CSV"
        description={csv.busy ? 'Preparing the file…' : 'Your entries, for a spreadsheet'}
        disabled={csv.busy}
        onPress={csv.start}
      />
    </ListSection>
  );
}
