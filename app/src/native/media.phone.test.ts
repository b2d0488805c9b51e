import { PixelRatio } from 'react-native';
import { isAndroid, manipulator, native, on } from '../../../dev/phone/testing';
import { files } from './files';
import { images } from './images';
import { render } from './render';
import { sharing } from './sharing';

const CACHE = files.scratch.replace('/scratch', '');
const CONTENT = Uint8Array.of(1, 2, 3);

jest.useFakeTimers();

describe('images', () => {
  test('crops, then resizes, and leaves no file or bitmap behind', async () => {
    const jpeg = await images.toJpeg('file:///shot.jpg', {
      crop: { x: 10, y: 20, width: 3000, height: 4000 },
      size: { width: 1536, height: 2048 },
      quality: 0.85,
    });
    expect(jpeg).toEqual(manipulator.jpeg);
    expect(manipulator.steps).toEqual([
      { load: 'file:///shot.jpg' },
      { crop: { originX: 10, originY: 20, width: 3000, height: 4000 } },
      { resize: { width: 1536, height: 2048 } },
      { save: { format: 'jpeg', compress: 0.85 } },
      'release image',
      'release context',
    ]);
    expect(await files.list(`${CACHE}/ImageManipulator`)).toEqual([]);
  });

  test('picks pictures with their camera time, and skips what can’t be read', async () => {
    const picture = { uri: `${CACHE}/ImagePicker/a.jpg`, width: 3, height: 4 };
    native.ExponentImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
      canceled: false,
      assets: [
        { ...picture, type: 'image', exif: { DateTimeOriginal: '2027:03:01 19:30:00' } },
        { ...picture, type: 'image', exif: null },
        { uri: 'content://gone', type: null, width: 0, height: 0 },
      ],
    });
    expect(await images.pick(5)).toEqual([
      { ...picture, exifTime: '2027:03:01 19:30:00' },
      { ...picture, exifTime: null },
    ]);
    expect(await images.pick(1)).toEqual([]);
  });

  test('discards a temporary copy', async () => {
    await files.write(`${CACHE}/Camera/shot.jpg`, CONTENT);
    await images.discard({ uri: `${CACHE}/Camera/shot.jpg` });
    await images.discard({ uri: 'data:image/jpeg;base64,AQID' });
    expect(await files.list(`${CACHE}/Camera`)).toEqual([]);
  });
});

describe('render', () => {
  test('asks for a view in points on iOS and in pixels on Android', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    native.RNViewShot.captureRef.mockResolvedValue('AQID');
    expect(await render.viewToPng(42, { width: 1080, height: 1920 })).toEqual(CONTENT);
    const size = isAndroid ? { width: 1080, height: 1920 } : { width: 360, height: 640 };
    expect(native.RNViewShot.captureRef.mock.calls).toMatchObject([
      [42, { ...size, format: 'png', result: 'base64' }],
    ]);
  });

  test('prints at the page size given, and removes the printed file', async () => {
    const uri = `${CACHE}/Print/out.pdf`;
    await files.write(uri, CONTENT);
    native.ExpoPrint.printToFileAsync.mockResolvedValue({ uri, numberOfPages: 1 });
    expect(await render.htmlToPdf('<p>', { width: 595, height: 842 })).toEqual(CONTENT);
    expect(native.ExpoPrint.printToFileAsync.mock.calls).toMatchObject([
      [{ html: '<p>', width: 595, height: 842 }],
    ]);
    expect(await files.list(`${CACHE}/Print`)).toEqual([]);
  });
});

describe('sharing', () => {
  const uri = `${files.scratch}/Skin Diary.pdf`;
  const sheet = native.ExpoSharing.shareAsync;

  test('shares a file under its name and type, as often as asked', async () => {
    await files.write(uri, CONTENT);
    for (let times = 0; times < 2; times++) {
      await sharing.shareFile(uri, 'pdf');
      const [shared, type] = sheet.mock.lastCall;
      expect(shared).toMatch(/^file:.*\/Skin%20Diary\.pdf$/);
      expect(type).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
      expect(await files.read(shared)).toEqual(CONTENT);
    }
  });

  on('android', () => {
    test('the receiving app has half an hour to read the file', async () => {
      await files.write(uri, CONTENT);
      await sharing.shareFile(uri, 'pdf');
      await files.remove(uri);
      const [shared] = sheet.mock.lastCall;
      await jest.advanceTimersByTimeAsync(29 * 60_000);
      expect(await files.read(shared)).toEqual(CONTENT);
      await jest.advanceTimersByTimeAsync(60_000);
      await expect(files.read(shared)).rejects.toThrow();
    });
  });

  test('a picked file has its size, even where its provider gives none', async () => {
    const asset = { uri: `${CACHE}/DocumentPicker/1.bin`, name: 'My backup' };
    await files.write(asset.uri, CONTENT);
    native.ExpoDocumentPicker.getDocumentAsync.mockResolvedValueOnce({ assets: [asset] });
    expect(await sharing.pickFile()).toEqual({ ...asset, size: 3 });
    expect(await sharing.pickFile()).toBeNull();
  });
});
