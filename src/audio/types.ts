import type { Patch, ReverbType, Voice } from '@/domain/patch/types';
import type { BeatRange, Project } from '@/domain/project/types';

import type { OutputInterruption } from '../../modules/pulse-engine/src/types';
import type { MidiChannelMap } from './snapshot';

export type { OutputInterruption };

export const BUFFER_SIZES = [128, 256, 512] as const;
export type BufferFrames = (typeof BUFFER_SIZES)[number];

/** In the order of PulseExportContent. */
export const RENDER_CONTENTS = ['pcm', 'pcmWithTail', 'midiEvents', 'midiOmissions'] as const;
export type RenderContent = (typeof RENDER_CONTENTS)[number];

/** In the order of PulseMidiMode. */
export const MIDI_MODES = ['auto', 'rhythmic', 'pitched'] as const;
export type MidiMode = (typeof MIDI_MODES)[number];

export type EngineContent =
  | { kind: 'patch'; patch: Patch }
  | { kind: 'arrangement'; project: Project; loop: BeatRange | null };

export interface TrackClock {
  /** `getEngineKey` of the sounding clip's id; 0 for a patch and between clips. */
  clipKey: number;
  basePhase: number;
  baseRateHz: number;
}

/** The engine's state at one frame, and the time at which that frame is heard. */
export interface EngineClock {
  isPlaying: boolean;
  /** Stopped, and every reverb tail has decayed. */
  isSilent: boolean;
  /** On the scale of `Date.now()`, which the JavaScript and UI threads share. */
  audibleAtMs: number;
  positionSeconds: number;
  sampleRate: number;
  tracks: TrackClock[];
}

export interface RenderRequest {
  project: Project;
  range: BeatRange;
  content: RenderContent;
  sampleRate: number;
  midiMode?: MidiMode;
  midiChannels?: MidiChannelMap;
  /** Aborting ends the render after the current chunk, without an error. */
  signal?: AbortSignal;
  /** Receives whole frames or records. The next chunk is rendered after this returns. */
  onChunk(bytes: Uint8Array): void | Promise<void>;
}

/** The output could not start, most often because a call or another app holds it. */
export class AudioBusyError extends Error {
  readonly code = 'busy';
}

export interface AudioEngine {
  /** Opens the output and plays `content`. Rejects with `AudioBusyError`. */
  start(content: EngineContent, positionSeconds: number): Promise<void>;
  /** Ends the onsets; reverb tails ring on. Also cancels a `start` that is still pending. */
  stop(): void;
  /** Replaces the playing content, keeping its position and phase. */
  update(content: EngineContent): void;
  /** Changes one voice of the playing patch. */
  setVoice(index: number, voice: Voice): void;
  /** Changes the reverb of the playing patch. */
  setReverb(type: ReverbType, mix: number): void;
  seek(positionSeconds: number): void;
  /** `level` is the fader's position, 0–1. */
  setMasterLevel(level: number): void;
  /** Applies at once to an open output. Rejects with `AudioBusyError`. */
  setBufferFrames(bufferFrames: BufferFrames): Promise<void>;
  /** Releases the output for other apps. */
  closeOutput(): Promise<void>;
  /** Returns null until the audio thread has applied every start, stop and seek. */
  readClock(): EngineClock | null;
  /** Renders a range in chunks on a second engine, independently of playback. */
  render(request: RenderRequest): Promise<void>;
  /** Returns a function that removes the listener. */
  subscribeToInterruptions(listener: (reason: OutputInterruption) => void): () => void;
}
