import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Images } from '@/ports/images';
import { files, takeFile } from './files';

export const images: Images = {
  async toJpeg(uri, { crop, size, quality }) {
    const context = ImageManipulator.manipulate(uri);
    let image: ImageRef | undefined;
    try {
      if (crop) {
        context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
      }
      image = await context.resize({ width: size.width, height: size.height }).renderAsync();
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return await takeFile(saved.uri);
    } finally {
      // Each holds a whole bitmap, too much to leave until the next garbage collection.
      image?.release();
      context.release();
    }
  },

  async pick(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      exif: true,
      quality: 1,
    });
    // Android lists an item that it can't read with no type, size or copy.
    return (assets ?? [])
      .filter(({ type }) => type === 'image')
      .map(({ uri, width, height, exif }) => ({
        uri,
        width,
        height,
        exifTime: typeof exif?.DateTimeOriginal === 'string' ? exif.DateTimeOriginal : null,
      }));
  },

  async discard({ uri }) {
    if (uri.startsWith('file:')) await files.remove(uri);
  },
};
