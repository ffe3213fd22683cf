import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDatabaseService } from '@/services/database';
import type { AppServices } from '@/services/types';

import { acquireDatabaseLock } from './database/databaseLock';
import { addFaultInjection } from './database/faultInjection';
import { createBrowserEngineModule } from './engine/browserEngineModule';
import { showStartupMessage } from './page/startupMessage';

/** Renders the app with stand-ins for the services that only a phone has. */
export async function startPreview(): Promise<void> {
  await acquireDatabaseLock(() =>
    showStartupMessage('Overpulse is open in another tab. Close that tab to continue here.'),
  );
  const { engineModule, outputControls } = await createBrowserEngineModule();
  const { database, databaseControls } = addFaultInjection(createDatabaseService());
  window.previewControls = { ...outputControls, ...databaseControls };

  const services: AppServices = { engineModule, database };
  registerRootComponent(() => <App services={services} />);
}
