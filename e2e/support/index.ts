export { expect } from '@playwright/test';

export * from '../../test/support/audioAnalysis';
export type { AudioCapture, Recording } from './audioCapture';
export { forceQuitAndReopen, openApp, setAppInBackground, simulate } from './device';
export { test } from './fixtures';
export { emulateFontScale } from './fontScale';
export { recordRenders } from './renderCounter';
export { getPointIn, type Point, type Touch } from './touch';
