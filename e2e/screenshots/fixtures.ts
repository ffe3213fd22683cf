import path from 'node:path';

import { test as appTest } from '../support';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Longer than any sheet's or screen's transition. */
const TRANSITION_DURATION_MS = 600;

export interface ScreenshotOptions {
  theme: 'dark' | 'light';
}

interface ScreenshotFixtures {
  /** Writes screenshots/<name>.<project>.png. */
  saveScreenshot(name: string): Promise<void>;
}

/** `page` starts on the Lab in the project's theme. The simulated host follows `colorScheme`. */
export const test = appTest.extend<ScreenshotOptions & ScreenshotFixtures>({
  theme: ['dark', { option: true }],

  page: async ({ page, theme, startPath }, use) => {
    if (theme === 'light' && startPath === '/') {
      await page.getByRole('tab', { name: 'Settings' }).tap();
      await page.getByRole('radio', { name: 'Light' }).tap();
      await page.getByRole('tab', { name: 'Lab' }).tap();
    }
    await use(page);
  },

  saveScreenshot: async ({ page }, use, { project }) => {
    await use(async (name) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${project.name}.png`) });
    });
  },
});
