export { expect } from '@playwright/test';

export * from '../../test/support/audioAnalysis';
export type { AudioCapture, Recording } from './audioCapture';
export * from './device';
export { test } from './fixtures';
export { recordFlashes } from './flashCapture';
export { emulateFontScale } from './fontScale';
export { MAJOR_RATIOS } from './LabPage';
export { recordRenders } from './renderCounter';
export { causeRenderingError, RENDERING_ERROR_PATTERN } from './renderingError';
export { getPointIn, type Point, type Touch, waitUntilAtRest } from './touch';
