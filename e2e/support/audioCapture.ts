import { setTimeout as sleep } from 'node:timers/promises';

import { expect, type Page } from '@playwright/test';

import { measurePeakDb, measurePitchHz, type MonoAudio } from '../../test/support/audioAnalysis';

/** `samples` is the mean of the two channels. */
export interface Recording extends MonoAudio {
  left: Float32Array;
  right: Float32Array;
  /** The page's `performance.now()` at which the first frame left the speaker. */
  startTimeMs: number;
}

interface RecordedChunk {
  timeSeconds: number;
  left: Float32Array;
  right: Float32Array;
}

declare global {
  interface Window {
    /** The last node that was connected to the speakers. */
    outputNode: AudioNode;
    recorder: { node: AudioWorkletNode; chunks: RecordedChunk[] };
  }
}

const MEASUREMENT_SECONDS = 0.6;
const SILENCE_DB = -80;

const RECORDER_SOURCE = `
registerProcessor(PROCESSOR_NAME, class extends AudioWorkletProcessor {
  process([[left = new Float32Array(128), right = left]]) {
    this.port.postMessage({ timeSeconds: currentTime, left, right });
    return !this.isStopped;
  }
  constructor() {
    super();
    this.port.onmessage = () => (this.isStopped = true);
  }
});`;

/** Init script that finds the node whose signal reaches the speakers. */
export function installOutputProbe(): void {
  AudioNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
    apply(connect, source, args) {
      if (args[0] instanceof AudioDestinationNode) window.outputNode = source;
      return Reflect.apply(connect, source, args);
    },
  });
}

async function startRecorder(source: string): Promise<void> {
  const { context } = window.outputNode;
  const name = crypto.randomUUID();
  const script = new Blob([source.replace('PROCESSOR_NAME', `'${name}'`)], {
    type: 'text/javascript',
  });
  await context.audioWorklet.addModule(URL.createObjectURL(script));
  const node = new AudioWorkletNode(context, name, { numberOfOutputs: 0 });
  const chunks: RecordedChunk[] = [];
  node.port.onmessage = ({ data }) => chunks.push(data);
  window.outputNode.connect(node);
  window.recorder = { node, chunks };
}

function stopRecorder() {
  const { node, chunks } = window.recorder;
  window.outputNode.disconnect(node);
  node.port.postMessage('stop');

  const joinChannel = (channel: 'left' | 'right') => {
    const samples = new Float32Array(chunks.length * 128);
    chunks.forEach((chunk, index) => samples.set(chunk[channel], index * 128));
    return samples;
  };
  const context = node.context as AudioContext;
  const { contextTime = 0, performanceTime = 0 } = context.getOutputTimestamp();
  return {
    left: joinChannel('left'),
    right: joinChannel('right'),
    sampleRate: context.sampleRate,
    startTimeMs: performanceTime + ((chunks[0]?.timeSeconds ?? NaN) - contextTime) * 1000,
  };
}

/** Records the signal that the page sends to the speakers. */
export class AudioCapture {
  constructor(private readonly page: Page) {}

  /** Records the next `durationSeconds` of an open output, by the audio clock. */
  async record(durationSeconds: number): Promise<Recording> {
    return this.recordDuring(() => this.waitForRecordedSeconds(durationSeconds));
  }

  /** Records while `action` runs. A closed output contributes no frames. */
  async recordDuring(action: () => Promise<unknown>): Promise<Recording> {
    await this.page.evaluate(startRecorder, RECORDER_SOURCE);
    await action();
    const recording = await this.page.evaluate(stopRecorder);
    const samples = recording.left.map((left, index) => (left + (recording.right[index] ?? 0)) / 2);
    return { ...recording, samples };
  }

  /** Inside `recordDuring`, waits until the recording is `durationSeconds` long. */
  async waitForRecordedSeconds(durationSeconds: number): Promise<void> {
    await this.page.waitForFunction(
      (seconds) =>
        window.recorder.chunks.length * 128 >= seconds * window.outputNode.context.sampleRate,
      durationSeconds,
      { polling: 20 },
    );
  }

  /** Waits until the output is a steady tone within 0.5 Hz of `frequencyHz`. */
  async expectPitchHz(frequencyHz: number): Promise<void> {
    await expect
      .poll(async () => measurePitchHz(await this.record(MEASUREMENT_SECONDS)))
      .toBeCloseTo(frequencyHz, 0);
  }

  /** Waits until the output is closed, or open and silent. */
  async expectSilence(): Promise<void> {
    const recordBriefly = () => this.recordDuring(() => sleep(MEASUREMENT_SECONDS * 1000));
    await expect.poll(async () => measurePeakDb(await recordBriefly())).toBeLessThan(SILENCE_DB);
  }

  async isOutputOpen(): Promise<boolean> {
    return this.page.evaluate(() => window.outputNode.context.state === 'running');
  }
}
