import type { ClipHandle, ClipTiming } from '@/domain/project/clipTiming';
import type { BeatRange, RatePoint } from '@/domain/project/types';

export interface ClipGeometry extends ClipTiming {
  id: string;
}

export interface ClipAddress {
  trackIndex: number;
  clipIndex: number;
}

/** The part of a project that the UI thread needs to hit-test touches and preview drags. */
export interface ProjectGeometry {
  tracks: readonly (readonly ClipGeometry[])[];
  ratePoints: readonly RatePoint[];
  lengthBeats: number;
  maxBeat: number;
}

/** A touch in timeline coordinates. `y` is a lane coordinate, and null on the ruler. */
export interface TimelinePoint {
  beat: number;
  y: number | null;
}

export type ClipDragKind = 'move' | ClipHandle;

export type DragTarget =
  | ({ kind: ClipDragKind; id: string } & ClipAddress)
  | { kind: 'ratePoint'; id: string; pointIndex: number }
  | { kind: 'range'; anchorBeat: number };

/** Where a clip is, or would be if the finger lifted now. */
export interface ClipFrame extends ClipTiming {
  trackIndex: number;
}

/** What a drag would commit if the finger lifted now. */
export type Draft =
  | { kind: ClipDragKind; id: string; frame: ClipFrame }
  | { kind: 'ratePoint'; pointIndex: number; point: RatePoint }
  | { kind: 'range'; range: BeatRange };

export interface DragOffset {
  beats: number;
  y: number;
}
