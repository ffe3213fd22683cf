// The state format of docs/plugin-formats.md.

import { INPUT_MODES, OUTPUT_MODES, type PluginState } from '../types';
import { getNamedPatchWords, readNamedPatch } from './namedPatch';
import { decodeWords, encodeWords, WordReader } from './words';

const STATE_MAGIC = 1330664276;
const STATE_VERSION = 1;

export function encodeState(state: PluginState): Uint8Array {
  return encodeWords([
    STATE_MAGIC,
    STATE_VERSION,
    OUTPUT_MODES.indexOf(state.outputMode),
    Number(state.monitor),
    Number(state.syncTempo),
    state.channelBase,
    state.pulsesPerBeat,
    INPUT_MODES.indexOf(state.inputMode),
    state.masterLevel,
    ...getNamedPatchWords(state.patch),
  ]);
}

/** `bytes` come from the processor, which has checked their ranges. */
export function decodeState(bytes: Uint8Array): PluginState {
  const reader = new WordReader(decodeWords(bytes));
  reader.readConstants([STATE_MAGIC, STATE_VERSION]);
  return {
    outputMode: reader.readChoice(OUTPUT_MODES),
    monitor: reader.readBoolean(),
    syncTempo: reader.readBoolean(),
    channelBase: reader.readNumber(),
    pulsesPerBeat: reader.readNumber(),
    inputMode: reader.readChoice(INPUT_MODES),
    masterLevel: reader.readNumber(),
    patch: readNamedPatch(reader),
  };
}
