import type { PulseEngineModule } from '../../modules/pulse-engine/src/types';
import type { ExportRequest, ExportResponse } from './messages';

// A literal URL would make Metro bundle the worker; esbuild has already done that.
const WORKER_URL = `${location.origin}/export.worker.js`;

type ExportFunctions = Pick<PulseEngineModule, 'createExport' | 'readExport' | 'destroyExport'>;

/** Runs export jobs in a worker, which starts with the first job. */
export function createExportClient(wasmModule: WebAssembly.Module): ExportFunctions {
  let worker: Worker | undefined;

  function getWorker(): Worker {
    if (!worker) {
      worker = new Worker(WORKER_URL);
      worker.postMessage(wasmModule);
    }
    return worker;
  }

  function sendRequest<Result>(call: ExportRequest['call']): Promise<Result> {
    const { port1, port2: replyPort } = new MessageChannel();
    getWorker().postMessage({ call, replyPort } satisfies ExportRequest, [replyPort]);
    return new Promise((resolve, reject) => {
      port1.onmessage = ({ data: response }: MessageEvent<ExportResponse>) => {
        port1.close();
        if ('error' in response) reject(response.error);
        else resolve(response.result as Result);
      };
    });
  }

  return {
    createExport: (...args) => sendRequest({ method: 'createExport', args }),
    readExport: (...args) => sendRequest({ method: 'readExport', args }),
    destroyExport: (...args) => sendRequest({ method: 'destroyExport', args }),
  };
}
