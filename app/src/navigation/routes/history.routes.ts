import { ImportCsvScreen } from '@/screens/import/ImportCsv.screen';
import { LibraryPhotosScreen } from '@/screens/library/LibraryPhotos.screen';
import { paid } from '../paid';

export const historyRoutes = {
  ImportCsv: { screen: ImportCsvScreen, linking: 'import' },
  LibraryPhotos: {
    screen: paid(
      'side-angles',
      LibraryPhotosScreen,
      ({ route }) => (route.params?.angle ?? 'front') !== 'front',
    ),
    linking: null,
  },
};
