const STEP_COUNT = 10;
/** The clock can only be paused at a time that is still in its future. */
const PAUSE_LEAD_TIME = 60000;

export const getCenter = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

export const offsetPoint = ({ x, y }, deltaX, deltaY) => ({ x: x + deltaX, y: y + deltaY });

/** Resolves once the page has drawn the result of the last input. */
export function waitForPaint(page) {
  return page.evaluate(
    () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Moves one finger per `[from, to]` path at the same time, with real touch events. */
async function moveFingers(page, paths) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, fraction) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: paths.map(([from, to], id) => ({
        id,
        ...offsetPoint(from, (to.x - from.x) * fraction, (to.y - from.y) * fraction),
      })),
    });
  await dispatchTouches('touchStart', 0);
  for (let step = 1; step <= STEP_COUNT; step++) {
    await dispatchTouches('touchMove', step / STEP_COUNT);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
  await waitForPaint(page);
}

/** Needs `page.clock` installed: stopping it makes the two taps a double tap on any machine. */
export async function doubleTap(page, control) {
  const { x, y } = getCenter(await control.boundingBox());
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_LEAD_TIME);
  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

export function dragFinger(page, from, deltaX, deltaY) {
  return moveFingers(page, [[from, offsetPoint(from, deltaX, deltaY)]]);
}

/** Spreads two fingers vertically about `center`, from `startGap` to `endGap` points apart. */
export function pinchFingers(page, center, startGap, endGap) {
  return moveFingers(
    page,
    [-0.5, 0.5].map(side => [
      offsetPoint(center, 0, side * startGap),
      offsetPoint(center, 0, side * endGap),
    ]),
  );
}
