import type { BeatRange, Project } from '@/domain/project/types';

import type { ChannelAssignment } from './assignChannels';
import {
  createFileHeader,
  createPortEvent,
  createTempoEvent,
  createTrackName,
  TICKS_PER_BEAT,
  TIME_SIGNATURE,
} from './standardMidiFile';
import { TrackEncoder } from './TrackEncoder';

/** A PULSE_EXPORT_MIDI_EVENTS record: float64 seconds, track index, status, two data bytes. */
export const EVENT_RECORD_BYTES = 16;

/** Turns the engine's events into a format 1 file: a tempo track, then the project's tracks. */
export class MidiFileEncoder {
  private readonly tempoTrack: TrackEncoder;
  /** By the project's track index. */
  private readonly tracks: (TrackEncoder | null)[];
  private readonly ticksPerSecond: number;
  private readonly endTick: number;

  constructor(project: Project, range: BeatRange, { trackIndices, usesPorts }: ChannelAssignment) {
    const { name, tempoBpm } = project;
    this.ticksPerSecond = (TICKS_PER_BEAT * tempoBpm) / 60;
    this.endTick = Math.round((range.endBeat - range.startBeat) * TICKS_PER_BEAT);
    this.tempoTrack = new TrackEncoder([
      createTrackName(name),
      TIME_SIGNATURE,
      createTempoEvent(tempoBpm),
    ]);
    this.tracks = project.tracks.map((track, index) => {
      if (!trackIndices.includes(index)) return null;
      const portEvents = usesPorts ? [createPortEvent(trackIndices.indexOf(index))] : [];
      return new TrackEncoder([createTrackName(track.name), ...portEvents]);
    });
  }

  addRecords(bytes: Uint8Array): void {
    const { tracks, ticksPerSecond } = this;
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    for (let offset = 0; offset < bytes.length; offset += EVENT_RECORD_BYTES) {
      const tick = Math.round(view.getFloat64(offset, true) * ticksPerSecond);
      const fields = view.getUint32(offset + 8, true);
      tracks[fields & 0xff]?.addMessage(
        tick,
        (fields >> 8) & 0xff,
        (fields >> 16) & 0xff,
        fields >>> 24,
      );
    }
  }

  /** Returns the file in pieces. */
  finish(): Uint8Array[] {
    const tracks = [this.tempoTrack, ...this.tracks.filter((track) => track !== null)];
    return [
      createFileHeader(tracks.length),
      ...tracks.flatMap((track) => track.finish(this.endTick)),
    ];
  }
}
