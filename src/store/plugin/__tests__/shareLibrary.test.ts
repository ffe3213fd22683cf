import { decodeLibrary } from '@/plugin/codec/library';

import { FakePluginLibrary } from '../../../../test/fakes/FakePluginLibrary';
import { createTestStores } from '../../../../test/support/createTestStores';
import { shareLibraryWithPlugin } from '../shareLibrary';

async function startSharing() {
  const stores = await createTestStores();
  const service = new FakePluginLibrary();
  shareLibraryWithPlugin(stores, service);
  return { ...stores, service };
}

test('a saved preset is shared', async () => {
  const { lab, service } = await startSharing();
  lab.saveCopy('preset', 'Bells 🔔');
  expect(decodeLibrary(service.bytes).presets).toMatchObject([{ name: 'Bells 🔔' }]);
});

test('the last tempo is shared', async () => {
  const { settings, service } = await startSharing();
  settings.getState().setSetting('lastTempoBpm', 96);
  expect(decodeLibrary(service.bytes).tempoBpm).toBe(96);
});

test('an app without user data writes no file', async () => {
  expect((await startSharing()).service.bytes).toBeNull();
});
