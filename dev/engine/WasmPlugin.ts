import { HOST_TRANSPORTS, type HostTransport } from '@/plugin/types';

import { type Pointer, WasmInstance } from './WasmInstance';

/** In the order of PulsePluginKind. */
const PLUGIN_KINDS = ['instrument', 'midiProcessor'] as const;
export type PluginKind = (typeof PLUGIN_KINDS)[number];

// The constants and the struct layouts of pulse_plugin.h.
const PARAMETER_COUNT = 85;
const MAX_STATE_BYTES = 40960;
const STATUS_VALUE_COUNT = 77;
const HOST_CONTEXT = { BYTE_COUNT: 48, TRANSPORT: 40 };
const MIDI_EVENT = { BYTE_COUNT: 8, BYTES: 4 };
const PARAMETER_INFO = { BYTE_COUNT: 88, IDENTIFIER: 4, NAME: 36, RANGE: 68 };

export type MidiBytes = readonly [status: number, data1: number, data2: number];

export interface PluginMidiEvent {
  frameOffset: number;
  bytes: MidiBytes;
}

/** What a host reports for a block's first frame. It leaves out what it does not know. */
export interface HostContext {
  timeSeconds: number;
  tempoBpm?: number;
  beatPosition?: number;
  loop?: { startBeat: number; endBeat: number };
  transport?: HostTransport;
}

export interface ParameterInfo {
  address: number;
  identifier: string;
  name: string;
  minValue: number;
  maxValue: number;
  defaultValue: number;
}

interface PluginExports {
  pulse_plugin_create(kind: number): Pointer;
  pulse_plugin_allocate(plugin: Pointer, sampleRate: number): number;
  pulse_plugin_reset(plugin: Pointer): void;
  pulse_plugin_queue_midi(plugin: Pointer, frameOffset: number, ...bytes: MidiBytes): void;
  pulse_plugin_queue_parameter(
    plugin: Pointer,
    frameOffset: number,
    address: number,
    value: number,
  ): void;
  pulse_plugin_process(
    plugin: Pointer,
    host: Pointer,
    left: Pointer,
    right: Pointer,
    frameCount: number,
  ): number;
  pulse_plugin_get_midi_output(plugin: Pointer): Pointer;
  pulse_plugin_get_parameter_info(index: number, info: Pointer): number;
  pulse_plugin_get_parameter(plugin: Pointer, address: number): number;
  pulse_plugin_set_parameter(plugin: Pointer, address: number, value: number): number;
  pulse_plugin_save_state(plugin: Pointer, bytes: Pointer, capacity: number): number;
  pulse_plugin_restore_state(plugin: Pointer, bytes: Pointer, byteCount: number): number;
  pulse_plugin_edit_state(
    plugin: Pointer,
    base: Pointer,
    baseByteCount: number,
    edited: Pointer,
    editedByteCount: number,
  ): number;
  pulse_plugin_get_preset_count(): number;
  pulse_plugin_get_preset_name(index: number): Pointer;
  pulse_plugin_load_preset(plugin: Pointer, index: number): number;
  pulse_plugin_load_library(plugin: Pointer, bytes: Pointer, byteCount: number): void;
  pulse_plugin_play(plugin: Pointer): void;
  pulse_plugin_stop(plugin: Pointer): void;
  pulse_plugin_panic(plugin: Pointer): void;
  pulse_plugin_read_status(plugin: Pointer, nowSeconds: number, values: Pointer): void;
}

/** A PulsePlugin in its own WebAssembly instance. A method throws if its C function fails. */
export class WasmPlugin {
  private readonly wasm: WasmInstance<PluginExports>;
  private readonly exports: PluginExports;
  private readonly plugin: Pointer;

  constructor(module: WebAssembly.Module, kind: PluginKind = 'instrument') {
    this.wasm = new WasmInstance(module);
    this.exports = this.wasm.exports;
    this.plugin = this.exports.pulse_plugin_create(PLUGIN_KINDS.indexOf(kind));
  }

  allocate(sampleRate: number): void {
    this.wasm.checkResult(this.exports.pulse_plugin_allocate(this.plugin, sampleRate));
  }

  reset(): void {
    this.exports.pulse_plugin_reset(this.plugin);
  }

  queueMidi(frameOffset: number, bytes: MidiBytes): void {
    this.exports.pulse_plugin_queue_midi(this.plugin, frameOffset, ...bytes);
  }

  queueParameter(frameOffset: number, address: number, value: number): void {
    this.exports.pulse_plugin_queue_parameter(this.plugin, frameOffset, address, value);
  }

