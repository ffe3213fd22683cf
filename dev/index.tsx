// Entry of the browser preview.

import { TextInput } from 'react-native';

import { startHost } from './host';
import { showStartupMessage } from './page/startupMessage';
import { startPreview } from './startPreview';

// @gorhom/bottom-sheet calls this function, which react-native-web has under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State
  .currentlyFocusedField as unknown as typeof TextInput.State.currentlyFocusedInput;

async function startPage(): Promise<void> {
  if (!window.isSecureContext) {
    showStartupMessage('Open this page through localhost or HTTPS, which audio and storage need.');
    return;
  }
  await (location.pathname === '/host.html' ? startHost() : startPreview());
}

startPage().catch((error: unknown) => {
  showStartupMessage(`Overpulse could not start. ${String(error)}`);
  console.error(error);
});
