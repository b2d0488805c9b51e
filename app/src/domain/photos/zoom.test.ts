import { keptInFrame, MAX_SCALE, scaledAbout, UNZOOMED } from './zoom';

test('the spot between the fingers stays where it is', () => {
  const focus = { x: 40, y: -100 };
  const view = scaledAbout(scaledAbout(UNZOOMED, 2, focus), 1.5, focus);
  expect(view.scale).toBe(3);
  expect({ x: view.x + focus.x * view.scale, y: view.y + focus.y * view.scale }).toEqual(focus);
});

test('pinching past either limit moves nothing', () => {
  const largest = { scale: MAX_SCALE, x: 10, y: 20 };
  expect(scaledAbout(largest, 2, { x: 50, y: 50 })).toEqual(largest);
  expect(scaledAbout(UNZOOMED, 0.2, { x: 50, y: 50 })).toEqual(UNZOOMED);
});

test('a drag stops at the picture’s edge, and not at all along a side that still fits', () => {
  const frame = { width: 300, height: 900 };
  const dragged = { scale: 2, x: -999, y: 999 };
  expect(keptInFrame(dragged, frame)).toEqual({ scale: 2, x: -150, y: 450 });
  expect(keptInFrame(dragged, frame, 3 / 4)).toEqual({ scale: 2, x: -150, y: 0 });
});
