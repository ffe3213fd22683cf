import type { AudioEngine } from '@/audio/types';
import type { Database } from '@/db/types';

import { type ComposeStores, loadComposeStores } from './compose/composeStores';
import { type CoreStores, loadCoreStores } from './coreStores';
import { type LearnStore, loadLearnStore } from './learn/learnStore';

export interface AppStores extends CoreStores {
  compose: ComposeStores;
  learn: LearnStore;
}

export async function loadAppStores(database: Database, engine: AudioEngine): Promise<AppStores> {
  const core = await loadCoreStores(database, engine);
  return { ...core, compose: await loadComposeStores(core), learn: await loadLearnStore(core) };
}
