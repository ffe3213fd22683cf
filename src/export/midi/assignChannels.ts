import type { MidiChannelMap } from '@/audio/snapshot';
import { MIDI_CHANNEL_COUNT } from '@/constants/limits';
import { BEAT_EPSILON, getClipEndBeat, isTrackAudible } from '@/domain/project/mixing';
import type { BeatRange, Clip, Project } from '@/domain/project/types';

import { overlapsRange } from '../exportRange';
import { TICKS_PER_BEAT } from './standardMidiFile';

/** Channel 10, which General MIDI gives to drums, counted from 0. */
const DRUM_CHANNEL = 9;
const NO_CHANNEL = -1;
/**
 * A file does not order two tracks' messages within a tick, and a note-off can be a tick late. So
 * a channel rests this long before another track takes it.
 */
const HANDOVER_BEATS = 3 / TICKS_PER_BEAT;

export interface ChannelAssignment {
  channels: MidiChannelMap;
  /** The indices of the tracks that have a channel. */
  trackIndices: number[];
  /** True if 16 channels were too few, so that each track has a port with 16 of its own. */
  usesPorts: boolean;
}

interface TrackClip {
  clip: Clip;
  trackIndex: number;
}

interface Channel {
  number: number;
  lastClip: TrackClip | null;
}

function isFree({ lastClip }: Channel, { clip, trackIndex }: TrackClip): boolean {
  if (!lastClip || lastClip.trackIndex === trackIndex) return true;
  return clip.startBeat - getClipEndBeat(lastClip.clip) > HANDOVER_BEATS - BEAT_EPSILON;
}

/** Lower is better. A track keeps its channels, so that each can stay on one instrument. */
function getRank({ number, lastClip }: Channel, trackIndex: number): number {
  if (number === DRUM_CHANNEL) return 3;
  if (!lastClip) return 1;
  return lastClip.trackIndex === trackIndex ? 0 : 2;
}

/** Shares the channels of one port among `clips`. Returns null if they need more than 16. */
function assignPortChannels(clips: readonly TrackClip[]): [string, number[]][] | null {
  const channels = Array.from({ length: MIDI_CHANNEL_COUNT }, (_, number): Channel => ({
    number,
    lastClip: null,
  }));
  const entries: [string, number[]][] = [];
  for (const lastClip of [...clips].sort((a, b) => a.clip.startBeat - b.clip.startBeat)) {
    const freeChannels = channels
      .filter((channel) => isFree(channel, lastClip))
      .sort((a, b) => getRank(a, lastClip.trackIndex) - getRank(b, lastClip.trackIndex));
    const numbers: number[] = [];
    for (const voice of lastClip.clip.patch.voices) {
      const channel = voice.muted ? null : freeChannels.shift();
      if (channel === undefined) return null;
      if (channel) channel.lastClip = lastClip;
      numbers.push(channel?.number ?? NO_CHANNEL);
    }
    entries.push([lastClip.clip.id, numbers]);
  }
  return entries;
}

/** Gives each voice that sounds in `range` a channel that no simultaneous voice has. */
export function assignChannels({ tracks }: Project, range: BeatRange): ChannelAssignment {
  const clipsByTrack = tracks.map((track, trackIndex) =>
    (isTrackAudible(track, tracks) ? track.clips : [])
      .filter((clip) => overlapsRange(clip.startBeat, getClipEndBeat(clip), range))
      .map((clip) => ({ clip, trackIndex })),
  );
  const sharedEntries = assignPortChannels(clipsByTrack.flat());
  return {
    // One track's clips never overlap and have 16 voices at most, so a port always holds them.
    channels: new Map(
      sharedEntries ?? clipsByTrack.flatMap((clips) => assignPortChannels(clips) ?? []),
    ),
    trackIndices: clipsByTrack.flatMap((clips, index) => (clips.length > 0 ? [index] : [])),
    usesPorts: sharedEntries === null,
  };
}
