import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import type { Touch } from './touch';

/** Goes to the project list and picks a file that holds `content`: text, or an object as JSON. */
export async function importFile(page: Page, touch: Touch, content: string | object) {
  await touch.tap(page.getByRole('tab', { name: 'Compose' }));
  const chooser = page.waitForEvent('filechooser');
  await touch.tap(page.getByRole('button', { name: 'Import project' }).first());
  const buffer = Buffer.from(typeof content === 'string' ? content : JSON.stringify(content));
  await (
    await chooser
  ).setFiles({ name: 'a.overpulse.json', mimeType: 'application/json', buffer });
}

export function getExportSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Export' });
}

/** Waits until the sheet has slid to the height of its content. */
async function waitForSheetToSettle(page: Page) {
  const closeButton = await getExportSheet(page)
    .getByRole('button', { name: 'Close' })
    .elementHandle();
  await closeButton?.waitForElementState('stable');
}

export async function openExportSheet(page: Page) {
  await page.getByRole('button', { name: 'Export', exact: true }).tap();
  // A tap during the slide would scroll the sheet's container to reach its target.
  await expect(getExportSheet(page).getByRole('radio', { name: 'WAV audio' })).toBeInViewport();
  await waitForSheetToSettle(page);
}

export async function chooseOption(page: Page, name: string) {
  await getExportSheet(page).getByRole('radio', { name }).tap();
  await expect(getExportSheet(page)).not.toContainText('estimating');
  await waitForSheetToSettle(page);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getExportSheet(page).getByRole('button', { name }).tap();
}

/** Exports in the chosen format. In the preview, a download stands in for the share sheet. */
export async function exportAndShare(page: Page) {
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, /^(Export|Try again)/);
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
