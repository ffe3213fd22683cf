import { getEngineKey } from '@/audio/keys';
import { formatCount } from '@/domain/common/format';
import { formatRatio } from '@/domain/music/ratios';
import { formatBarAndBeat } from '@/domain/project/time';
import type { Clip, Project, Track } from '@/domain/project/types';

import type { ExportNotice } from '../types';

const RECORD_BYTES = 8;

/** By PulseVoiceFlag. */
const REASONS: Record<number, { title: string; message: string }> = {
  1: {
    title: 'too fast for rhythmic MIDI',
    message: 'Left out while above 24 pulses a second. Auto plays them as pitches.',
  },
  2: {
    title: 'too slow for pitched MIDI',
    message: 'Left out while below 20 Hz. Auto plays them as rhythm.',
  },
  3: { title: 'too high for MIDI', message: 'Left out while above G9, the highest MIDI note.' },
};

export interface Omission {
  clipKey: number;
  voiceIndex: number;
  flag: number;
}

/** Decodes PULSE_EXPORT_MIDI_OMISSIONS records. */
export function decodeOmissions(bytes: Uint8Array): Omission[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return Array.from({ length: bytes.length / RECORD_BYTES }, (_, index) => ({
    clipKey: view.getUint32(index * RECORD_BYTES, true),
    voiceIndex: view.getUint8(index * RECORD_BYTES + 5),
    flag: view.getUint8(index * RECORD_BYTES + 6),
  }));
}

/** "Drone • Bar 5, beat 1 • 2/2, 3/2". */
function describeVoices(track: Track, clip: Clip, voiceIndices: readonly number[]): string {
  const voices = clip.patch.voices.filter((_, index) => voiceIndices.includes(index));
  const isWholeChord = voices.length > 2 && voices.length === clip.patch.voices.length;
  const ratios = isWholeChord ? `all ${voices.length} voices` : voices.map(formatRatio).join(', ');
  return `${track.name} • ${formatBarAndBeat(clip.startBeat)} • ${ratios}`;
}

function listClips({ tracks }: Project, omissions: readonly Omission[]): string[] {
  const voiceIndicesByClipKey = new Map<number, number[]>();
  for (const { clipKey, voiceIndex } of omissions) {
    voiceIndicesByClipKey.set(clipKey, [...(voiceIndicesByClipKey.get(clipKey) ?? []), voiceIndex]);
  }
  return tracks.flatMap((track) =>
    track.clips.flatMap((clip) => {
      const voiceIndices = voiceIndicesByClipKey.get(getEngineKey(clip.id));
      return voiceIndices ? [describeVoices(track, clip, voiceIndices)] : [];
    }),
  );
}

/** One notice for each reason that applies. */
export function describeOmissions(
  project: Project,
  omissions: readonly Omission[],
): ExportNotice[] {
  return Object.entries(REASONS).flatMap(([flag, { title, message }]) => {
    const matches = omissions.filter((omission) => omission.flag === Number(flag));
    if (matches.length === 0) return [];
    return {
      kind: 'omission',
      title: `${formatCount(matches.length, 'voice')} ${title}`,
      message,
      details: listClips(project, matches),
    };
  });
}
