import type { Locator } from '@playwright/test';

/** Times are the page's `performance.now()`. */
export interface Flash {
  /** When the frame that shows the flash was drawn. */
  timeMs: number;
  /** When the frame before it was drawn. */
  previousFrameTimeMs: number;
}

/** Returns each rise in the opacity of a ring's flash while `action` runs. */
export async function recordFlashes(
  flashElement: Locator,
  action: () => Promise<unknown>,
): Promise<Flash[]> {
  const recorder = await flashElement.evaluateHandle((element) => {
    const MIN_OPACITY_RISE = 0.1;
    const flashes: Flash[] = [];
    let previous = { timeMs: performance.now(), opacity: Number(element.style.opacity) };
    const observer = new MutationObserver(() => {
      const current = { timeMs: performance.now(), opacity: Number(element.style.opacity) };
      if (current.opacity - previous.opacity > MIN_OPACITY_RISE) {
        flashes.push({ timeMs: current.timeMs, previousFrameTimeMs: previous.timeMs });
      }
      previous = current;
    });
    observer.observe(element, { attributeFilter: ['style'] });
    return { flashes, observer };
  });
  await action();
  return recorder.evaluate(({ flashes, observer }) => {
    observer.disconnect();
    return flashes;
  });
}
