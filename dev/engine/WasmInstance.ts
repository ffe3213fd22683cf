/** An address in the instance's linear memory. */
export type Pointer = number;

interface RuntimeExports {
  memory: WebAssembly.Memory;
  _initialize(): void;
  malloc(byteCount: number): Pointer;
  free(pointer: Pointer): void;
  pulse_result_get_message(result: number): Pointer;
}

const PULSE_RESULT_OK = 0;

/** The C++ runtime imports WASI functions for its abort messages. The engine does no I/O. */
function createImports(module: WebAssembly.Module): WebAssembly.Imports {
  const imports: WebAssembly.Imports = {};
  for (const { module: namespace, name } of WebAssembly.Module.imports(module)) {
    (imports[namespace] ??= {})[name] = () => {
      throw new Error(`The engine called ${namespace}.${name}; it has probably aborted.`);
    };
  }
  return imports;
}

/**
 * One instance of the engine's WebAssembly binary, with access to its memory. `Exports` types the
 * C functions that the caller uses. It needs only APIs that an AudioWorklet has.
 */
export class WasmInstance<Exports> {
  readonly exports: Exports & RuntimeExports;

  constructor(module: WebAssembly.Module) {
    const instance = new WebAssembly.Instance(module, createImports(module));
    this.exports = instance.exports as Exports & RuntimeExports & WebAssembly.Exports;
    this.exports._initialize();
  }

  allocate(byteCount: number): Pointer {
    const pointer = this.exports.malloc(byteCount);
    if (pointer === 0) throw new Error(`Could not allocate ${byteCount} bytes.`);
    return pointer;
  }

  /** Calls `callback` with `byteCount` uninitialized bytes that are freed when it returns. */
  withAllocation<Result>(byteCount: number, callback: (pointer: Pointer) => Result): Result {
    const pointer = this.allocate(byteCount);
    try {
      return callback(pointer);
    } finally {
      this.exports.free(pointer);
    }
  }

  /** Calls `callback` with a copy of `bytes` that is freed when it returns. */
  withBytes<Result>(bytes: Uint8Array, callback: (pointer: Pointer) => Result): Result {
    return this.withAllocation(bytes.length, (pointer) => {
      this.getBytes(pointer, bytes.length).set(bytes);
      return callback(pointer);
    });
  }

  // The views below are valid until the next call into the instance, which may grow its memory.

  getBytes(pointer: Pointer, byteCount: number): Uint8Array {
    return new Uint8Array(this.exports.memory.buffer, pointer, byteCount);
  }

  getFloats(pointer: Pointer, count: number): Float32Array {
    return new Float32Array(this.exports.memory.buffer, pointer, count);
  }

  getDoubles(pointer: Pointer, count: number): Float64Array {
    return new Float64Array(this.exports.memory.buffer, pointer, count);
  }

  /** Reads an output parameter of type `uint32_t*` or `T**`. */
  readUint32(pointer: Pointer): number {
    return new DataView(this.exports.memory.buffer).getUint32(pointer, true);
  }

  /** Reads a null-terminated ASCII string. An AudioWorklet has no TextDecoder. */
  readString(pointer: Pointer): string {
    const bytes = new Uint8Array(this.exports.memory.buffer, pointer);
    return String.fromCharCode(...bytes.subarray(0, bytes.indexOf(0)));
  }

  /** Throws the engine's description of `result`, a PulseResult, unless it is a success. */
  checkResult(result: number): void {
    if (result !== PULSE_RESULT_OK) {
      throw new Error(this.readString(this.exports.pulse_result_get_message(result)));
    }
  }
}
