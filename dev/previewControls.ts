import type { DatabaseControls } from './database/faultInjection';
import type { OutputControls } from './engine/browserEngineModule';
import type { FileControls } from './files/browserFileService';
import type { FontScaleControls } from './page/fontScale';

/** Device conditions that tests, or a developer in the browser's console, can simulate. */
export type PreviewControls = OutputControls & DatabaseControls & FileControls & FontScaleControls;

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
