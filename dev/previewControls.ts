import type { DatabaseControls } from './database/faultInjection';
import type { OutputControls } from './engine/browserEngineModule';

/** Device conditions that tests, or a developer in the browser's console, can simulate. */
export type PreviewControls = OutputControls & DatabaseControls;

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
