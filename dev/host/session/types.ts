import type { MidiBytes } from '../../engine/WasmPlugin';

export const HOST_PROCESSOR_NAME = 'simulated-host';

export interface TransportSettings {
  tempoBpm: number;
  /** While false, the plug-ins get the transport state but no tempo or position. */
  reportsTempo: boolean;
  /** Loops the first bar. */
  isLooping: boolean;
}

export const DEFAULT_TRANSPORT: TransportSettings = {
  tempoBpm: 120,
  reportsTempo: true,
  isLooping: false,
};

/** Moves one parameter back and forth between two values. */
export interface Sweep {
  instanceId: number;
  address: number;
  from: number;
  to: number;
}

export interface MonitoredMessage {
  instanceId: number;
  direction: 'in' | 'out';
  /** The host's position. */
  beat: number;
  bytes: MidiBytes;
}

export type RecorderActivity = 'idle' | 'recording' | 'playingBack';

export interface InstanceReport {
  instanceId: number;
  /** From `pulse_plugin_read_status`, with the clock relative to the session's time zero. */
  status: number[];
  /** Present if it has changed since the previous report. */
  state?: Uint8Array;
}

/** What the audio thread tells the page. */
export interface HostReport {
  isPlaying: boolean;
  beat: number;
  recorderActivity: RecorderActivity;
  recordedNoteCount: number;
  /** Since the previous report. */
  messages: MonitoredMessage[];
  instances: InstanceReport[];
}

export interface HostMessage {
  /** The number of commands that `report` reflects. */
  commandCount: number;
  report: HostReport;
}
