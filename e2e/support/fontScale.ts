import type { Page } from '@playwright/test';

import { simulate } from './device';
import type { Fiber } from './renderCounter';

function installTextScaling(fontScale: number): void {
  // react-native-web marks each outermost Text and each TextInput with `dir`; a nested Text is a span.
  const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';
  const scaledElements = new WeakSet<Element>();

  /** Reads the scaling props, which react-native-web drops, from the enclosing components. */
  function getScaleLimit(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$')) ?? '';
    let fiber: Fiber | null | undefined = Reflect.get(element, fiberKey)?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Number(maxFontSizeMultiplier);
    }
    return Infinity;
  }

  function scaleNewText(): void {
    // Innermost first, so that no element inherits a size that is already scaled.
    for (const element of [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].reverse()) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, getScaleLimit(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }

  new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
  scaleNewText();
}

/**
 * Emulates the system's font size until the page reloads. react-native-web has no such setting, so
 * this enlarges the text elements and tells the layouts.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await simulate(page, 'setFontScale', fontScale);
  await page.evaluate(installTextScaling, fontScale);
}
