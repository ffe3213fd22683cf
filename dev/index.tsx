// Entry of the browser preview.

import { showStartupMessage } from './page/startupMessage';
import { startPreview } from './startPreview';

async function startPage(): Promise<void> {
  if (!window.isSecureContext) {
    showStartupMessage('Open this page through localhost or HTTPS, which audio and storage need.');
    return;
  }
  await startPreview();
}

startPage().catch((error: unknown) => {
  showStartupMessage(`Overpulse could not start. ${String(error)}`);
  console.error(error);
});
