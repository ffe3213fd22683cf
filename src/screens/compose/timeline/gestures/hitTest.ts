import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { findClipIndexRange, getHandleBeat } from '@/domain/project/clipTiming';
import { findPartitionIndex } from '@/domain/project/search';
import type { BeatRange } from '@/domain/project/types';

import { CLIP_INSET, getMultiplierY, type TimelineLayout } from '../layout';
import type {
  ClipAddress,
  ClipDragKind,
  ClipGeometry,
  DragTarget,
  ProjectGeometry,
  TimelinePoint,
} from './types';

const REACH = MIN_TOUCH_SIZE / 2;
/** The fade handles' targets reach this far into a clip from its top. */
const FADE_TARGET_DEPTH = 24;
/** Trim targets leave the middle of a narrow clip for moving it. */
const MAX_TRIM_FRACTION = 0.25;

export interface Scene {
  geometry: ProjectGeometry;
  layout: TimelineLayout;
  pixelsPerBeat: number;
}

/** The index of the track at a lane coordinate; null on the rate lane and below. */
export function findTrackIndex(layout: TimelineLayout, y: number): number | null {
  'worklet';
  return y >= 0 && y < layout.rateLaneTop ? Math.floor(y / layout.laneHeight) : null;
}

/** The clip under a touch, as the target of a move. A narrow clip's target is wider than it is. */
export function findClipTarget(scene: Scene, beat: number, y: number): DragTarget | null {
  'worklet';
  const trackIndex = findTrackIndex(scene.layout, y);
  if (trackIndex === null) return null;
  const clips = scene.geometry.tracks[trackIndex] ?? [];
  const reachBeats = REACH / scene.pixelsPerBeat;
  const range = { startBeat: beat - reachBeats, endBeat: beat + reachBeats };
  const [firstIndex, endIndex] = findClipIndexRange(clips, range);

  let target: DragTarget | null = null;
  let nearestDistance = Infinity;
  for (let clipIndex = firstIndex; clipIndex < endIndex; clipIndex++) {
    const clip = clips[clipIndex] as ClipGeometry;
    const distance = Math.max(0, clip.startBeat - beat, beat - getHandleBeat(clip, 'end'));
    if (distance <= Math.max(0, reachBeats - clip.lengthBeats / 2) && distance < nearestDistance) {
      nearestDistance = distance;
      target = { kind: 'move', id: clip.id, trackIndex, clipIndex };
    }
  }
  return target;
}

/** `x` and `y` are in points from the clip's top left corner. */
function findClipPart(scene: Scene, clip: ClipGeometry, x: number, y: number): ClipDragKind | null {
  'worklet';
  const width = clip.lengthBeats * scene.pixelsPerBeat;
  if (y < FADE_TARGET_DEPTH && y > FADE_TARGET_DEPTH - MIN_TOUCH_SIZE) {
    const fadeInX = clip.fadeInBeats * scene.pixelsPerBeat;
    const fadeOutX = width - clip.fadeOutBeats * scene.pixelsPerBeat;
    const isNearerFadeIn = x < (fadeInX + fadeOutX) / 2;
    if (Math.abs(x - (isNearerFadeIn ? fadeInX : fadeOutX)) <= REACH) {
      return isNearerFadeIn ? 'fadeIn' : 'fadeOut';
    }
  }
  if (y < 0 || y > scene.layout.clipHeight) return null;
  const innerReach = Math.min(REACH, width * MAX_TRIM_FRACTION);
  const outerReach = MIN_TOUCH_SIZE - innerReach;
  if (x < -outerReach || x > width + outerReach) return null;
  if (x <= innerReach) return 'start';
  return x >= width - innerReach ? 'end' : 'move';
}

export function findRatePointTarget(scene: Scene, beat: number, y: number): DragTarget | null {
  'worklet';
  const { geometry, layout, pixelsPerBeat } = scene;
  if (y < layout.rateLaneTop) return null;
  const reachBeats = REACH / pixelsPerBeat;
  const firstIndex = findPartitionIndex(geometry.ratePoints, (p) => p.beat >= beat - reachBeats);

  let target: DragTarget | null = null;
  let nearestDistance = Infinity;
  for (let pointIndex = firstIndex; ; pointIndex++) {
    const point = geometry.ratePoints[pointIndex];
    if (!point || point.beat > beat + reachBeats) return target;
    const offsetY =
      layout.rateLaneTop + getMultiplierY(point.multiplier, layout.rateLaneHeight) - y;
    const distance = Math.hypot((point.beat - beat) * pixelsPerBeat, offsetY);
    if (Math.abs(offsetY) <= REACH && distance < nearestDistance) {
      nearestDistance = distance;
      target = { kind: 'ratePoint', id: point.id, pointIndex };
    }
  }
}

/** A drag from near an end of the loop moves that end; any other selects a new range. */
function getRangeTarget(scene: Scene, beat: number, loop: BeatRange | null): DragTarget {
  'worklet';
  if (!loop) return { kind: 'range', anchorBeat: beat };
  const isNearerStart = beat < (loop.startBeat + loop.endBeat) / 2;
  const nearBeat = isNearerStart ? loop.startBeat : loop.endBeat;
  const farBeat = isNearerStart ? loop.endBeat : loop.startBeat;
  const isOnEnd = Math.abs(beat - nearBeat) * scene.pixelsPerBeat <= REACH;
  return { kind: 'range', anchorBeat: isOnEnd ? farBeat : beat };
}

/** What a drag from `point` moves at once. Null means that it scrolls, as on any unselected clip. */
export function findDragTarget(
  scene: Scene,
  point: TimelinePoint,
  selectedClip: ClipAddress | null,
  loop: BeatRange | null,
): DragTarget | null {
  'worklet';
  const { beat, y } = point;
  if (y === null) return getRangeTarget(scene, beat, loop);

  const clip =
    selectedClip && scene.geometry.tracks[selectedClip.trackIndex]?.[selectedClip.clipIndex];
  if (selectedClip && clip) {
    const { trackIndex, clipIndex } = selectedClip;
    const clipTop = trackIndex * scene.layout.laneHeight + CLIP_INSET;
    const x = (beat - clip.startBeat) * scene.pixelsPerBeat;
    const kind = findClipPart(scene, clip, x, y - clipTop);
    if (kind) return { kind, id: clip.id, trackIndex, clipIndex };
  }
  return findRatePointTarget(scene, beat, y);
}
