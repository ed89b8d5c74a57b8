import type { CDPSession, Locator, Page } from '@playwright/test';
import type { BySide, Side } from '../../src/scoring';
import { getHalf } from './app';

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Touch extends Point {
  readonly id: number;
}

const DRAG_STEP_COUNT = 4;
const DRAG_REST_SECONDS = 0.2;

/** `xRatio` and `yRatio` run from 0 to 1 across the element's box. */
export async function getPoint(locator: Locator, xRatio = 0.5, yRatio = 0.5): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width * xRatio, y: box.y + box.height * yRatio };
}

export async function getHalfCenters(page: Page): Promise<BySide<Point>> {
  return { me: await getPoint(getHalf(page, 'me')), opp: await getPoint(getHalf(page, 'opp')) };
}

/** Taps as fast as the browser takes input, without waiting for the score to change. */
export async function tapRallies(page: Page, rallyWinners: readonly Side[]): Promise<void> {
  const centers = await getHalfCenters(page);
  for (const side of rallyWinners) await page.touchscreen.tap(centers[side].x, centers[side].y);
}

export function openTouchSession(page: Page): Promise<CDPSession> {
  return page.context().newCDPSession(page);
}

/** For `touchEnd`, `touchPoints` lists the fingers that lift; none means all. */
export async function dispatchTouch(
  session: CDPSession,
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  touchPoints: Touch[],
): Promise<void> {
  await session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

export async function dragFinger(page: Page, start: Point, offset: Point): Promise<void> {
  const session = await openTouchSession(page);
  const getTouches = (step: number) => {
    const ratio = step / DRAG_STEP_COUNT;
    return [{ id: 0, x: start.x + offset.x * ratio, y: start.y + offset.y * ratio }];
  };
  // Sent together, so that a delay between the commands cannot make the drag a long press.
  await Promise.all([
    dispatchTouch(session, 'touchStart', getTouches(0)),
    dispatchTouch(session, 'touchMove', getTouches(1)),
  ]);
  for (let step = 2; step <= DRAG_STEP_COUNT; step += 1) {
    await dispatchTouch(session, 'touchMove', getTouches(step));
  }
  // The finger lifts at rest. After a fling, Chromium takes the next tap as a request to stop it.
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: Date.now() / 1000 + DRAG_REST_SECONDS,
  });
}

export async function swipeLeft(locator: Locator): Promise<void> {
  await dragFinger(locator.page(), await getPoint(locator, 0.8), { x: -120, y: 0 });
}

export async function swipeRight(locator: Locator): Promise<void> {
  await dragFinger(locator.page(), await getPoint(locator, 0.2), { x: 120, y: 0 });
}
