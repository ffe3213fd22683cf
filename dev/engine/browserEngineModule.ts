import { CLOCK_INDEX } from '@/audio/clock';

import type { OutputInterruption, PulseEngineModule } from '../../modules/pulse-engine/src/types';
import { createExportClient } from './exportClient';
import { ENGINE_PROCESSOR_NAME, type EngineCommand, type EngineProcessorOptions } from './messages';
import { invokeMethod } from './methodCall';
import { SimulatedOutput } from './SimulatedOutput';
import { WasmEngine } from './WasmEngine';
import { CONTEXT_SAMPLE_RATE, fetchEngineWasm, getAudibleTimeSeconds } from './webAudio';

const MAX_ADDED_LATENCY_SECONDS = 1;

/** Simulates what a phone's audio system can do to the app. */
export interface OutputControls {
  /** While true, opening the output rejects with `busy`. */
  setOutputBusy(isBusy: boolean): void;
  interruptOutput(reason: OutputInterruption): Promise<void>;
  /** Delays the sound by up to 1 s and reports that in the clock, as Bluetooth headphones do. */
  setOutputLatency(latencySeconds: number): void;
  /** Switches to a device with another sample rate, up to 48,000 Hz. */
  setOutputSampleRate(sampleRate: number): void;
}

/** Creates the native module's interface over the real engine in an AudioWorklet. */
export async function createBrowserEngineModule(): Promise<{
  engineModule: PulseEngineModule;
  outputControls: OutputControls;
}> {
  const context = new AudioContext({ sampleRate: CONTEXT_SAMPLE_RATE });
  const [wasmModule] = await Promise.all([
    fetchEngineWasm(),
    context.audioWorklet.addModule('/engine.worklet.js'),
    context.suspend(),
  ]);
  const engineNode = new AudioWorkletNode(context, ENGINE_PROCESSOR_NAME, {
    numberOfInputs: 0,
    outputChannelCount: [2],
    processorOptions: { wasmModule } satisfies EngineProcessorOptions,
  });
  const delayNode = new DelayNode(context, { maxDelayTime: MAX_ADDED_LATENCY_SECONDS });
  engineNode.connect(delayNode).connect(context.destination);

  const output = new SimulatedOutput(() => sendCommand({ method: 'stop', args: [] }));
  // The native module throws synchronously, but the worklet can only answer later. This engine
  // receives every command first, for its result.
  const validator = new WasmEngine(wasmModule, CONTEXT_SAMPLE_RATE);
  const discardedFrame = new Float32Array(1);
  let latestClock = validator.readClock(0, 0);
  engineNode.port.onmessage = ({ data }: MessageEvent<number[]>) => (latestClock = data);

  function sendCommand(command: EngineCommand): void {
    invokeMethod(validator, command);
    validator.process(discardedFrame, discardedFrame, 0);
    engineNode.port.postMessage(command);
  }

  function readClock(): number[] {
    const audibleTimeSeconds = getAudibleTimeSeconds(context) - delayNode.delayTime.value;
    return latestClock.map((value, index) =>
      index === CLOCK_INDEX.SECONDS_UNTIL_AUDIBLE ? value - audibleTimeSeconds : value,
    );
  }

  const engineModule: PulseEngineModule = {
    ...createExportClient(wasmModule),
    // The browser chooses its own buffer size.
    async openOutput() {
      output.open();
      await context.resume();
    },
    async closeOutput() {
      output.close();
      await context.suspend();
    },
    start: (...args) => sendCommand({ method: 'start', args }),
    update: (...args) => sendCommand({ method: 'update', args }),
    stop: () => sendCommand({ method: 'stop', args: [] }),
    seek: (...args) => sendCommand({ method: 'seek', args }),
    setMasterGain: (...args) => sendCommand({ method: 'setMasterGain', args }),
    readClock,
    addListener: (_eventName, listener) => output.addListener(listener),
  };

  const outputControls: OutputControls = {
    setOutputBusy(isBusy) {
      output.isBusy = isBusy;
    },
    async interruptOutput(reason) {
      await context.suspend();
      output.interrupt(reason);
    },
    setOutputLatency(latencySeconds) {
      delayNode.delayTime.value = latencySeconds;
    },
    setOutputSampleRate: (...args) => sendCommand({ method: 'setSampleRate', args }),
  };

  return { engineModule, outputControls };
}
