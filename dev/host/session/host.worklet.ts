/// <reference types="audioworklet" />

import type { EngineProcessorOptions } from '../../engine/messages';
import { invokeMethod } from '../../engine/methodCall';
import { BLOCK_FRAME_COUNT, type HostCommand, HostSession } from './HostSession';
import { HOST_PROCESSOR_NAME, type HostMessage } from './types';

/** About 30 reports per second at 48 kHz. */
const REPORT_INTERVAL_BLOCK_COUNT = 12;

/** Runs the session on the browser's audio thread and reports to the page. */
class HostProcessor extends AudioWorkletProcessor {
  private readonly session: HostSession;
  private commandCount = 0;
  private blockCount = 0;

  constructor({ processorOptions }: { processorOptions: EngineProcessorOptions }) {
    super();
    this.session = new HostSession(processorOptions.wasmModule, sampleRate);
    this.port.onmessage = ({ data: command }: MessageEvent<HostCommand>) => {
      invokeMethod(this.session, command);
      this.commandCount++;
      if (this.blockCount === 0) this.renderUnheardBlock();
    };
  }

  process(_inputs: Float32Array[][], [[left, right]]: [[Float32Array, Float32Array]]): boolean {
    this.session.renderBlock(currentTime, left, right);
    if (this.blockCount++ % REPORT_INTERVAL_BLOCK_COUNT === 0) this.postReport();
    return true;
  }

  /** A browser starts audio only after a touch, and a plug-in learns the tempo from a block. */
  private renderUnheardBlock(): void {
    const discarded = new Float32Array(BLOCK_FRAME_COUNT);
    this.session.renderBlock(currentTime, discarded, discarded);
    this.postReport();
  }

  private postReport(): void {
    const { commandCount, session } = this;
    this.port.postMessage({ commandCount, report: session.takeReport() } satisfies HostMessage);
  }
}

registerProcessor(HOST_PROCESSOR_NAME, HostProcessor);
