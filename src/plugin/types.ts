import type { Patch } from '@/domain/patch/types';

/** In the order of the state format. */
export const OUTPUT_MODES = ['internal', 'rhythmicMidi', 'pitchedMidi'] as const;
export type OutputMode = (typeof OUTPUT_MODES)[number];

/** In the order of the state format. */
export const INPUT_MODES = ['patch', 'voicePerNote'] as const;
export type InputMode = (typeof INPUT_MODES)[number];

/** In the order of PulsePluginTransport. */
export const HOST_TRANSPORTS = ['unknown', 'stopped', 'playing'] as const;
export type HostTransport = (typeof HOST_TRANSPORTS)[number];

/** In the order of PulseVoiceFlag. */
export const VOICE_FLAGS = ['none', 'tooFast', 'tooSlow', 'tooHigh'] as const;
export type VoiceFlag = (typeof VOICE_FLAGS)[number];

export interface PluginSettings {
  outputMode: OutputMode;
  /** Sounds the performance in the MIDI modes too. */
  monitor: boolean;
  syncTempo: boolean;
  /** 1–16. */
  channelBase: number;
  /** 1/8 to 32. */
  pulsesPerBeat: number;
  inputMode: InputMode;
  /** The fader's position, 0–1. */
  masterLevel: number;
}

/** What the host saves. */
export interface PluginState extends PluginSettings {
  patch: Patch;
}

export interface VoiceStatus {
  /** 1–16. */
  channel: number;
  /** Null for a flagged voice and in the Internal sound mode. */
  note: number | null;
  /** 14 bits, centred at 8192. */
  bend: number;
  flag: VoiceFlag;
}

/** The base phase at one frame, and the time at which that frame is heard. */
export interface PluginClock {
  basePhase: number;
  baseRateHz: number;
  /** On the scale of `Date.now()`. */
  audibleAtMs: number;
}

export interface PluginStatus {
  stateRevision: number;
  hostTransport: HostTransport;
  /** The host's tempo, or else the last project's. */
  tempoBpm: number;
  isFallbackTempo: boolean;
  /** Start and stop follow the host. Otherwise the view shows its own play button. */
  followsHost: boolean;
  isPlaying: boolean;
  /** From sync, the rate curve or the patch. An incoming note does not change it. */
  baseRateHz: number;
  heldNoteCount: number;
  /** Null until the host has allocated the plug-in. */
  sampleRate: number | null;
  /** Null unless the performance runs or a held note plays the patch. */
  clock: PluginClock | null;
  /** In the order of the patch's voices. */
  voices: VoiceStatus[];
}

/** What the app shares with the plug-in. */
export interface PluginLibrary {
  /** The last opened project's tempo. */
  tempoBpm: number;
  presets: Patch[];
}

/** One plug-in instance, as its view sees it. */
export interface PluginAdapter {
  /**
   * The state as of the latest `poll` or `edit`. Whatever has not changed keeps its identity: the
   * state, the patch, each voice and the rate curve.
   */
  getState(): PluginState;
  /** Reads the status, and the state if the host has changed it. Null once the instance is gone. */
  poll(): PluginStatus | null;
  /** Sends what `changes` alters in `getState()`. Concurrent automation of the rest is kept. */
  edit(changes: Partial<PluginState>): void;
  /** Plays from the patch's time zero. */
  play(): void;
  stop(): void;
  panic(): void;
  /** The user's presets from the app; none if it has shared none or the file is unreadable. */
  readPresets(): Patch[];
}
