import { setTimeout as sleep } from 'node:timers/promises';

import type { CDPSession, Locator } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A point in the viewport, or the center of an element. */
export type TouchTarget = Point | Locator;

/** A movement to a target, or by an offset in points. */
export type Drag = { from: TouchTarget } & ({ to: TouchTarget } | { by: Partial<Point> });

export interface DragOptions {
  /** How long the fingers rest before they move. */
  holdMs?: number;
  stepCount?: number;
  /** How long the fingers rest before they lift. With 0 a scroll view flings. */
  settleMs?: number;
  /** Runs at the end of the movement, with the fingers still down. */
  beforeRelease?: () => Promise<unknown>;
}

const TAP_DURATION_MS = 40;
const LONG_PRESS_DURATION_MS = 700;
const RESTING_FRAME_COUNT = 6;

/** Returns the point at the given fractions of the element's width and height. */
export async function getPointIn(locator: Locator, xRatio = 0.5, yRatio = 0.5): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible.`);
  return { x: box.x + box.width * xRatio, y: box.y + box.height * yRatio };
}

/** A sheet is laid out a few frames before it starts to slide in, so two equal frames are too few. */
export async function waitUntilAtRest(locator: Locator): Promise<void> {
  await locator.evaluate(async (element, requiredFrameCount) => {
    let previousBox = '';
    for (let restingFrameCount = 0; restingFrameCount < requiredFrameCount;) {
      await new Promise(requestAnimationFrame);
      const box = JSON.stringify(element.getBoundingClientRect());
      restingFrameCount = box === previousBox ? restingFrameCount + 1 : 0;
      previousBox = box;
    }
  }, RESTING_FRAME_COUNT);
}

async function resolveStartPoint(target: TouchTarget): Promise<Point> {
  if ('x' in target) return target;
  await waitUntilAtRest(target);
  await target.scrollIntoViewIfNeeded();
  return getPointIn(target);
}

async function resolveDrag(drag: Drag): Promise<{ start: Point; end: Point }> {
  const start = await resolveStartPoint(drag.from);
  if ('to' in drag) return { start, end: 'x' in drag.to ? drag.to : await getPointIn(drag.to) };
  return { start, end: { x: start.x + (drag.by.x ?? 0), y: start.y + (drag.by.y ?? 0) } };
}

/** Sends real touch input, which the browser hit-tests and may turn into scrolling. */
export class Touch {
  constructor(private readonly session: CDPSession) {}

  async tap(target: TouchTarget, durationMs = TAP_DURATION_MS): Promise<void> {
    const point = await resolveStartPoint(target);
    // Waiting for a busy page to acknowledge the first event would stretch the tap into a hold.
    const acknowledgement = this.dispatch('touchStart', [point]);
    await sleep(durationMs);
    await Promise.all([acknowledgement, this.dispatch('touchEnd', [])]);
  }

  async doubleTap(target: TouchTarget): Promise<void> {
    await this.tapRepeatedly(target, 2);
  }

  /** Taps the same point in quick succession, without waiting for the page to respond. */
  async tapRepeatedly(target: TouchTarget, tapCount: number): Promise<void> {
    const point = await resolveStartPoint(target);
    const acknowledgements = [];
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      acknowledgements.push(this.dispatch('touchStart', [point]));
      await sleep(TAP_DURATION_MS);
      acknowledgements.push(this.dispatch('touchEnd', []));
      await sleep(TAP_DURATION_MS);
    }
    await Promise.all(acknowledgements);
  }

  async longPress(target: TouchTarget): Promise<void> {
    await this.tap(target, LONG_PRESS_DURATION_MS);
  }

  async drag(drag: Drag, options?: DragOptions): Promise<void> {
    await this.dragTogether([drag], options);
  }

  async holdAndDrag(drag: Drag, options?: DragOptions): Promise<void> {
    await this.drag(drag, { holdMs: LONG_PRESS_DURATION_MS, ...options });
  }

  /** Moves two fingers horizontally around `center`, from one distance to another. */
  async pinch(center: TouchTarget, startDistance: number, endDistance: number): Promise<void> {
    const { x, y } = await resolveStartPoint(center);
    await this.dragTogether(
      [-0.5, 0.5].map((side) => ({
        from: { x: x + side * startDistance, y },
        to: { x: x + side * endDistance, y },
      })),
    );
  }

  /** Performs the drags at the same time, one finger each. */
  async dragTogether(
    drags: Drag[],
    { holdMs = 0, stepCount = 16, settleMs = 120, beforeRelease }: DragOptions = {},
  ): Promise<void> {
    const paths = await Promise.all(drags.map(resolveDrag));
    const getPoints = (progress: number) =>
      paths.map(({ start, end }) => ({
        x: start.x + (end.x - start.x) * progress,
        y: start.y + (end.y - start.y) * progress,
      }));

    await this.dispatch('touchStart', getPoints(0));
    await sleep(holdMs);
    for (let step = 1; step <= stepCount; step++) {
      await this.dispatch('touchMove', getPoints(step / stepCount));
    }
    await sleep(settleMs);
    await beforeRelease?.();
    await this.dispatch('touchEnd', []);
  }

  private async dispatch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
