import type { MethodCall } from './methodCall';
import type { WasmEngine } from './WasmEngine';
import type { WasmExporter } from './WasmExporter';

export const ENGINE_PROCESSOR_NAME = 'pulse-engine';

export interface EngineProcessorOptions {
  wasmModule: WebAssembly.Module;
}

export type EngineCommand = MethodCall<Omit<WasmEngine, 'process' | 'readClock'>>;

/** The export worker's first message is the WebAssembly.Module; requests follow. */
export interface ExportRequest {
  call: MethodCall<WasmExporter>;
  replyPort: MessagePort;
}

export type ExportResponse = { result: unknown } | { error: unknown };
