import type { Page, ViewportSize } from '@playwright/test';
import fc from 'fast-check';

import { getControls } from './controls';
import { rotateScreen } from './device';
import type { Point, Touch } from './touch';

const TYPED_TEXTS = [
  '',
  ' ',
  '0',
  '-1',
  '7',
  '64',
  '1e9',
  '3/2',
  '0/0',
  'a3',
  '2,5',
  "';--",
  '🎵'.repeat(70),
];
const QUICK_DRAG = { stepCount: 5, settleMs: 0 };

const ratio = fc.nat(999).map((value) => value / 1000);
const distance = fc.integer({ min: -200, max: 200 });

const actionArbitrary = fc.record({
  kind: fc.mapToConstant(
    { num: 22, build: () => 'tapControl' as const },
    { num: 3, build: () => 'tapControlRepeatedly' as const },
    { num: 4, build: () => 'dragControl' as const },
    { num: 2, build: () => 'holdAndDragControl' as const },
    { num: 2, build: () => 'tapAnywhere' as const },
    { num: 5, build: () => 'dragAnywhere' as const },
    { num: 1, build: () => 'pinch' as const },
    { num: 1, build: () => 'rotate' as const },
  ),
  xRatio: ratio,
  yRatio: ratio,
  controlRatio: ratio,
  offset: fc.record({ x: distance, y: distance }),
  /** Typed first if a field has the focus. */
  text: fc.constantFrom(...TYPED_TEXTS),
});

export type RandomAction = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export function createRandomActions(seed: number, actionCount: number): RandomAction[] {
  return fc.sample(actionArbitrary, { seed, numRuns: actionCount, unbiased: true });
}

/** Returns the center of each control that a finger can reach now, except the tabs. */
function listControlPoints(page: Page): Promise<Point[]> {
  return getControls(page).evaluateAll((elements) =>
    elements.flatMap((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const point = { x: x + width / 2, y: y + height / 2 };
      const isReachable = element.contains(document.elementFromPoint(point.x, point.y));
      return isReachable && element.role !== 'tab' ? [point] : [];
    }),
  );
}

export async function performAction(page: Page, touch: Touch, action: RandomAction): Promise<void> {
  if (await page.locator('input:focus').count()) await page.keyboard.insertText(action.text);

  const { width, height } = page.viewportSize() as ViewportSize;
  const anyPoint = { x: action.xRatio * width, y: action.yRatio * height };
  const controlPoints = await listControlPoints(page);
  const controlPoint =
    controlPoints[Math.floor(action.controlRatio * controlPoints.length)] ?? anyPoint;
  const controlDrag = { from: controlPoint, by: action.offset };

  switch (action.kind) {
    case 'tapControl':
      return touch.tap(controlPoint);
    case 'tapControlRepeatedly':
      return touch.tapRepeatedly(controlPoint, 3);
    case 'dragControl':
      return touch.drag(controlDrag, QUICK_DRAG);
    case 'holdAndDragControl':
      return touch.holdAndDrag(controlDrag, QUICK_DRAG);
    case 'tapAnywhere':
      return touch.tap(anyPoint);
    case 'dragAnywhere':
      return touch.drag({ from: anyPoint, by: action.offset }, QUICK_DRAG);
    case 'pinch':
      return touch.pinch(anyPoint, 120, 120 + action.offset.x / 2);
    case 'rotate':
      return rotateScreen(page);
  }
}
