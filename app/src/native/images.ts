import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Images, Picture } from '@/ports/images';
import { files, takeFile } from './files';

/** A new JPEG file in the cache. */
async function redraw(
  uri: string,
  quality: number,
  edit: (context: ImageManipulatorContext) => void,
): Promise<Picture> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    edit(context);
    image = await context.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    // Each holds a whole bitmap, too much to leave until the next garbage collection.
    image?.release();
    context.release();
  }
}

/** Replaces the picture's file with one that is turned clockwise. */
export function turned(picture: Picture, degrees: number): Promise<Picture> {
  return redraw(picture.uri, 1, (context) => context.rotate(degrees)).finally(() =>
    images.discard(picture),
  );
}

export const images: Images = {
  async toJpeg(uri, { crop, size, quality }) {
    const saved = await redraw(uri, quality, (context) => {
      if (crop) {
        context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
      }
      context.resize({ width: size.width, height: size.height });
    });
    return takeFile(saved.uri);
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
