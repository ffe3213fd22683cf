import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '@/components/haptics';
import { clamp } from '@/domain/common/math';

import { getGridStep } from '../grid';
import { RULER_HEIGHT, type TimelineLayout } from '../layout';
import { getBeatAtX, scrollBy, type ScrollLimits, type Viewport } from '../viewport';
import { getDraft, getSnapPosition } from './draft';
import type { Scene } from './hitTest';
import type { Draft, DragOffset, DragTarget, ProjectGeometry, TimelinePoint } from './types';

/** A drag scrolls the view while the finger is this close to an edge. */
const EDGE_ZONE = 36;
/** In points per second, with the finger on the edge. */
const EDGE_SCROLL_SPEED = 560;

/** A point on the gesture surface, which includes the ruler. */
export interface SurfacePoint {
  x: number;
  y: number;
}

export interface ActiveDrag {
  target: DragTarget;
  origin: TimelinePoint;
  /** Where the finger came down, and where it is; null until it has moved. */
  start: SurfacePoint;
  finger: SurfacePoint | null;
}

/** A drag's state on the UI thread. `draft` and `offset` outlive it until React shows the edit. */
export interface DragState {
  active: SharedValue<ActiveDrag | null>;
  draft: SharedValue<Draft | null>;
  offset: SharedValue<DragOffset>;
}

export interface DragController {
  state: DragState;
  geometry: SharedValue<ProjectGeometry>;
  viewport: Viewport;
  layout: TimelineLayout;
  limits: ScrollLimits;
  isSnapEnabled: boolean;
  /** These two run on the JavaScript thread. A cancelled drag ends without a draft. */
  onDragStart(target: DragTarget): void;
  onDragEnd(draft: Draft | null): void;
}

export function getScene({ geometry, layout, viewport }: DragController): Scene {
  'worklet';
  return { geometry: geometry.get(), layout, pixelsPerBeat: viewport.pixelsPerBeat.get() };
}

export function getSnapStep({ isSnapEnabled, viewport }: DragController): number {
  'worklet';
  return isSnapEnabled ? getGridStep(viewport.pixelsPerBeat.get()) : 0;
}

function getLaneY(viewport: Viewport, surfaceY: number): number {
  'worklet';
  return surfaceY - RULER_HEIGHT + viewport.scrollY.get();
}

export function getTimelinePoint(viewport: Viewport, { x, y }: SurfacePoint): TimelinePoint {
  'worklet';
  return { beat: getBeatAtX(viewport, x), y: y < RULER_HEIGHT ? null : getLaneY(viewport, y) };
}

export function startDrag(controller: DragController, target: DragTarget, start: SurfacePoint) {
  'worklet';
  const { state, viewport, onDragStart } = controller;
  state.active.set({ target, origin: getTimelinePoint(viewport, start), start, finger: null });
  state.offset.set({ beats: 0, y: 0 });
  state.draft.set(null);
  scheduleOnRN(onDragStart, target);
}

export function moveDrag(controller: DragController, finger: SurfacePoint): void {
  'worklet';
  const { state, viewport } = controller;
  const drag = state.active.get();
  if (!drag) return;
  const { target, origin } = drag;
  const offset = {
    beats: getBeatAtX(viewport, finger.x) - origin.beat,
    y: origin.y === null ? 0 : getLaneY(viewport, finger.y) - origin.y,
  };
  const snapStep = getSnapStep(controller);
  const draft = getDraft(getScene(controller), target, origin.beat, offset, snapStep);
  if (snapStep > 0 && getSnapPosition(draft) !== getSnapPosition(state.draft.get())) {
    scheduleOnRN(playSelectionHaptic);
  }
  state.active.set({ ...drag, finger });
  state.offset.set(offset);
  state.draft.set(draft);
}

export function endDrag({ state, onDragEnd }: DragController, shouldCommit: boolean): void {
  'worklet';
  if (!state.active.get()) return;
  state.active.set(null);
  scheduleOnRN(onDragEnd, shouldCommit ? state.draft.get() : null);
}

/** −1 to 1. It is 0 away from the edges, and where the finger has not moved towards the edge. */
function getEdgeScrollFactor(position: number, startPosition: number, extent: number): number {
  'worklet';
  const lowEdge = Math.min(EDGE_ZONE, startPosition - EDGE_ZONE / 4);
  const highEdge = Math.max(extent - EDGE_ZONE, startPosition + EDGE_ZONE / 4);
  const depth = position - clamp(position, { min: lowEdge, max: highEdge });
  return clamp(depth / EDGE_ZONE, { min: -1, max: 1 });
}

/** Runs at each frame of a drag. A clip or point may be carried past the project's end. */
export function scrollAtEdges(controller: DragController, elapsedSeconds: number): void {
  'worklet';
  const { state, viewport, limits, geometry } = controller;
  const drag = state.active.get();
  if (!drag?.finger) return;
  const { target, start, finger } = drag;
  const factorX = getEdgeScrollFactor(finger.x, start.x, limits.viewWidth);
  const factorY =
    target.kind === 'move'
      ? getEdgeScrollFactor(finger.y - RULER_HEIGHT, start.y - RULER_HEIGHT, limits.viewHeight)
      : 0;
  if (factorX === 0 && factorY === 0) return;

  const lengthBeats = target.kind === 'range' ? limits.lengthBeats : geometry.get().maxBeat;
  const distance = EDGE_SCROLL_SPEED * elapsedSeconds;
  scrollBy(viewport, { ...limits, lengthBeats }, factorX * distance, factorY * distance);
  moveDrag(controller, finger);
}
