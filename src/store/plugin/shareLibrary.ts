import { encodeLibrary } from '@/plugin/codec/library';
import type { PluginLibraryService } from '@/services/types';

import type { CoreStores } from '../coreStores';

/** Rewrites the file that the plug-in reads whenever the presets or the last tempo change. */
export function shareLibraryWithPlugin(
  { library, settings }: Pick<CoreStores, 'library' | 'settings'>,
  service: PluginLibraryService,
): void {
  function writeLibrary() {
    const presets = library.getState().patches.preset;
    const bytes = encodeLibrary({ tempoBpm: settings.getState().lastTempoBpm, presets });
    // The file is a copy of what the database holds. After a failed write the plug-in keeps the
    // previous copy, and the next change or start writes it again.
    service.writePluginLibrary(bytes).catch(() => undefined);
  }

  library.subscribe(({ patches }, previous) => {
    if (patches.preset !== previous.patches.preset) writeLibrary();
  });
  settings.subscribe(({ lastTempoBpm }, previous) => {
    if (lastTempoBpm !== previous.lastTempoBpm) writeLibrary();
  });
  if (library.getState().patches.preset.length > 0) writeLibrary();
}
