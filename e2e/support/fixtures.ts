import { test as baseTest, expect } from '@playwright/test';

import { AudioCapture, installOutputProbe } from './audioCapture';
import { openApp } from './device';
import { LabPage } from './LabPage';
import { installRenderCounter } from './renderCounter';
import { Touch } from './touch';

interface Fixtures {
  /** The page that each test starts on. */
  startPath: string;
  /** Matches the console errors that a test provokes on purpose. */
  expectedErrorPattern: RegExp | undefined;
  touch: Touch;
  audio: AudioCapture;
  lab: LabPage;
}

/**
 * `page` has the app open on empty storage. A test fails on any uncaught error, console error or
 * request to another origin, which is also blocked.
 */
export const test = baseTest.extend<Fixtures>({
  startPath: ['/', { option: true }],
  expectedErrorPattern: [undefined, { option: true }],

  page: async ({ page, context, baseURL, startPath, expectedErrorPattern }, use) => {
    const problems: string[] = [];
    context.on('weberror', (error) => problems.push(`Uncaught ${error.error().stack}`));
    context.on('console', (message) => {
      if (message.type() === 'error' && !expectedErrorPattern?.test(message.text())) {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    await context.route(
      (url) => url.origin !== new URL('/', baseURL).origin,
      (route) => {
        problems.push(`Request to another origin: ${route.request().url()}`);
        return route.abort();
      },
    );
    await context.addInitScript(installOutputProbe);
    await context.addInitScript(installRenderCounter);

    try {
      await openApp(page, startPath);
      await use(page);
    } finally {
      expect.soft(problems).toEqual([]);
    }
  },

  touch: async ({ page, context }, use) => use(new Touch(await context.newCDPSession(page))),
  audio: async ({ page }, use) => use(new AudioCapture(page)),
  lab: async ({ page, touch }, use) => use(new LabPage(page, touch)),
});
