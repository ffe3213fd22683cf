import type { MidiBytes, PluginMidiEvent } from '../../engine/WasmPlugin';
import { getChannel, getMessageType, NOTE_OFF, NOTE_ON } from './midiMessages';
import type { RecorderActivity } from './types';

/** One take of an instance's MIDI output, which can be played back into an instance. */
export class MidiRecorder {
  activity: RecorderActivity = 'idle';
  /** The instance that is being recorded or played into. */
  instanceId = 0;
  noteCount = 0;

  /** Their frame offsets count from the take's start. */
  private events: PluginMidiEvent[] = [];
  private takeFrameCount = 0;
  private playbackFrame = 0;
  private nextEventIndex = 0;
  /** The note-off of each note that the playback holds, by channel. A channel holds one at most. */
  private readonly pendingNoteOffs = new Map<number, MidiBytes>();

  startRecording(instanceId: number): void {
    this.activity = 'recording';
    this.instanceId = instanceId;
    this.events = [];
    this.takeFrameCount = 0;
    this.noteCount = 0;
  }

  recordBlock(events: readonly PluginMidiEvent[], frameCount: number): void {
    for (const { frameOffset, bytes } of events) {
      this.events.push({ frameOffset: this.takeFrameCount + frameOffset, bytes });
      if (getMessageType(bytes) === NOTE_ON) this.noteCount++;
    }
    this.takeFrameCount += frameCount;
  }

  startPlayback(instanceId: number): void {
    this.activity = 'playingBack';
    this.instanceId = instanceId;
    this.playbackFrame = 0;
    this.nextEventIndex = 0;
  }

  /** Returns the next block's events, and stops at the take's end. */
  readBlock(frameCount: number): PluginMidiEvent[] {
    if (this.playbackFrame >= this.takeFrameCount) return this.stop();
    const block: PluginMidiEvent[] = [];
    let event = this.events[this.nextEventIndex];
    while (event && event.frameOffset < this.playbackFrame + frameCount) {
      block.push({ frameOffset: event.frameOffset - this.playbackFrame, bytes: event.bytes });
      this.trackNote(event.bytes);
      event = this.events[++this.nextEventIndex];
    }
    this.playbackFrame += frameCount;
    return block;
  }

  /** Returns the note-offs of the notes that the playback still holds. */
  stop(): PluginMidiEvent[] {
    this.activity = 'idle';
    const events = Array.from(this.pendingNoteOffs.values(), (bytes) => ({
      frameOffset: 0,
      bytes,
    }));
    this.pendingNoteOffs.clear();
    return events;
  }

  private trackNote(bytes: MidiBytes): void {
    const [, note] = bytes;
    const channel = getChannel(bytes);
    const type = getMessageType(bytes);
    if (type === NOTE_ON) this.pendingNoteOffs.set(channel, [NOTE_OFF | (channel - 1), note, 0]);
    if (type === NOTE_OFF) this.pendingNoteOffs.delete(channel);
  }
}
