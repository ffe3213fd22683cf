import type { Pointer, WasmInstance } from './WasmInstance';

/** Samples in an instance's memory. Blocks of one length reuse them, and so allocate nothing. */
export class WasmSampleBuffer {
  private pointer: Pointer = 0;
  private sampleCount = 0;
  private samples: Float32Array = new Float32Array();

  constructor(private readonly wasm: WasmInstance<unknown>) {}

  /** Returns the address of `sampleCount` uninitialized samples. */
  resize(sampleCount: number): Pointer {
    if (this.pointer === 0 || sampleCount !== this.sampleCount) {
      this.wasm.exports.free(this.pointer);
      this.pointer = this.wasm.allocate(sampleCount * Float32Array.BYTES_PER_ELEMENT);
      this.sampleCount = sampleCount;
    }
    return this.pointer;
  }

  getSamples(): Float32Array {
    // A view's length also differs once growth of the memory has detached it.
    if (this.samples.length !== this.sampleCount || this.samples.byteOffset !== this.pointer) {
      this.samples = this.wasm.getFloats(this.pointer, this.sampleCount);
    }
    return this.samples;
  }
}
