import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createFakeEngineModule } from '../fakes/fakeEngineModule';
import { FakeFileService } from '../fakes/FakeFileService';
import { FakePluginLibrary } from '../fakes/FakePluginLibrary';
import { createSqlDatabaseService } from '../fakes/sqlDatabase';

export async function createTestServices(overrides = {}) {
  return {
    engineModule: createFakeEngineModule(),
    database: await createSqlDatabaseService(),
    files: new FakeFileService(),
    pluginLibrary: new FakePluginLibrary(),
    ...overrides,
  };
}

/** Renders the whole app on fakes, and waits until it has started. */
export async function renderApp(overrides = {}) {
  const services = await createTestServices(overrides);
  render(<App services={services} />);
  await screen.findByRole('tab', { name: 'Lab' });
  return services;
}
