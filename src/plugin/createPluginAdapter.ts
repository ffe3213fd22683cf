import { decodeLibrary } from './codec/library';
import { decodeState, encodeState } from './codec/state';
import { decodeStatus } from './codec/status';
import type { PulsePluginModule } from './pluginModule';
import { reconcileState } from './reconcileState';
import type { PluginAdapter } from './types';

/** Throws if the host has already destroyed the instance. */
export function createPluginAdapter(module: PulsePluginModule, instanceId: number): PluginAdapter {
  let state = decodeState(module.readState(instanceId));
  let stateRevision: number | null = null;

  return {
    getState: () => state,

    poll() {
      const values = module.readStatus(instanceId);
      if (values.length === 0) return null;
      const status = decodeStatus(values, Date.now());
      if (status.stateRevision !== stateRevision) {
        const bytes = module.readState(instanceId);
        if (bytes.length === 0) return null;
        state = reconcileState(state, decodeState(bytes));
        stateRevision = status.stateRevision;
      }
      return status;
    },

    edit(changes) {
      const editedState = { ...state, ...changes };
      module.editState(instanceId, encodeState(state), encodeState(editedState));
      state = editedState;
    },

    play: () => module.play(instanceId),
    stop: () => module.stop(instanceId),
    panic: () => module.panic(instanceId),
    readPresets: () => decodeLibrary(module.readLibrary(instanceId))?.presets ?? [],
  };
}
