import { MIDI_CHANNEL_COUNT } from '@/constants/limits';

import type { PluginMidiEvent } from '../../engine/WasmPlugin';
import { ALL_NOTES_OFF_CONTROLLER, CONTROL_CHANGE, getMessageType, NOTE_ON } from './midiMessages';
import type { RecorderActivity } from './types';

/** One take of an instance's MIDI output, which can be played back into an instance. */
export class MidiRecorder {
  activity: RecorderActivity = 'idle';
  /** The instance that is being recorded or played into. */
  instanceId = 0;
  noteCount = 0;

  /** Their frame offsets count from the take's start. */
  private events: PluginMidiEvent[] = [];
  private frame = 0;
  private nextEventIndex = 0;

  startRecording(instanceId: number): void {
    this.start('recording', instanceId);
    this.events = [];
    this.noteCount = 0;
  }

  recordBlock(events: readonly PluginMidiEvent[], frameCount: number): void {
    for (const { frameOffset, bytes } of events) {
      this.events.push({ frameOffset: this.frame + frameOffset, bytes });
      if (getMessageType(bytes) === NOTE_ON) this.noteCount++;
    }
    this.frame += frameCount;
  }

  startPlayback(instanceId: number): void {
    this.start('playingBack', instanceId);
  }

  /** Returns the next block's events, and stops after the last one. */
  readBlock(frameCount: number): PluginMidiEvent[] {
    const block: PluginMidiEvent[] = [];
    let event = this.events[this.nextEventIndex];
    while (event && event.frameOffset < this.frame + frameCount) {
      block.push({ frameOffset: event.frameOffset - this.frame, bytes: event.bytes });
      event = this.events[++this.nextEventIndex];
    }
    this.frame += frameCount;
    if (!event) this.activity = 'idle';
    return block;
  }

  /** Returns the messages that release whatever an interrupted playback still holds. */
  stop(): PluginMidiEvent[] {
    const channelCount = this.activity === 'playingBack' ? MIDI_CHANNEL_COUNT : 0;
    this.activity = 'idle';
    return Array.from({ length: channelCount }, (_, channel) => ({
      frameOffset: 0,
      bytes: [CONTROL_CHANGE | channel, ALL_NOTES_OFF_CONTROLLER, 0],
    }));
  }

  private start(activity: RecorderActivity, instanceId: number): void {
    this.activity = activity;
    this.instanceId = instanceId;
    this.frame = 0;
    this.nextEventIndex = 0;
  }
}
