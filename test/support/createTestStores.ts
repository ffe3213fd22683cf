import { createAudioEngine } from '@/audio/createAudioEngine';
import { openDatabase } from '@/db/openDatabase';
import { loadCoreStores } from '@/store/coreStores';

import { createFakeEngineModule } from '../fakes/fakeEngineModule';
import { createSqlDatabaseService } from '../fakes/sqlDatabase';

/** The core stores on a fake engine and real SQLite. Pass an earlier `databaseService` to restart. */
export async function createTestStores(databaseService?) {
  const service = databaseService ?? (await createSqlDatabaseService());
  const engineModule = createFakeEngineModule();
  const database = await openDatabase(await service.connect());
  const stores = await loadCoreStores(database, createAudioEngine(engineModule));
  return { ...stores, engineModule, databaseService: service };
}
