import type { MidiChannelMap } from '@/audio/snapshot';
import { BEAT_EPSILON, getClipEndBeat, isTrackAudible } from '@/domain/project/mixing';
import type { BeatRange, Clip, Project } from '@/domain/project/types';

import { overlapsRange } from '../exportRange';
import { TICKS_PER_BEAT } from './standardMidiFile';

/** Channel 10, which General MIDI gives to drums, counted from 0. */
const DRUM_CHANNEL = 9;
const CHANNEL_COUNT = 16;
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
  /** The clip that had it last. */
  user: TrackClip | null;
}

function isFree({ user }: Channel, { clip, trackIndex }: TrackClip): boolean {
  if (!user || user.trackIndex === trackIndex) return true;
  return clip.startBeat - getClipEndBeat(user.clip) > HANDOVER_BEATS - BEAT_EPSILON;
}

/** Lower is better. A track keeps its channels, so that each can stay on one instrument. */
function getRank({ number, user }: Channel, trackIndex: number): number {
  if (number === DRUM_CHANNEL) return 3;
  if (!user) return 1;
  return user.trackIndex === trackIndex ? 0 : 2;
}

/** Shares the channels of one port among `clips`. Returns null if they need more than 16. */
function assignPortChannels(clips: readonly TrackClip[]): [string, number[]][] | null {
  const channels = Array.from({ length: CHANNEL_COUNT }, (_, number): Channel => ({
    number,
    user: null,
  }));
  const entries: [string, number[]][] = [];
  for (const user of [...clips].sort((a, b) => a.clip.startBeat - b.clip.startBeat)) {
    const freeChannels = channels
      .filter((channel) => isFree(channel, user))
      .sort((a, b) => getRank(a, user.trackIndex) - getRank(b, user.trackIndex));
    const numbers: number[] = [];
    for (const voice of user.clip.patch.voices) {
      const channel = voice.muted ? null : freeChannels.shift();
      if (channel === undefined) return null;
      if (channel) channel.user = user;
      numbers.push(channel?.number ?? NO_CHANNEL);
    }
    entries.push([user.clip.id, numbers]);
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
