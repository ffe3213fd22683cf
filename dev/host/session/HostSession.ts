import { BEATS_PER_BAR } from '@/constants/limits';

import { invokeMethod, type MethodCall } from '../../engine/methodCall';
import {
  type HostContext,
  type MidiBytes,
  type PluginMidiEvent,
  WasmPlugin,
} from '../../engine/WasmPlugin';
import { MidiRecorder } from './MidiRecorder';
import {
  DEFAULT_TRANSPORT,
  type HostReport,
  type MonitoredMessage,
  type Sweep,
  type TransportSettings,
} from './types';

export const BLOCK_FRAME_COUNT = 128;
const LOOP = { startBeat: 0, endBeat: BEATS_PER_BAR };
const SWEEP_PERIOD_SECONDS = 8;

export type PluginCall = MethodCall<WasmPlugin>;
export type HostCommand = MethodCall<Omit<HostSession, 'renderBlock' | 'takeReport'>>;

interface Instance {
  plugin: WasmPlugin;
  reportedRevision?: number;
}

/** A host without its screen: a transport, plug-in instances, automation and a MIDI recorder. */
export class HostSession {
  private readonly instances = new Map<number, Instance>();
  private readonly recorder = new MidiRecorder();
  private readonly instanceLeft = new Float32Array(BLOCK_FRAME_COUNT);
  private readonly instanceRight = new Float32Array(BLOCK_FRAME_COUNT);
  private transport = DEFAULT_TRANSPORT;
  private isPlaying = false;
  private beat = 0;
  private sweep: Sweep | null = null;
  private messages: MonitoredMessage[] = [];

  constructor(
    private readonly wasmModule: WebAssembly.Module,
    private readonly sampleRate: number,
  ) {}

  addInstance(instanceId: number): void {
    const plugin = new WasmPlugin(this.wasmModule);
    plugin.allocate(this.sampleRate);
    this.instances.set(instanceId, { plugin });
  }

  removeInstance(instanceId: number): void {
    this.instances.delete(instanceId);
    if (this.recorder.instanceId === instanceId) this.recorder.stop();
  }

  callPlugin(instanceId: number, call: PluginCall): void {
    const instance = this.instances.get(instanceId);
    if (instance) invokeMethod(instance.plugin, call);
  }

  sendMidi(instanceId: number, bytes: MidiBytes): void {
    this.queueMidi(instanceId, [{ frameOffset: 0, bytes }]);
  }

  setTransport(transport: TransportSettings): void {
    this.transport = transport;
    if (transport.isLooping) this.beat %= LOOP.endBeat;
  }

  setSweep(sweep: Sweep | null): void {
    this.sweep = sweep;
  }

  /** Plays from the first bar. */
  play(): void {
    this.isPlaying = true;
    this.beat = 0;
  }

  /** A recording ends after the next block, which holds the note-offs. */
  stop(): void {
    this.isPlaying = false;
    if (this.recorder.activity === 'playingBack') this.stopPlayback();
  }

  /** Records an instance's MIDI output from the first bar. */
  record(instanceId: number): void {
    this.stopPlayback();
    // A running performance starts afresh, so that the take has its first notes and bend ranges.
    this.instances.get(instanceId)?.plugin.reset();
    this.recorder.startRecording(instanceId);
    this.play();
  }

  /** Sends the take to an instance's input. The transport stops, so that only the take sounds. */
  playBack(instanceId: number): void {
    this.stop();
    this.recorder.startPlayback(instanceId);
  }

  /** Writes the sum of all instances. `left` and `right` hold BLOCK_FRAME_COUNT frames. */
  renderBlock(timeSeconds: number, left: Float32Array, right: Float32Array): void {
    const { recorder, instanceLeft, instanceRight } = this;
    if (recorder.activity === 'playingBack') {
      this.queueMidi(recorder.instanceId, recorder.readBlock(BLOCK_FRAME_COUNT));
    }
    this.queueSweep(timeSeconds);

    left.fill(0);
    right.fill(0);
    const context = this.getContext(timeSeconds);
    for (const [instanceId, { plugin }] of this.instances) {
      const events = plugin.process(context, instanceLeft, instanceRight);
      addSamples(left, instanceLeft);
      addSamples(right, instanceRight);
      this.monitorEvents(instanceId, 'out', events);
      if (recorder.activity === 'recording' && recorder.instanceId === instanceId) {
        recorder.recordBlock(events, BLOCK_FRAME_COUNT);
      }
    }

    if (!this.isPlaying && recorder.activity === 'recording') recorder.stop();
    this.beat = this.getBeatAt(BLOCK_FRAME_COUNT);
  }

  takeReport(): HostReport {
    const instances = Array.from(this.instances, ([instanceId, instance]) => {
      const status = instance.plugin.readStatus(0);
      const [revision] = status;
      const hasChanged = revision !== instance.reportedRevision;
      instance.reportedRevision = revision;
      return { instanceId, status, state: hasChanged ? instance.plugin.saveState() : undefined };
    });
    return {
      isPlaying: this.isPlaying,
      beat: this.beat,
      recorderActivity: this.recorder.activity,
      recordedNoteCount: this.recorder.noteCount,
      messages: this.messages.splice(0),
      instances,
    };
  }

  private getContext(timeSeconds: number): HostContext {
    const { tempoBpm, reportsTempo, isLooping } = this.transport;
    const transport = this.isPlaying ? 'playing' : 'stopped';
    if (!reportsTempo) return { timeSeconds, transport };
    const loop = isLooping ? LOOP : undefined;
    return { timeSeconds, transport, tempoBpm, beatPosition: this.beat, loop };
  }

  /** Returns the position at a frame of the current block. */
  private getBeatAt(frameOffset: number): number {
    if (!this.isPlaying) return this.beat;
    const beat = this.beat + ((frameOffset / this.sampleRate) * this.transport.tempoBpm) / 60;
    return this.transport.isLooping ? beat % LOOP.endBeat : beat;
  }

  private stopPlayback(): void {
    this.queueMidi(this.recorder.instanceId, this.recorder.stop());
  }

  private queueMidi(instanceId: number, events: readonly PluginMidiEvent[]): void {
    const plugin = this.instances.get(instanceId)?.plugin;
    for (const { frameOffset, bytes } of events) plugin?.queueMidi(frameOffset, bytes);
    this.monitorEvents(instanceId, 'in', events);
  }

  private queueSweep(timeSeconds: number): void {
    if (!this.sweep) return;
    const { instanceId, address, from, to } = this.sweep;
    const fraction = Math.sin((Math.PI * timeSeconds) / SWEEP_PERIOD_SECONDS) ** 2;
    const value = from + (to - from) * fraction;
    this.instances.get(instanceId)?.plugin.queueParameter(0, address, value);
  }

  private monitorEvents(
    instanceId: number,
    direction: MonitoredMessage['direction'],
    events: readonly PluginMidiEvent[],
  ): void {
    for (const { frameOffset, bytes } of events) {
      // An event can be rounded to the frame before its step, and must not be shown before it.
      this.messages.push({ instanceId, direction, beat: this.getBeatAt(frameOffset + 2), bytes });
    }
  }
}

function addSamples(sum: Float32Array, samples: Float32Array): void {
  samples.forEach((sample, index) => (sum[index] = (sum[index] ?? 0) + sample));
}