  /** Renders one block into `left` and `right`, which have the same length, and returns its MIDI. */
  process(host: HostContext, left: Float32Array, right: Float32Array): PluginMidiEvent[] {
    const { wasm, exports, plugin } = this;
    return wasm.withAllocation(HOST_CONTEXT.BYTE_COUNT + 2 * left.byteLength, (context) => {
      const leftData = context + HOST_CONTEXT.BYTE_COUNT;
      const rightData = leftData + left.byteLength;
      this.writeHostContext(context, host);
      const count = exports.pulse_plugin_process(plugin, context, leftData, rightData, left.length);
      left.set(wasm.getFloats(leftData, left.length));
      right.set(wasm.getFloats(rightData, right.length));
      return this.readMidiOutput(count);
    });
  }

  listParameters(): ParameterInfo[] {
    const { wasm } = this;
    return wasm.withAllocation(PARAMETER_INFO.BYTE_COUNT, (info) =>
      Array.from({ length: PARAMETER_COUNT }, (_, index) => {
        wasm.checkResult(this.exports.pulse_plugin_get_parameter_info(index, info));
        const range = wasm.getFloats(info + PARAMETER_INFO.RANGE, 3);
        const [minValue = 0, maxValue = 0, defaultValue = 0] = range;
        const identifier = wasm.readString(info + PARAMETER_INFO.IDENTIFIER);
        const name = wasm.readString(info + PARAMETER_INFO.NAME);
        const address = wasm.readUint32(info);
        return { address, identifier, name, minValue, maxValue, defaultValue };
      }),
    );
  }

  getParameter(address: number): number {
    return this.exports.pulse_plugin_get_parameter(this.plugin, address);
  }

  setParameter(address: number, value: number): void {
    this.wasm.checkResult(this.exports.pulse_plugin_set_parameter(this.plugin, address, value));
  }

  saveState(): Uint8Array {
    return this.wasm.withAllocation(MAX_STATE_BYTES, (bytes) => {
      const byteCount = this.exports.pulse_plugin_save_state(this.plugin, bytes, MAX_STATE_BYTES);
      return this.wasm.getBytes(bytes, byteCount).slice();
    });
  }

  restoreState(state: Uint8Array): void {
    const result = this.wasm.withBytes(state, (bytes) =>
      this.exports.pulse_plugin_restore_state(this.plugin, bytes, state.length),
    );
    this.wasm.checkResult(result);
  }

  editState(base: Uint8Array, edited: Uint8Array): void {
    const { wasm, exports, plugin } = this;
    const result = wasm.withBytes(base, (baseData) =>
      wasm.withBytes(edited, (editedData) =>
        exports.pulse_plugin_edit_state(plugin, baseData, base.length, editedData, edited.length),
      ),
    );
    wasm.checkResult(result);
  }

  listPresetNames(): string[] {
    return Array.from({ length: this.exports.pulse_plugin_get_preset_count() }, (_, index) =>
      this.wasm.readString(this.exports.pulse_plugin_get_preset_name(index)),
    );
  }

  loadPreset(index: number): void {
    this.wasm.checkResult(this.exports.pulse_plugin_load_preset(this.plugin, index));
  }

  loadLibrary(library: Uint8Array): void {
    this.wasm.withBytes(library, (bytes) =>
      this.exports.pulse_plugin_load_library(this.plugin, bytes, library.length),
    );
  }

  play(): void {
    this.exports.pulse_plugin_play(this.plugin);
  }

  stop(): void {
    this.exports.pulse_plugin_stop(this.plugin);
  }

  panic(): void {
    this.exports.pulse_plugin_panic(this.plugin);
  }

  readStatus(nowSeconds: number): number[] {
    const { wasm } = this;
    return wasm.withAllocation(STATUS_VALUE_COUNT * Float64Array.BYTES_PER_ELEMENT, (values) => {
      this.exports.pulse_plugin_read_status(this.plugin, nowSeconds, values);
      return Array.from(wasm.getDoubles(values, STATUS_VALUE_COUNT));
    });
  }

  private writeHostContext(context: Pointer, host: HostContext): void {
    const { timeSeconds, tempoBpm = 0, beatPosition = NaN, loop, transport = 'unknown' } = host;
    const values = [timeSeconds, tempoBpm, beatPosition, loop?.startBeat ?? 0, loop?.endBeat ?? 0];
    this.wasm.getDoubles(context, values.length).set(values);
    const transportBytes = [HOST_TRANSPORTS.indexOf(transport), 0, 0, 0];
    this.wasm.getBytes(context + HOST_CONTEXT.TRANSPORT, transportBytes.length).set(transportBytes);
  }

  private readMidiOutput(eventCount: number): PluginMidiEvent[] {
    const events = this.exports.pulse_plugin_get_midi_output(this.plugin);
    return Array.from({ length: eventCount }, (_, index) => {
      const event = events + index * MIDI_EVENT.BYTE_COUNT;
      const [status = 0, data1 = 0, data2 = 0] = this.wasm.getBytes(event + MIDI_EVENT.BYTES, 3);
      return { frameOffset: this.wasm.readUint32(event), bytes: [status, data1, data2] };
    });
  }
}
