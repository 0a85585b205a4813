import type {Locator, Page} from '@playwright/test';

const LONG_PRESS_DURATION_MS = 700;
const SWIPE_STEP_COUNT = 10;
/** Chromium gives a finger no velocity once it has rested for about 80 ms. */
const REST_DURATION_MS = 200;
const DIRECTIONS = {
  left: {x: -1, y: 0},
  right: {x: 1, y: 0},
  up: {x: 0, y: -1},
  down: {x: 0, y: 1},
};

async function getCenter(locator: Locator) {
  // A trial waits until the element is visible, stable and not covered.
  await locator.hover({trial: true});
  const {x, y, width, height} = (await locator.boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
}

export async function startTouch(
  page: Page,
  startPoint: {x: number; y: number},
) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  await dispatchTouch('touchStart', [startPoint]);
  return {
    moveTo: (point: {x: number; y: number}) =>
      dispatchTouch('touchMove', [point]),
    async end() {
      await dispatchTouch('touchEnd', []);
      await session.detach();
    },
  };
}

export async function performLongPress(locator: Locator) {
  const page = locator.page();
  const touch = await startTouch(page, await getCenter(locator));
  // A timer in the page fires after the app's long-press timer, under any load.
  await page.evaluate(
    durationMs => new Promise(resolve => setTimeout(resolve, durationMs)),
    LONG_PRESS_DURATION_MS,
  );
  await touch.end();
}

/** Drags one finger `distance` points from the center of `locator`, and releases it without momentum. */
export async function performSwipe(
  locator: Locator,
  direction: keyof typeof DIRECTIONS,
  distance = 150,
) {
  const center = await getCenter(locator);
  const touch = await startTouch(locator.page(), center);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    const offset = (distance * step) / SWIPE_STEP_COUNT;
    await touch.moveTo({
      x: center.x + DIRECTIONS[direction].x * offset,
      y: center.y + DIRECTIONS[direction].y * offset,
    });
  }
  await new Promise(resolve => setTimeout(resolve, REST_DURATION_MS));
  await touch.end();
}
