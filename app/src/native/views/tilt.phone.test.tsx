import { act, render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { makeMutable, useAnimatedSensor } from 'react-native-reanimated';
import { isAndroid, native, on } from '../../../../dev/phone/testing';
import { files } from '../files';
import { Viewfinder } from './Camera';

jest.useFakeTimers();

const SHOT = `${files.scratch}/shot.jpg`;
const TALL = { width: 3024, height: 4032 };
const WIDE = { width: 4032, height: 3024 };
const GRAVITY = {
  upright: { x: 0.4, y: -9.6, z: -2 },
  'upside down': { x: 0.4, y: 9.6, z: -2 },
  'on its right edge': { x: 9.6, y: 0.4, z: -2 },
  'on its left edge': { x: -9.6, y: 0.4, z: -2 },
  diagonal: { x: 6.9, y: -6.9, z: 0 },
  flat: { x: -1, y: 2, z: -9.5 },
};

/** Holds the phone each way in turn, then takes a picture that comes back as `taken`. */
async function capture(facing, holds, taken, leftOver = GRAVITY.upright) {
  const sensor = makeMutable(leftOver);
  useAnimatedSensor.mockReturnValue({ sensor });
  const rotate = jest.fn();
  native.ExpoImageManipulator.Context.prototype.rotate = rotate;
  const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(async ({ exif }) => {
    await files.write(SHOT, Uint8Array.of(1));
    // The person lifts the phone to look, before the picture is ready.
    sensor.set(GRAVITY.upright);
    await settle();
    return { ...taken, uri: SHOT, exif: exif ? taken.exif : undefined };
  });

  const ref = createRef();
  render(<Viewfinder ref={ref} facing={facing} onReady={jest.fn()} onError={jest.fn()} />);
  await settle();
  for (const hold of holds) {
    sensor.set(GRAVITY[hold]);
    await settle();
  }
  const { uri } = await ref.current.capture();
  return { uri, degrees: rotate.mock.lastCall?.[0] ?? 0 };
}

test.each([
  ['back', 'upright', 0, TALL, 6],
  ['back', 'upside down', 180, TALL, 8],
  ['back', 'on its left edge', 90, WIDE, 1],
  ['back', 'on its right edge', -90, WIDE, 3],
  ['front', 'upright', 0, TALL, 6],
  ['front', 'upside down', 180, TALL, 8],
  ['front', 'on its left edge', -90, WIDE, 3],
  ['front', 'on its right edge', 90, WIDE, 1],
])('a %s picture from a phone held %s is turned by %d°', async (facing, hold, turn, size, tag) => {
  const exif = { Orientation: isAndroid ? 1 : tag };
  const { uri, degrees } = await capture(facing, [hold], { ...size, exif });
  expect(degrees).toBe(turn);
  expect(uri === SHOT).toBe(turn === 0);
  expect(await files.list(files.scratch)).toHaveLength(turn === 0 ? 1 : 0);
});

on('android', () => {
  test.each([
    [['on its right edge', 'flat'], WIDE, -90],
    [['upright', 'flat'], TALL, 0],
    [['diagonal'], WIDE, -90],
    [['diagonal'], TALL, 0],
    // A tablet, whose screen has turned with it.
    [['upright'], WIDE, 0],
  ])('held %j, a picture of %j is turned by %d°', async (holds, size, degrees) => {
    expect(await capture('back', holds, size)).toMatchObject({ degrees });
  });

  test('how the phone was held for the last photo doesn’t count', async () => {
    const { degrees } = await capture('back', ['flat'], TALL, GRAVITY['upside down']);
    expect(degrees).toBe(0);
  });
});
