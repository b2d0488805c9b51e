import { act, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { files } from '@/native/files';
import { images } from '@/native/images';
import { find, launch, tap } from '../dev/phone/testing/app';

test('a photo holds its angle, and Back straight after Use photo keeps it but not the camera’s file', async () => {
  const picture = { uri: `${files.scratch}/shot.jpg`, width: 3024, height: 4032, format: 'jpg' };
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(async () => {
    await files.write(picture.uri, Uint8Array.of(1, 2, 3));
    return picture;
  });
  let finishScaling;
  const scaled = new Promise((resolve) => (finishScaling = resolve));
  jest.spyOn(images, 'toJpeg').mockImplementation(async (uri) => {
    const bytes = await files.read(uri);
    return scaled.then(() => bytes);
  });

  launch();
  await find('button', 'Next');
  while (screen.queryByRole('button', { name: 'Next' })) await tap('button', 'Next');
  await tap('checkbox', 'I understand');
  await tap('button', 'Start my diary');
  await tap('button', 'Add photo');
  await find('button', 'Take photo');
  const layout = { x: 0, y: 0, width: 358, height: 480 };
  const waiting = screen.root.findAll((view) => view.type === 'View' && view.props.onLayout);
  act(() => waiting.forEach(({ props }) => props.onLayout({ nativeEvent: { layout } })));
  act(() => screen.UNSAFE_getByType(CameraView).props.onCameraReady());

  await find('tab', 'Left');
  await tap('button', 'Take photo');
  await find('button', 'Retake');
  expect(screen.queryByRole('tab', { name: 'Left' })).toBeNull();

  for (const name of ['Use photo', 'Back']) await tap('button', name);
  await find('button', 'Save');
  finishScaling();
  await find('button', 'Replace front photo');
  await waitFor(async () => expect(await files.list(files.scratch)).toEqual([]));
});
