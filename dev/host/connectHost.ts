import type { EngineProcessorOptions } from '../engine/messages';
import { CONTEXT_SAMPLE_RATE, fetchEngineWasm, getAudibleTimeSeconds } from '../engine/webAudio';
import type { HostCommand } from './session/HostSession';
import { HOST_PROCESSOR_NAME, type HostMessage, type HostReport } from './session/types';

/** The page's link to the session on the audio thread. */
export interface HostConnection {
  wasmModule: WebAssembly.Module;
  sendCommand(command: HostCommand): void;
  /** A report is current if it reflects every command that has been sent. */
  setReportListener(listener: (report: HostReport, isCurrent: boolean) => void): void;
  getAudibleTimeSeconds(): number;
}

export async function connectHost(): Promise<HostConnection> {
  const context = new AudioContext({ sampleRate: CONTEXT_SAMPLE_RATE });
  const [wasmModule] = await Promise.all([
    fetchEngineWasm(),
    context.audioWorklet.addModule('/host.worklet.js'),
  ]);
  const node = new AudioWorkletNode(context, HOST_PROCESSOR_NAME, {
    numberOfInputs: 0,
    outputChannelCount: [2],
    processorOptions: { wasmModule } satisfies EngineProcessorOptions,
  });
  node.connect(context.destination);
  for (const type of ['pointerdown', 'pointerup', 'keydown']) {
    document.addEventListener(type, () => void context.resume(), { capture: true });
  }

  let sentCommandCount = 0;
  return {
    wasmModule,
    sendCommand(command) {
      sentCommandCount++;
      node.port.postMessage(command);
    },
    setReportListener(listener) {
      node.port.onmessage = ({ data }: MessageEvent<HostMessage>) =>
        listener(data.report, data.commandCount === sentCommandCount);
    },
    getAudibleTimeSeconds: () => getAudibleTimeSeconds(context),
  };
}
