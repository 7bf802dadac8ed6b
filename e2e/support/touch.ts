/** Touch gestures through the DevTools protocol, because Playwright's touchscreen only taps. */
import type { Locator } from '@playwright/test';

import { getBox } from './locators';
import { waitUntilStable } from './waitUntilStable';

const DRAG_STEP_COUNT = 12;
/** Added to the release's timestamp. An immediate release is a fling, which swallows the next tap. */
const RELEASE_DELAY_MS = 100;

interface Point {
  x: number;
  y: number;
}

interface Touch {
  /** Moves to `offset` from the start point. */
  moveTo(offset: Point): Promise<unknown>;
  release(): Promise<unknown>;
}

async function startTouch(target: Locator): Promise<Touch> {
  const page = target.page();
  await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await waitUntilStable(page);
  const box = await getBox(target);
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };

  const client = await page.context().newCDPSession(page);
  await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  return {
    moveTo: ({ x, y }) =>
      client.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x: start.x + x, y: start.y + y }],
      }),
    release: () =>
      client.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp: (Date.now() + RELEASE_DELAY_MS) / 1000,
      }),
  };
}

/** Drags one finger by `offset` from the centre of `target`. */
export async function dragTouch(target: Locator, offset: Point): Promise<void> {
  const touch = await startTouch(target);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    await touch.moveTo({ x: offset.x * fraction, y: offset.y * fraction });
  }
  await touch.release();
}

/** Holds one finger on the centre of `target` until `result` is visible. */
export async function holdTouch(target: Locator, result: Locator): Promise<void> {
  const touch = await startTouch(target);
  await result.waitFor();
  await touch.release();
}
