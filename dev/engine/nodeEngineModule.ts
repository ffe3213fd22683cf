import { readFile } from 'node:fs/promises';

import type { PulseEngineModule } from '../../modules/pulse-engine/src/types';
import { buildEngineWasm } from '../../scripts/wasm/buildEngineWasm';
import { SimulatedOutput } from './SimulatedOutput';
import { WasmEngine } from './WasmEngine';
import { WasmExporter } from './WasmExporter';

const BLOCK_FRAME_COUNT = 128;

export interface StereoAudio {
  /** The mean of the two channels. */
  samples: Float32Array;
  left: Float32Array;
  right: Float32Array;
  sampleRate: number;
}

export interface NodeEngineModule extends PulseEngineModule {
  output: SimulatedOutput;
  /**
   * Pulls live audio as the audio thread would, which is all that advances the engine's time.
   * Returns silence while the output is closed.
   */
  renderOutput(durationSeconds: number): StereoAudio;
}

export interface NodeEngineOptions {
  sampleRate?: number;
  outputLatencySeconds?: number;
}

let wasmModule: Promise<WebAssembly.Module> | undefined;

/** Builds the engine if its sources have changed, and compiles the binary once per process. */
export function loadEngineWasm(): Promise<WebAssembly.Module> {
  wasmModule ??= buildEngineWasm().then(async (path) => WebAssembly.compile(await readFile(path)));
  return wasmModule;
}

/** Creates the native module's interface over the real engine, for tests and scripts. */
export async function createNodeEngineModule({
  sampleRate = 48_000,
  outputLatencySeconds = 0,
}: NodeEngineOptions = {}): Promise<NodeEngineModule> {
  const module = await loadEngineWasm();
  const engine = new WasmEngine(module, sampleRate);
  const exporter = new WasmExporter(module);
  const output = new SimulatedOutput(() => engine.stop());
  let elapsedFrameCount = 0;

  function renderOutput(durationSeconds: number): StereoAudio {
    const frameCount = Math.round(durationSeconds * sampleRate);
    const left = new Float32Array(frameCount);
    const right = new Float32Array(frameCount);
    for (let start = 0; output.isOpen && start < frameCount; start += BLOCK_FRAME_COUNT) {
      const end = start + BLOCK_FRAME_COUNT;
      const timeSeconds = (elapsedFrameCount + start) / sampleRate;
      engine.process(left.subarray(start, end), right.subarray(start, end), timeSeconds);
    }
    elapsedFrameCount += frameCount;
    const samples = left.map((sample, index) => (sample + (right[index] as number)) / 2);
    return { samples, left, right, sampleRate };
  }

  return {
    output,
    renderOutput,
    openOutput: async () => output.open(),
    closeOutput: async () => output.close(),
    start: (snapshot, positionSeconds) => engine.start(snapshot, positionSeconds),
    update: (snapshot) => engine.update(snapshot),
    stop: () => engine.stop(),
    seek: (positionSeconds) => engine.seek(positionSeconds),
    setMasterGain: (gain) => engine.setMasterGain(gain),
    readClock: () => engine.readClock(elapsedFrameCount / sampleRate, outputLatencySeconds),
    createExport: async (snapshot, options) => exporter.createExport(snapshot, options),
    readExport: async (handle, capacity) => exporter.readExport(handle, capacity),
    destroyExport: async (handle) => exporter.destroyExport(handle),
    addListener: (_eventName, listener) => output.addListener(listener),
  };
}
