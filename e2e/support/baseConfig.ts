import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8090';
/** Covers a cold WebAssembly build and a cold export on two cores. */
const BUILD_TIMEOUT_MS = 900_000;

export function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const executablePath =
    process.env.CHROMIUM_PATH ??
    searchPath
      .split(path.delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is unset.`);
  }
  return executablePath;
}

/** Runs on a phone-sized touch screen, against PREVIEW_URL or else a new production export. */
export const baseConfig = {
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  reporter: 'list',
  // Audio plays in real time, so browsers must not compete for the CPU.
  workers: 1,
  // A stall of a shared machine can break a gesture's timing. The report lists such a test as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  // Covers a development server's first bundle on a slow machine.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npx tsx scripts/servePreview.ts --port ${PREVIEW_PORT}`,
        cwd: ROOT_DIRECTORY,
        url: `http://localhost:${PREVIEW_PORT}`,
        timeout: BUILD_TIMEOUT_MS,
      },
} satisfies PlaywrightTestConfig;
