import type { PulsePluginModule } from '@/plugin/pluginModule';

import { readBrowserPluginLibrary } from '../plugin/browserPluginLibrary';
import type { RemotePlugin } from './RemotePlugin';

/** Stands in for the extension's Expo module. */
export function createBridge(
  plugins: ReadonlyMap<number, RemotePlugin>,
  getAudibleTimeSeconds: () => number,
): PulsePluginModule {
  return {
    readStatus: (id) => plugins.get(id)?.readStatus(getAudibleTimeSeconds()) ?? [],
    readState: (id) => plugins.get(id)?.mirror.saveState() ?? new Uint8Array(),
    editState: (id, ...args) => plugins.get(id)?.call({ method: 'editState', args }),
    play: (id) => plugins.get(id)?.call({ method: 'play', args: [] }),
    stop: (id) => plugins.get(id)?.call({ method: 'stop', args: [] }),
    panic: (id) => plugins.get(id)?.call({ method: 'panic', args: [] }),
    readLibrary(id) {
      const library = readBrowserPluginLibrary();
      plugins.get(id)?.call({ method: 'loadLibrary', args: [library] });
      return library;
    },
  };
}
