import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { requirePulseEngineModule } from './modules/pulse-engine';
import { App } from './src/App';
import { createDatabaseService } from './src/services/database';
import { createFileService } from './src/services/files';
import type { AppServices } from './src/services/types';

void preventAutoHideAsync();

const engineModule = requirePulseEngineModule();
const services: AppServices = {
  engineModule,
  database: createDatabaseService(engineModule.getDatabaseDirectory()),
  files: createFileService(),
  pluginLibrary: engineModule,
};

registerRootComponent(() => createElement(App, { services }));
