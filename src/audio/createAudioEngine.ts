import type { Patch } from '@/domain/patch/types';
import { convertBeatsToSeconds } from '@/domain/project/time';

import type { PulseEngineModule } from '../../modules/pulse-engine/src/types';
import { CLOCK_INDEX, decodeClock } from './clock';
import { encodeArrangement, encodePatch } from './snapshot';
import {
  AudioBusyError,
  type AudioEngine,
  type BufferFrames,
  type EngineContent,
  MIDI_MODES,
  RENDER_CONTENTS,
  type RenderRequest,
} from './types';

/** About 2.7 s of PCM: short enough not to hold up the queue that all native modules share. */
const RENDER_CHUNK_BYTES = 768 * 1024;

function encodeContent(content: EngineContent): Uint8Array {
  return content.kind === 'patch'
    ? encodePatch(content.patch)
    : encodeArrangement(content.project, { loop: content.loop });
}

async function renderRange(module: PulseEngineModule, request: RenderRequest): Promise<void> {
  const { project, range, midiChannels, signal } = request;
  const handle = await module.createExport(encodeArrangement(project, { midiChannels }), {
    content: RENDER_CONTENTS.indexOf(request.content),
    midiMode: MIDI_MODES.indexOf(request.midiMode ?? 'auto'),
    sampleRate: request.sampleRate,
    startSeconds: convertBeatsToSeconds(range.startBeat, project.tempoBpm),
    endSeconds: convertBeatsToSeconds(range.endBeat, project.tempoBpm),
  });
  try {
    while (!signal?.aborted) {
      const bytes = await module.readExport(handle, RENDER_CHUNK_BYTES);
      if (bytes.length === 0) return;
      await request.onChunk(bytes);
    }
  } finally {
    await module.destroyExport(handle);
  }
}

/** The one adapter between the app and the native module. */
export function createAudioEngine(module: PulseEngineModule): AudioEngine {
  let content: EngineContent | null = null;
  let bufferFrames: BufferFrames = 256;
  let isOutputOpen = false;
  /** The start that waits for the output to open. A stop or a later start replaces it. */
  let pendingStart: { positionSeconds: number } | null = null;
  /** The PULSE_CLOCK_COMMAND_COUNT that the clock shows once every command is applied. */
  let expectedCommandCount = 0;

  /** Counts a start, stop or seek after it has succeeded. */
  function sendCommand(send: () => void) {
    // The engine can be ahead of the counter: the platform stops it too, and it outlives a reload.
    const appliedCount = module.readClock()[CLOCK_INDEX.COMMAND_COUNT] ?? 0;
    send();
    expectedCommandCount = Math.max(expectedCommandCount, appliedCount) + 1;
  }

  async function openOutput() {
    try {
      await module.openOutput(bufferFrames);
      isOutputOpen = true;
    } catch (cause) {
      isOutputOpen = false;
      throw new AudioBusyError(`openOutput failed with bufferFrames=${bufferFrames}`, { cause });
    }
  }

  function update(nextContent: EngineContent) {
    content = nextContent;
    if (!pendingStart) module.update(encodeContent(content));
  }

  function updatePatch(getChanges: (patch: Patch) => Partial<Patch>) {
    if (content?.kind !== 'patch') return;
    update({ kind: 'patch', patch: { ...content.patch, ...getChanges(content.patch) } });
  }

  return {
    async start(nextContent, positionSeconds) {
      const request = { positionSeconds };
      content = nextContent;
      pendingStart = request;
      await openOutput();
      if (pendingStart !== request) return;
      pendingStart = null;
      const snapshot = encodeContent(content);
      sendCommand(() => module.start(snapshot, request.positionSeconds));
    },
    stop() {
      pendingStart = null;
      sendCommand(() => module.stop());
    },
    update,
    setVoice(index, voice) {
      updatePatch(({ voices }) => ({
        voices: voices.map((other, otherIndex) => (otherIndex === index ? voice : other)),
      }));
    },
    setReverb(reverbType, reverbMix) {
      updatePatch(() => ({ reverbType, reverbMix }));
    },
    seek(positionSeconds) {
      if (pendingStart) {
        pendingStart.positionSeconds = positionSeconds;
        return;
      }
      sendCommand(() => module.seek(positionSeconds));
    },
    setMasterLevel(level) {
      // A squared taper puts −12 dB at the fader's midpoint.
      module.setMasterGain(level ** 2);
    },
    async setBufferFrames(nextBufferFrames) {
      bufferFrames = nextBufferFrames;
      if (isOutputOpen) await openOutput();
    },
    async closeOutput() {
      isOutputOpen = false;
      await module.closeOutput();
    },
    readClock() {
      const values = module.readClock();
      const isStale = (values[CLOCK_INDEX.COMMAND_COUNT] ?? 0) < expectedCommandCount;
      return isStale || pendingStart ? null : decodeClock(values, Date.now());
    },
    render: (request) => renderRange(module, request),
    subscribeToInterruptions(listener) {
      const subscription = module.addListener('onOutputInterrupted', ({ reason }) => {
        isOutputOpen = false;
        pendingStart = null;
        // The platform has sent a stop, which the engine applies only when the output reopens.
        expectedCommandCount++;
        listener(reason);
      });
      return () => subscription.remove();
    },
  };
}
