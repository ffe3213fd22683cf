import type { Locator, Page } from '@playwright/test';

const CONTROL_ROLES = ['button', 'radio', 'switch', 'checkbox', 'tab', 'slider', 'link'];

/** Every control in the app that a screen reader can reach, scrolled into view or not. */
export function getControls(page: Page): Locator {
  const selectors = [...CONTROL_ROLES.map((role) => `[role="${role}"]`), 'button', 'input'];
  return page
    .locator(`#root :is(${selectors.join()}):not([aria-hidden="true"], [aria-hidden="true"] *)`)
    .filter({ visible: true });
}
