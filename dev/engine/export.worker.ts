import type { ExportRequest, ExportResponse } from './messages';
import { invokeMethod } from './methodCall';
import { WasmExporter } from './WasmExporter';

function handleRequest(exporter: WasmExporter, { call }: ExportRequest): ExportResponse {
  try {
    return { result: invokeMethod(exporter, call) };
  } catch (error) {
    return { error };
  }
}

self.onmessage = ({ data: wasmModule }: MessageEvent<WebAssembly.Module>) => {
  const exporter = new WasmExporter(wasmModule);
  self.onmessage = ({ data: request }: MessageEvent<ExportRequest>) => {
    request.replyPort.postMessage(handleRequest(exporter, request));
  };
};
