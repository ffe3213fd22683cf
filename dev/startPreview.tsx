import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDatabaseService } from '@/services/database';

import { acquireDatabaseLock } from './database/databaseLock';
import { addFaultInjection, getRequestedStartupFault } from './database/faultInjection';
import { createBrowserEngineModule } from './engine/browserEngineModule';
import { createBrowserFileService } from './files/browserFileService';
import { createFontScaleControls } from './page/fontScale';
import { showStartupMessage } from './page/startupMessage';
import { browserPluginLibrary } from './plugin/browserPluginLibrary';

/** Renders the app with stand-ins for the services that only a phone has. */
export async function startPreview(): Promise<void> {
  await acquireDatabaseLock(() =>
    showStartupMessage('Overpulse is open in another tab. Close that tab to continue here.'),
  );
  const { engineModule, outputControls } = await createBrowserEngineModule();
  const { database, databaseControls } = addFaultInjection(
    createDatabaseService(),
    getRequestedStartupFault(),
  );
  const { files, fileControls } = createBrowserFileService();
  window.previewControls = {
    ...outputControls,
    ...databaseControls,
    ...fileControls,
    ...createFontScaleControls(),
  };

  const services = { engineModule, database, files, pluginLibrary: browserPluginLibrary };
  registerRootComponent(() => <App services={services} />);
}
