import type { Locator } from '@playwright/test';

const STEPS = 8;

/** Each finger moves sideways between two distances from the element's middle. */
async function drag(target: Locator, fingers: { from: number; to: number }[]) {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error('There is nothing to touch');
  const devtools = await target.page().context().newCDPSession(target.page());
  const pointsAt = (step: number) =>
    fingers.map(({ from, to }, id) => ({
      id,
      x: box.x + box.width / 2 + from + ((to - from) * step) / STEPS,
      y: box.y + box.height / 2,
    }));

  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: pointsAt(0) });
  for (let step = 1; step <= STEPS; step++) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: pointsAt(step),
    });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await devtools.detach();
}

export function swipe(target: Locator, towards: 'left' | 'right') {
  const to = towards === 'left' ? -80 : 80;
  return drag(target, [{ from: -to, to }]);
}

export function pinchOpen(target: Locator) {
  return drag(target, [
    { from: -30, to: -130 },
    { from: 30, to: 130 },
  ]);
}
