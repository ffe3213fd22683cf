import type { Page } from '@playwright/test';

import type { Fiber } from './renderCounter';

function installFontScale(fontScale: number): void {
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
    // react-native-web marks each outermost Text and each TextInput with a `dir` attribute.
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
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
 * this enlarges the text elements; `useWindowDimensions().fontScale` stays 1.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(installFontScale, fontScale);
}
