import { CLOCK_INDEX } from '@/audio/clock';

const CLOCK_VALUE_COUNT = 30;
const BYTES_PER_FRAME = 6;

/**
 * A PulseEngineModule that makes no sound. It records calls in `calls`, and its export yields PCM
 * bytes that count upwards.
 */
export function createFakeEngineModule() {
  const calls: { name: string; args: unknown[] }[] = [];
  const listeners = new Set<(event) => void>();
  const exportJobs = new Map();
  const state = {
    isBusy: false,
    isOutputOpen: false,
    isPlaying: false,
    commandCount: 0,
    positionSeconds: 0,
    baseRateHz: 2,
  };

  function recordCalls(functions) {
    const entries = Object.entries(functions).map(([name, implementation]: [string, Function]) => [
      name,
      (...args) => {
        calls.push({ name, args });
        return implementation(...args);
      },
    ]);
    return Object.fromEntries(entries);
  }

  function applyCommand(changes) {
    Object.assign(state, changes, { commandCount: state.commandCount + 1 });
  }

  return {
    ...recordCalls({
      async openOutput() {
        if (state.isBusy) throw Object.assign(new Error('The output is busy'), { code: 'busy' });
        state.isOutputOpen = true;
      },
      async closeOutput() {
        state.isOutputOpen = false;
      },
      start: (_snapshot, positionSeconds) => applyCommand({ isPlaying: true, positionSeconds }),
      stop: () => applyCommand({ isPlaying: false }),
      seek: (positionSeconds) => applyCommand({ positionSeconds }),
      update() {},
      setMasterGain() {},
      async createExport(_snapshot, { sampleRate, startSeconds, endSeconds }) {
        const frameCount = Math.round((endSeconds - startSeconds) * sampleRate);
        exportJobs.set(calls.length, { offset: 0, byteCount: frameCount * BYTES_PER_FRAME });
        return calls.length;
      },
      async readExport(handle, capacity) {
        const job = exportJobs.get(handle);
        const length = Math.min(capacity, job.byteCount - job.offset);
        const bytes = new Uint8Array(length).map((_, index) => job.offset + index);
        job.offset += length;
        return bytes;
      },
      async destroyExport(handle) {
        exportJobs.delete(handle);
      },
    }),

    readClock() {
      const values = new Array(CLOCK_VALUE_COUNT).fill(0);
      values[CLOCK_INDEX.COMMAND_COUNT] = state.commandCount;
      values[CLOCK_INDEX.IS_PLAYING] = Number(state.isPlaying);
      values[CLOCK_INDEX.IS_SILENT] = Number(!state.isPlaying);
      values[CLOCK_INDEX.POSITION_SECONDS] = state.positionSeconds;
      values[CLOCK_INDEX.SAMPLE_RATE] = 48_000;
      values[CLOCK_INDEX.FIRST_TRACK + 2] = state.baseRateHz;
      return values;
    },
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },

    calls,
    state,
    getCalls: (name: string) => calls.filter((call) => call.name === name).map((call) => call.args),
    /** Does what the platform glue does on a phone call or when headphones are unplugged. */
    interrupt(reason = 'interrupted') {
      applyCommand({ isPlaying: false, isOutputOpen: false });
      listeners.forEach((listener) => listener({ reason }));
    },
  };
}
