import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_MS = 700;
const DRAG_STEP_COUNT = 12;
const DRAG_STEP_MS = 16;

export interface ScreenPoint {
  x: number;
  y: number;
}

/** A locator stands for its center. */
export type TouchTarget = ScreenPoint | Locator;

export interface Touchscreen {
  longPress(target: TouchTarget): Promise<void>;
  /** Drags one finger by `offset`, after holding it still for `holdMs`. */
  drag(target: TouchTarget, offset: ScreenPoint, options?: { holdMs?: number }): Promise<void>;
  /** Moves each finger in a straight line from its first point to its second. */
  moveFingers(paths: [ScreenPoint, ScreenPoint][], holdMs?: number): Promise<void>;
}

async function resolveTarget(target: TouchTarget): Promise<ScreenPoint> {
  if ('x' in target) return target;
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Playwright's own touchscreen only taps, so the other gestures use the DevTools protocol. */
export async function createTouchscreen(page: Page): Promise<Touchscreen> {
  const session = await page.context().newCDPSession(page);

  async function dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: ScreenPoint[],
    pauseMs: number,
  ): Promise<void> {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    // A timer of the page, so that the pause outlasts any shorter gesture timer under CPU load.
    await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), pauseMs);
  }

  async function moveFingers(paths: [ScreenPoint, ScreenPoint][], holdMs = 0): Promise<void> {
    const getPoints = (progress: number): ScreenPoint[] =>
      paths.map(([from, to]) => ({
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      }));
    await dispatchTouch('touchStart', getPoints(0), holdMs);
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      await dispatchTouch('touchMove', getPoints(step / DRAG_STEP_COUNT), DRAG_STEP_MS);
    }
    await dispatchTouch('touchEnd', [], 0);
  }

  return {
    moveFingers,
    async longPress(target) {
      await dispatchTouch('touchStart', [await resolveTarget(target)], LONG_PRESS_MS);
      await dispatchTouch('touchEnd', [], 0);
    },
    async drag(target, offset, options) {
      const from = await resolveTarget(target);
      await moveFingers([[from, { x: from.x + offset.x, y: from.y + offset.y }]], options?.holdMs);
    },
  };
}
