import { createPluginAdapter } from '@/plugin/createPluginAdapter';
import type { PulsePluginModule } from '@/plugin/pluginModule';

import { loadEngineWasm } from '../../dev/engine/nodeEngineModule';
import { type HostContext, WasmPlugin } from '../../dev/engine/WasmPlugin';

const SAMPLE_RATE = 48_000;
const BLOCK_FRAME_COUNT = 128;

/** The real processor behind a synchronous bridge, with an adapter on it. */
export async function createTestPlugin() {
  const plugin = new WasmPlugin(await loadEngineWasm());
  plugin.allocate(SAMPLE_RATE);
  const extension = { libraryFile: new Uint8Array() as Uint8Array, isDestroyed: false };

  const module: PulsePluginModule = {
    readStatus: () => (extension.isDestroyed ? [] : plugin.readStatus(0)),
    readState: () => (extension.isDestroyed ? new Uint8Array() : plugin.saveState()),
    editState: (_, baseState, editedState) => plugin.editState(baseState, editedState),
    play: () => plugin.play(),
    stop: () => plugin.stop(),
    panic: () => plugin.panic(),
    readLibrary() {
      plugin.loadLibrary(extension.libraryFile);
      return extension.libraryFile;
    },
  };

  /** Returns the block's MIDI events. */
  function renderBlock(host: Partial<HostContext> = {}) {
    const [left, right] = [
      new Float32Array(BLOCK_FRAME_COUNT),
      new Float32Array(BLOCK_FRAME_COUNT),
    ];
    return plugin.process({ timeSeconds: 0, ...host }, left, right);
  }

  return { plugin, extension, module, adapter: createPluginAdapter(module, 1), renderBlock };
}
