import type { Page } from '@playwright/test';

import type { LabPage } from './LabPage';

export const RENDERING_ERROR_PATTERN = /Simulated rendering error/;

/**
 * Doubles the Lab's initial rate to 4 Hz while formatting that number throws, as a bug in a screen
 * would, and waits for the recovery screen.
 */
export async function causeRenderingError(page: Page, lab: LabPage): Promise<void> {
  await lab.readout.waitFor();
  const originalFunction = await page.evaluateHandle(() => {
    const { toFixed } = Number.prototype;
    Reflect.set(Number.prototype, 'toFixed', function (this: number, digitCount?: number) {
      if (Number(this) === 4) throw new Error('Simulated rendering error');
      return toFixed.call(this, digitCount);
    });
    return toFixed;
  });
  await lab.tapButton('Double the rate');
  await lab.getButton('Back to the Lab').waitFor();
  await originalFunction.evaluate((toFixed) => Reflect.set(Number.prototype, 'toFixed', toFixed));
}
