/** Touch gestures through the DevTools protocol, because Playwright's touchscreen only taps. */
import type { Locator } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

import { DOUBLE_TAP } from '../../src/theme/tokens';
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

async function getCenter(target: Locator): Promise<Point> {
  const box = await getBox(target);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function startTouch(target: Locator): Promise<Touch> {
  const page = target.page();
  await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await waitUntilStable(page);
  const start = await getCenter(target);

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

/** Drags one touch point by `offset` from the centre of `target`. */
export async function dragTouch(target: Locator, offset: Point): Promise<void> {
  const touch = await startTouch(target);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    await touch.moveTo({ x: offset.x * fraction, y: offset.y * fraction });
  }
  await touch.release();
}

/** Holds one touch point on the centre of `target` until `result` is visible. */
export async function holdTouch(target: Locator, result: Locator): Promise<void> {
  const touch = await startTouch(target);
  await result.waitFor();
  await touch.release();
}

let lastTapTime = 0;

/** Taps late enough after the previous tap that the app does not see a double tap. */
export async function tapOnce(target: Locator): Promise<void> {
  await setTimeout(Math.max(0, lastTapTime + DOUBLE_TAP.intervalMs - Date.now()));
  await target.tap();
  lastTapTime = Date.now();
}

/**
 * Taps the initial position of `target`, whatever is there. The page settles after each tap, but the
 * events have one timestamp, so that they are rapid taps on a machine of any speed.
 */
export async function tapRepeatedly(target: Locator, tapCount: number): Promise<void> {
  const page = target.page();
  await waitUntilStable(page);
  const event = {
    ...(await getCenter(target)),
    button: 'left',
    clickCount: 1,
    timestamp: Date.now() / 1000,
  } as const;
  const client = await page.context().newCDPSession(page);
  for (let index = 0; index < tapCount; index += 1) {
    await client.send('Input.dispatchMouseEvent', { ...event, type: 'mousePressed' });
    await client.send('Input.dispatchMouseEvent', { ...event, type: 'mouseReleased' });
    await waitUntilStable(page);
  }
}
