import type { SqlConnection } from '@/db/types';

import type { PulseEngineModule } from '../../modules/pulse-engine/src/types';
import type { FileService } from './fileTypes';

export interface DatabaseService {
  connect(): Promise<SqlConnection>;
  /** Deletes the database's file. Every connection must be closed. */
  deleteFile(): Promise<void>;
}

/** The file that the app shares with the Audio Unit. Both calls do nothing where there is none. */
export interface PluginLibraryService {
  /** Replaces the file atomically. */
  writePluginLibrary(bytes: Uint8Array): Promise<void>;
  deletePluginLibrary(): Promise<void>;
}

/** What an entry point hands to the app. The preview passes stand-ins. */
export interface AppServices {
  engineModule: PulseEngineModule;
  database: DatabaseService;
  files: FileService;
  pluginLibrary: PluginLibraryService;
}
