import type { AudioEngine } from '@/audio/types';
import type { Database } from '@/db/types';

import { type CoreStores, loadCoreStores } from './coreStores';

export type AppStores = CoreStores;

export async function loadAppStores(database: Database, engine: AudioEngine): Promise<AppStores> {
  const core = await loadCoreStores(database, engine);
  return core;
}
