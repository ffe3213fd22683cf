import { CLOCK_INDEX } from '@/audio/clock';
import { encodePatch } from '@/audio/snapshot';
import { createDefaultPatch, createVoice } from '@/domain/patch/patches';

import { findOnsetTimes, measurePeakDb, measurePitchHz } from '../../../test/support/audioAnalysis';
import { createNodeEngineModule, type NodeEngineOptions } from '../nodeEngineModule';

async function startPulse(baseRateHz: number, options?: NodeEngineOptions) {
  const module = await createNodeEngineModule(options);
  const voices = [createVoice({ numerator: 1, denominator: 1 })];
  await module.openOutput(256);
  module.start(encodePatch({ ...createDefaultPatch(), baseRateHz, voices }), 0);
  return module;
}

describe('the WebAssembly engine', () => {
  it('plays 2 Hz as clicks half a second apart', async () => {
    const module = await startPulse(2);

    const onsetTimes = findOnsetTimes(module.renderOutput(1.9));

    expect(onsetTimes).toEqual([0, 0.5, 1, 1.5].map((seconds) => expect.closeTo(seconds, 2)));
  });

  it.each([16_000, 44_100, 48_000])('plays 220 Hz in tune at %i Hz', async (sampleRate) => {
    const module = await startPulse(220, { sampleRate });

    expect(measurePitchHz(module.renderOutput(1))).toBeCloseTo(220, 2);
  });

  it('throws the engine’s message for a truncated snapshot', async () => {
    const module = await createNodeEngineModule();
    const snapshot = encodePatch(createDefaultPatch()).subarray(0, 40);

    expect(() => module.start(snapshot, 0)).toThrow(/snapshot/i);
  });

  it('adds the output latency to the clock', async () => {
    const [immediate, delayed] = await Promise.all(
      [0, 0.2].map(async (outputLatencySeconds) => {
        const module = await startPulse(2, { outputLatencySeconds });
        module.renderOutput(0.1);
        return module.readClock()[CLOCK_INDEX.SECONDS_UNTIL_AUDIBLE];
      }),
    );

    expect(delayed - immediate).toBeCloseTo(0.2, 6);
  });
});

describe('the simulated output', () => {
  it('rejects with the code busy while it is in use', async () => {
    const module = await createNodeEngineModule();
    module.output.isBusy = true;

    await expect(module.openOutput(256)).rejects.toMatchObject({ code: 'busy' });
  });

  it('reports an interruption with its reason', async () => {
    const module = await startPulse(220);
    const listener = jest.fn();
    module.addListener('onOutputInterrupted', listener);

    module.output.interrupt('deviceRemoved');

    expect(listener.mock.calls).toEqual([[{ reason: 'deviceRemoved' }]]);
  });

  it('stays silent when it is reopened after an interruption', async () => {
    const module = await startPulse(220);

    module.output.interrupt('interrupted');
    await module.openOutput(256);

    expect(measurePeakDb(module.renderOutput(0.5))).toBeLessThan(-100);
  });
});
