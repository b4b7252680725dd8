import { expect } from '@playwright/test';
import { REPEAT_INTERVAL_MS } from './actions';

const MOVE_STEP_COUNT = 6;
const DOUBLE_TAP_INTERVAL_MS = 120;

export const getCenter = async locator => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** One finger on the screen. Playwright itself only taps, so this sends Chromium's touch events. */
export const createTouch = async page => {
  const client = await page.context().newCDPSession(page);
  const overlay = page.getByTestId('dragOverlay');
  let currentPoint;

  const dispatchTouch = (type, point) => {
    currentPoint = point;
    return client.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  };

  // The events are sent together, so that a slow machine does not turn a move into a hold.
  const moveTo = end => {
    const start = currentPoint;
    return Promise.all(
      Array.from({ length: MOVE_STEP_COUNT }, (_, index) => {
        const progress = (index + 1) / MOVE_STEP_COUNT;
        return dispatchTouch('touchMove', {
          x: start.x + (end.x - start.x) * progress,
          y: start.y + (end.y - start.y) * progress,
        });
      }),
    );
  };

  const finishTouch = async type => {
    await dispatchTouch(type);
    await expect(overlay).toBeHidden();
  };
  const releaseTouch = () => finishTouch('touchEnd');
  const cancelTouch = () => finishTouch('touchCancel');
  const startTouch = point => dispatchTouch('touchStart', point);

  const liftPlayer = async player => {
    await player.tap({ trial: true });
    await startTouch(await getCenter(player));
    await expect(overlay).toBeVisible();
  };

  const dragPlayer = async (player, target) => {
    await liftPlayer(player);
    await moveTo(await getCenter(target));
    await releaseTouch();
  };

  const swipeFrom = async (locator, deltaX, deltaY) => {
    const { x, y } = await getCenter(locator);
    await Promise.all([startTouch({ x, y }), moveTo({ x: x + deltaX, y: y + deltaY })]);
    await releaseTouch();
  };

  /** Taps the centre of `locator` twice, whatever is there by the second tap. */
  const doubleTap = async locator => {
    await locator.tap({ trial: true });
    await page.waitForTimeout(REPEAT_INTERVAL_MS);
    const point = await getCenter(locator);
    const startTime = Date.now();
    for (const offsetMs of [0, DOUBLE_TAP_INTERVAL_MS]) {
      // The events carry their own time, so that a slow machine does not turn them into two taps.
      const timestamp = (startTime + offsetMs) / 1000;
      await client.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [point],
        timestamp,
      });
      await client.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp,
      });
      await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    }
  };

  return { doubleTap, moveTo, releaseTouch, cancelTouch, liftPlayer, dragPlayer, swipeFrom };
};
