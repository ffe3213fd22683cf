import { type Pointer, WasmInstance } from './WasmInstance';
import { WasmSampleBuffer } from './WasmSampleBuffer';

/** PULSE_CLOCK_VALUE_COUNT of pulse_engine.h. */
const CLOCK_VALUE_COUNT = 30;

interface EngineExports {
  pulse_engine_create(sampleRate: number): Pointer;
  pulse_engine_set_sample_rate(engine: Pointer, sampleRate: number): number;
  pulse_engine_start(
    engine: Pointer,
    snapshot: Pointer,
    byteCount: number,
    positionSeconds: number,
  ): number;
  pulse_engine_update(engine: Pointer, snapshot: Pointer, byteCount: number): number;
  pulse_engine_stop(engine: Pointer): void;
  pulse_engine_seek(engine: Pointer, positionSeconds: number): number;
  pulse_engine_set_master_gain(engine: Pointer, gain: number): number;
  pulse_engine_read_clock(
    engine: Pointer,
    nowSeconds: number,
    outputLatencySeconds: number,
    values: Pointer,
  ): void;
  pulse_engine_process(
    engine: Pointer,
    left: Pointer,
    right: Pointer,
    stride: number,
    frameCount: number,
    timeSeconds: number,
  ): void;
}

/** A PulseEngine in its own WebAssembly instance. A method throws if its C function fails. */
export class WasmEngine {
  private readonly wasm: WasmInstance<EngineExports>;
  private readonly engine: Pointer;
  private readonly leftBuffer: WasmSampleBuffer;
  private readonly rightBuffer: WasmSampleBuffer;

  constructor(module: WebAssembly.Module, sampleRate: number) {
    this.wasm = new WasmInstance(module);
    this.engine = this.wasm.exports.pulse_engine_create(sampleRate);
    if (this.engine === 0) throw new Error(`sampleRate ${sampleRate} is not supported.`);
    this.leftBuffer = new WasmSampleBuffer(this.wasm);
    this.rightBuffer = new WasmSampleBuffer(this.wasm);
  }

  setSampleRate(sampleRate: number): void {
    this.wasm.checkResult(this.wasm.exports.pulse_engine_set_sample_rate(this.engine, sampleRate));
  }

  start(snapshot: Uint8Array, positionSeconds: number): void {
    const result = this.wasm.withBytes(snapshot, (bytes) =>
      this.wasm.exports.pulse_engine_start(this.engine, bytes, snapshot.length, positionSeconds),
    );
    this.wasm.checkResult(result);
  }

  update(snapshot: Uint8Array): void {
    const result = this.wasm.withBytes(snapshot, (bytes) =>
      this.wasm.exports.pulse_engine_update(this.engine, bytes, snapshot.length),
    );
    this.wasm.checkResult(result);
  }

  stop(): void {
    this.wasm.exports.pulse_engine_stop(this.engine);
  }

  seek(positionSeconds: number): void {
    this.wasm.checkResult(this.wasm.exports.pulse_engine_seek(this.engine, positionSeconds));
  }

  setMasterGain(gain: number): void {
    this.wasm.checkResult(this.wasm.exports.pulse_engine_set_master_gain(this.engine, gain));
  }

  readClock(nowSeconds: number, outputLatencySeconds: number): number[] {
    const { wasm, engine } = this;
    return wasm.withAllocation(CLOCK_VALUE_COUNT * Float64Array.BYTES_PER_ELEMENT, (values) => {
      wasm.exports.pulse_engine_read_clock(engine, nowSeconds, outputLatencySeconds, values);
      return Array.from(wasm.getDoubles(values, CLOCK_VALUE_COUNT));
    });
  }

  /** Renders one block into `left` and `right`, which have the same length. */
  process(left: Float32Array, right: Float32Array, timeSeconds: number): void {
    const { wasm, engine } = this;
    const leftData = this.leftBuffer.resize(left.length);
    const rightData = this.rightBuffer.resize(right.length);
    wasm.exports.pulse_engine_process(engine, leftData, rightData, 1, left.length, timeSeconds);
    left.set(this.leftBuffer.getSamples());
    right.set(this.rightBuffer.getSamples());
  }
}
