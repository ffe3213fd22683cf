import type { Page } from '@playwright/test';

import { expect, recordFlashes, test } from './support';
import { getControls } from './support/controls';
import type { LabPage } from './support/LabPage';

const MIN_TARGET_SIZE = 44;

/** The buttons that lead from a tab to each screen and sheet. */
const ROUTES: [tabName: string, ...buttonNames: (string | RegExp)[]][] = [
  ['Lab'],
  ['Lab', /^Type the rate/],
  ['Lab', 'Voice 1 options'],
  ['Lab', 'Presets'],
  ['Lab', 'Presets', 'Load Rhythm to major'],
  ['Compose'],
  ['Compose', 'New project'],
  ['Compose', 'Start from a demo piece'],
  ['Compose', 'Start from a demo piece', 'Export'],
  ['Compose', 'Start from a demo piece', 'Back'],
  ['Learn'],
  ['Learn', /^1\. /],
  ['Learn', /^1\. /, 'Take the quiz'],
  ['Learn', 'Practice'],
  ['Settings'],
  ['Settings', 'Delete all data'],
  ['Settings', 'Open-source licences'],
];

/** Describes each control that has no accessible name or too small a target. */
function listDefects(page: Page): Promise<string[]> {
  return getControls(page).evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements.flatMap((element) => {
        const name = element.ariaLabel?.trim() || element.innerText.trim();
        if (!name) return [`No name: ${element.outerHTML.slice(0, 200)}`];
        // The layout size, which a press animation does not scale.
        const { offsetWidth: width, offsetHeight: height } = element;
        return Math.min(width, height) < minSize ? [`${name}: ${width} × ${height}`] : [];
      }),
    MIN_TARGET_SIZE,
  );
}

async function followRoute(lab: LabPage, [tabName, ...buttonNames]: (typeof ROUTES)[number]) {
  await lab.openTab(tabName);
  for (const buttonName of buttonNames) await lab.tapButton(buttonName);
}

for (const route of ROUTES) {
  test(`controls have a name and a 44-point target: ${route.join(' › ')}`, async ({
    page,
    lab,
  }) => {
    await followRoute(lab, route);

    for (const viewport of [
      { width: 390, height: 844 },
      { width: 320, height: 568 },
    ]) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(800);
      expect(await getControls(page).count()).toBeGreaterThan(1);
      await expect.poll(() => listDefects(page), { timeout: 3000 }).toEqual([]);
    }
  });
}

test.describe('the rings', () => {
  async function playAndMeasureFlashWidths(page: Page, lab: LabPage): Promise<Set<number>> {
    await lab.play();
    const flash = page.getByTestId('ring-flash-1');
    const widths = new Set<number>();
    const flashes = await recordFlashes(flash, async () => {
      for (let sampleIndex = 0; sampleIndex < 30; sampleIndex++) {
        widths.add(Math.round((await flash.boundingBox())?.width ?? NaN));
        await page.waitForTimeout(70);
      }
    });
    expect(flashes.length).toBeGreaterThan(1);
    return widths;
  }

  test('have a hand and a flash that blooms', async ({ page, lab }) => {
    const widths = await playAndMeasureFlashWidths(page, lab);

    expect(widths.size).toBeGreaterThan(1);
    await expect(page.getByTestId('ring-hand')).toHaveCount(1);
  });

  test.describe('with Reduce Motion', () => {
    test.use({ contextOptions: { reducedMotion: 'reduce' } });

    test('still flash, without a hand or a bloom', async ({ page, lab }) => {
      const widths = await playAndMeasureFlashWidths(page, lab);

      expect(widths.size).toBe(1);
      await expect(page.getByTestId('ring-hand')).toHaveCount(0);
    });
  });
});
