import { clamp, roundToStep } from '@/domain/common/math';
import {
  findNearestFreeBeat,
  getHandleBeat,
  getTrimBounds,
  MIN_CLIP_BEATS,
  moveHandle,
  quantizeBeat,
} from '@/domain/project/clipTiming';
import { constrainRatePoint } from '@/domain/project/rateLane';

import { snapBeat } from '../grid';
import { getMultiplierAtY, getMultiplierY } from '../layout';
import type { Scene } from './hitTest';
import type { ClipAddress, ClipDragKind, Draft, DragOffset, DragTarget } from './types';

/** With snap on, a multiplier within this many points of a whole octave takes that value. */
const OCTAVE_SNAP_DISTANCE = 4;
/** A smaller vertical movement leaves a point's multiplier as it is. */
const MULTIPLIER_DEAD_ZONE = 2;
const MULTIPLIER_STEP = 0.01;

/** The multiplier at `y` in the rate lane. */
export function getSnappedMultiplier(y: number, laneHeight: number, isSnapping: boolean): number {
  'worklet';
  const multiplier = getMultiplierAtY(y, laneHeight);
  const octave = 2 ** Math.round(Math.log2(multiplier));
  const isNearOctave = Math.abs(getMultiplierY(octave, laneHeight) - y) <= OCTAVE_SNAP_DISTANCE;
  return isSnapping && isNearOctave ? octave : roundToStep(multiplier, MULTIPLIER_STEP);
}

function getClipDraft(
  scene: Scene,
  target: { kind: ClipDragKind; id: string } & ClipAddress,
  offset: DragOffset,
  snapStep: number,
): Draft | null {
  'worklet';
  const { tracks, maxBeat } = scene.geometry;
  const { kind, id } = target;
  const clips = tracks[target.trackIndex] ?? [];
  const clip = clips[target.clipIndex];
  if (clip?.id !== id) return null;

  if (kind !== 'move') {
    const beat = snapBeat(getHandleBeat(clip, kind) + offset.beats, snapStep);
    const timing = moveHandle(clip, kind, beat, getTrimBounds(clips, target.clipIndex, maxBeat));
    return { kind, id, frame: { ...timing, trackIndex: target.trackIndex } };
  }

  const laneOffset = Math.round(offset.y / scene.layout.laneHeight);
  const trackIndex = clamp(target.trackIndex + laneOffset, { min: 0, max: tracks.length - 1 });
  const otherClips = (tracks[trackIndex] ?? []).filter((other) => other.id !== id);
  const beat = snapBeat(clip.startBeat + offset.beats, snapStep);
  // Without a gap the frame stays under the finger, and the edit is refused with a message.
  const startBeat = findNearestFreeBeat(otherClips, beat, clip.lengthBeats, maxBeat) ?? beat;
  const { lengthBeats, fadeInBeats, fadeOutBeats } = clip;
  return { kind, id, frame: { trackIndex, startBeat, lengthBeats, fadeInBeats, fadeOutBeats } };
}

function getRatePointDraft(
  scene: Scene,
  pointIndex: number,
  offset: DragOffset,
  snapStep: number,
): Draft | null {
  'worklet';
  const { ratePoints, maxBeat } = scene.geometry;
  const { rateLaneHeight } = scene.layout;
  const point = ratePoints[pointIndex];
  if (!point) return null;
  const y = getMultiplierY(point.multiplier, rateLaneHeight) + offset.y;
  const requested = {
    beat: snapBeat(point.beat + offset.beats, snapStep),
    multiplier:
      Math.abs(offset.y) < MULTIPLIER_DEAD_ZONE
        ? point.multiplier
        : getSnappedMultiplier(y, rateLaneHeight, snapStep > 0),
  };
  const value = constrainRatePoint(ratePoints, pointIndex, requested, maxBeat);
  return { kind: 'ratePoint', pointIndex, point: { id: point.id, ...value } };
}

function getRangeDraft(scene: Scene, beats: [number, number], snapStep: number): Draft | null {
  'worklet';
  const bounds = { min: 0, max: scene.geometry.lengthBeats };
  const startBeat = clamp(quantizeBeat(snapBeat(Math.min(beats[0], beats[1]), snapStep)), bounds);
  const endBeat = clamp(quantizeBeat(snapBeat(Math.max(beats[0], beats[1]), snapStep)), bounds);
  if (endBeat - startBeat < MIN_CLIP_BEATS) return null;
  return { kind: 'range', range: { startBeat, endBeat } };
}

/** The result of a drag that began at `originBeat`; null if it has none. `snapStep` is 0 for no snap. */
export function getDraft(
  scene: Scene,
  target: DragTarget,
  originBeat: number,
  offset: DragOffset,
  snapStep: number,
): Draft | null {
  'worklet';
  if (target.kind === 'range') {
    return getRangeDraft(scene, [target.anchorBeat, originBeat + offset.beats], snapStep);
  }
  if (target.kind === 'ratePoint') {
    return getRatePointDraft(scene, target.pointIndex, offset, snapStep);
  }
  return getClipDraft(scene, target, offset, snapStep);
}

/** Changes whenever the draft snaps to another grid line. */
export function getSnapPosition(draft: Draft | null): number | null {
  'worklet';
  if (!draft) return null;
  if (draft.kind === 'range') return draft.range.startBeat + draft.range.endBeat;
  if (draft.kind === 'ratePoint') return draft.point.beat;
  return getHandleBeat(draft.frame, draft.kind === 'move' ? 'start' : draft.kind);
}
