import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';
import type { ScreenshotOptions } from './fixtures';

const VIEWPORTS = {
  'small-phone': { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  'phone-landscape': { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};
const THEMES = ['dark', 'light'] as const;

export default defineConfig<ScreenshotOptions>(baseConfig, {
  testMatch: '*.shots.ts',
  projects: Object.entries(VIEWPORTS).flatMap(([viewportName, viewport]) =>
    THEMES.map((theme) => ({
      name: `${viewportName}-${theme}`,
      use: { viewport, theme, colorScheme: theme, deviceScaleFactor: viewport.width < 400 ? 2 : 1 },
    })),
  ),
});
