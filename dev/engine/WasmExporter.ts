import type { ExportOptions } from '../../modules/pulse-engine/src/types';
import { type Pointer, WasmInstance } from './WasmInstance';

const POINTER_SIZE_BYTES = 4;

interface ExporterExports {
  pulse_export_create(
    snapshot: Pointer,
    byteCount: number,
    content: number,
    midiMode: number,
    sampleRate: number,
    startSeconds: number,
    endSeconds: number,
    job: Pointer,
  ): number;
  pulse_export_read(job: Pointer, bytes: Pointer, capacity: number): number;
  pulse_export_destroy(job: Pointer): void;
}

/** PulseExport jobs in their own WebAssembly instance, addressed by handle. */
export class WasmExporter {
  private readonly wasm: WasmInstance<ExporterExports>;
  private readonly jobsByHandle = new Map<number, Pointer>();
  private nextHandle = 1;

  constructor(module: WebAssembly.Module) {
    this.wasm = new WasmInstance(module);
  }

  createExport(snapshot: Uint8Array, options: ExportOptions): number {
    const { wasm } = this;
    const job = wasm.withAllocation(POINTER_SIZE_BYTES, (jobOutput) => {
      const result = wasm.withBytes(snapshot, (bytes) =>
        wasm.exports.pulse_export_create(
          bytes,
          snapshot.length,
          options.content,
          options.midiMode,
          options.sampleRate,
          options.startSeconds,
          options.endSeconds,
          jobOutput,
        ),
      );
      wasm.checkResult(result);
      return wasm.readUint32(jobOutput);
    });
    const handle = this.nextHandle++;
    this.jobsByHandle.set(handle, job);
    return handle;
  }

  /** With `target`, of `capacity` bytes or more, returns a view of it instead of a new array. */
  readExport(handle: number, capacity: number, target?: Uint8Array): Uint8Array {
    const job = this.jobsByHandle.get(handle);
    if (job === undefined) throw new Error(`No export job has the handle ${handle}.`);
    return this.wasm.withAllocation(capacity, (bytes) => {
      const byteCount = this.wasm.exports.pulse_export_read(job, bytes, capacity);
      const chunk = target?.subarray(0, byteCount) ?? new Uint8Array(byteCount);
      chunk.set(this.wasm.getBytes(bytes, byteCount));
      return chunk;
    });
  }

  destroyExport(handle: number): void {
    const job = this.jobsByHandle.get(handle);
    if (job === undefined) return;
    this.jobsByHandle.delete(handle);
    this.wasm.exports.pulse_export_destroy(job);
  }
}
