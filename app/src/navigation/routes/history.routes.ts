import { LibraryPhotosScreen } from '@/screens/library/LibraryPhotos.screen';

export const historyRoutes = {
  LibraryPhotos: { screen: LibraryPhotosScreen, linking: null },
};
