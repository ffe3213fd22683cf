import { StyleSheet, View } from 'react-native';

import { findClipIndexRange } from '@/domain/project/clipTiming';
import { isTrackAudible } from '@/domain/project/mixing';
import type { Clip } from '@/domain/project/types';
import { useProject } from '@/store/compose/sessionHooks';

import { type Tile, TILE_WIDTH } from '../drawing/tiles';
import { CLIP_INSET } from '../layout';
import { useTimeline } from '../timelineContext';
import { ClipArtwork } from './ClipArtwork';
import { ClipLabel, getLabelInset, PinnedClipLabel } from './ClipLabel';

/** A narrower clip gets a label, and with it an element for screen readers, by zooming in. */
const MIN_LABELLED_WIDTH = 20;
const SILENT_OPACITY = 0.35;
const NO_CLIPS: readonly Clip[] = [];

interface TrackLaneProps {
  trackIndex: number;
  tile: Tile;
}

/** Selects only what is drawn, so that a turn of a track's knob renders no lane. */
function useLane({ trackIndex, tile }: TrackLaneProps) {
  const { session, layout } = useTimeline();
  const clips = useProject(session, ({ tracks }) => tracks[trackIndex]?.clips ?? NO_CLIPS);
  const trackName = useProject(session, ({ tracks }) => tracks[trackIndex]?.name ?? '');
  const [firstIndex, endIndex] = findClipIndexRange(clips, tile);
  const labels = clips.slice(firstIndex, endIndex).map((clip, offset) => ({
    clip,
    trackName,
    inset: getLabelInset(clip, clips[firstIndex + offset - 1], tile.pixelsPerBeat),
  }));
  const frame = { top: trackIndex * layout.laneHeight, height: layout.laneHeight };
  return { clips, labels, frame };
}

const isPinned = (clip: Clip, tile: Tile) => clip.lengthBeats * tile.pixelsPerBeat > TILE_WIDTH;

/** One track within one tile. */
export function TrackLane({ trackIndex, tile }: TrackLaneProps) {
  const { session } = useTimeline();
  const { clips, labels, frame } = useLane({ trackIndex, tile });
  const isAudible = useProject(session, ({ tracks }) => {
    const track = tracks[trackIndex];
    return track !== undefined && isTrackAudible(track, tracks);
  });
  if (labels.length === 0) return null;

  const ownLabels = labels.filter(
    ({ clip }) =>
      clip.startBeat >= tile.startBeat &&
      clip.lengthBeats * tile.pixelsPerBeat >= MIN_LABELLED_WIDTH &&
      !isPinned(clip, tile),
  );
  return (
    <View style={[styles.lane, frame]}>
      <View aria-hidden style={[styles.artwork, !isAudible && styles.silent]}>
        <ClipArtwork clips={clips} tile={tile} trackIndex={trackIndex} />
      </View>
      {ownLabels.map((label) => (
        <ClipLabel key={label.clip.id} tile={tile} {...label} />
      ))}
    </View>
  );
}

/** The labels of a track's wide clips. `tile` spans all mounted tiles. */
export function PinnedLabels({ trackIndex, tile }: TrackLaneProps) {
  const { labels, frame } = useLane({ trackIndex, tile });
  const pinnedLabels = labels.filter(({ clip }) => isPinned(clip, tile));
  if (pinnedLabels.length === 0) return null;
  return (
    <View style={[styles.lane, frame]}>
      {pinnedLabels.map((label) => (
        <PinnedClipLabel key={label.clip.id} {...label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: 0, right: 0 },
  artwork: { marginTop: CLIP_INSET },
  silent: { opacity: SILENT_OPACITY },
});
