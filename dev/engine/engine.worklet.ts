/// <reference types="audioworklet" />

import { ENGINE_PROCESSOR_NAME, type EngineCommand, type EngineProcessorOptions } from './messages';
import { invokeMethod } from './methodCall';
import { WasmEngine } from './WasmEngine';

const BLOCK_FRAME_COUNT = 128;
/** About 40 ms at 48 kHz; the app polls the clock less often. */
const CLOCK_INTERVAL_BLOCK_COUNT = 16;

/** Runs the engine on the browser's audio thread and posts its clock to the page. */
class EngineProcessor extends AudioWorkletProcessor {
  private readonly engine: WasmEngine;
  private readonly left = new Float32Array(BLOCK_FRAME_COUNT);
  private readonly right = new Float32Array(BLOCK_FRAME_COUNT);
  private engineSampleRate = sampleRate;
  private readPosition = BLOCK_FRAME_COUNT;
  private blockCountUntilClock = 0;

  constructor({ processorOptions }: { processorOptions: EngineProcessorOptions }) {
    super();
    this.engine = new WasmEngine(processorOptions.wasmModule, sampleRate);
    this.port.onmessage = ({ data: command }: MessageEvent<EngineCommand>) => {
      invokeMethod(this.engine, command);
      if (command.method === 'setSampleRate') [this.engineSampleRate] = command.args;
      this.blockCountUntilClock = 0;
    };
  }

  /**
   * An AudioContext cannot change its rate, so a simulated device with a lower one is played by
   * holding each of its frames. At the context's own rate this is a plain copy.
   */
  process(_inputs: Float32Array[][], outputs: [[Float32Array, Float32Array]]): boolean {
    const [[left, right]] = outputs;
    for (let frameIndex = 0; frameIndex < left.length; frameIndex++) {
      if (this.readPosition >= BLOCK_FRAME_COUNT) {
        this.renderBlock(currentTime + frameIndex / sampleRate);
        this.readPosition -= BLOCK_FRAME_COUNT;
      }
      const readIndex = Math.floor(this.readPosition);
      left[frameIndex] = this.left[readIndex] as number;
      right[frameIndex] = this.right[readIndex] as number;
      this.readPosition += this.engineSampleRate / sampleRate;
    }
    return true;
  }

  private renderBlock(timeSeconds: number): void {
    this.engine.process(this.left, this.right, timeSeconds);
    if (this.blockCountUntilClock-- === 0) {
      // Relative to the context's time zero; the page subtracts the time that is audible now.
      this.port.postMessage(this.engine.readClock(0, 0));
      this.blockCountUntilClock = CLOCK_INTERVAL_BLOCK_COUNT - 1;
    }
  }
}

registerProcessor(ENGINE_PROCESSOR_NAME, EngineProcessor);
