import type { Page, ViewportSize } from '@playwright/test';

import type { StartupFault } from '../../dev/database/faultInjection';
import type { PreviewControls } from '../../dev/previewControls';

/** Autosave's delay of 1 s, and time for the write. */
const AUTOSAVE_WAIT_MS = 2500;
/** The least time that a person needs to quit: enough for a write, but less than autosave's delay. */
const FORCE_QUIT_DELAY_MS = 600;

export async function openApp(page: Page, path = '/'): Promise<void> {
  await page.goto(path);
  await page.locator('#startup').waitFor({ state: 'detached' });
}

/** Starts the app again on the same storage, with a database that cannot be opened. */
export async function reopenWithFault(page: Page, fault: StartupFault): Promise<void> {
  await openApp(page, `/?database=${fault}`);
}

export async function rotateScreen(page: Page): Promise<void> {
  const { width, height } = page.viewportSize() as ViewportSize;
  await page.setViewportSize({ width: height, height: width });
}

export async function waitForAutosave(page: Page): Promise<void> {
  await page.waitForTimeout(AUTOSAVE_WAIT_MS);
}

/** Ends the app without letting it save, and starts it again on the same storage. */
export async function forceQuitAndReopen(page: Page): Promise<void> {
  await page.waitForTimeout(FORCE_QUIT_DELAY_MS);
  await page.evaluate(() => {
    for (const eventName of ['visibilitychange', 'pagehide', 'beforeunload']) {
      window.addEventListener(eventName, (event) => event.stopImmediatePropagation(), true);
    }
  });
  await openApp(page, page.url());
}

/** Sends the app to the background or brings it back, as AppState sees it. */
export async function setAppInBackground(page: Page, isInBackground: boolean): Promise<void> {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isInBackground ? 'hidden' : 'visible',
  );
}

/** Calls one of the preview's controls, such as `simulate(page, 'setOutputBusy', true)`. */
export async function simulate<Name extends keyof PreviewControls>(
  page: Page,
  name: Name,
  ...args: Parameters<PreviewControls[Name]>
): Promise<void> {
  await page.evaluate(
    (call) => Reflect.apply(window.previewControls[call.name as Name], undefined, call.args),
    { name: name as string, args: args as unknown[] },
  );
}
