import type { DatabaseControls } from './database/faultInjection';
import type { OutputControls } from './engine/browserEngineModule';
import type { FileControls } from './files/browserFileService';

/** Device conditions that tests, or a developer in the browser's console, can simulate. */
export type PreviewControls = OutputControls & DatabaseControls & FileControls;

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
