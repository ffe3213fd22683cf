import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '@/components/haptics';
import type { BeatRange } from '@/domain/project/types';

import { snapBeat } from '../grid';
import { scrollBy, type ScrollLimits, type Viewport, zoomBy } from '../viewport';
import { startMomentumX, startMomentumY } from './momentumScroll';
import {
  type DragController,
  endDrag,
  getScene,
  getSnapStep,
  getTimelinePoint,
  moveDrag,
  startDrag,
  type SurfacePoint,
} from './dragController';
import { findClipTarget, findDragTarget, findRatePointTarget } from './hitTest';
import type { ClipAddress, DragTarget, TimelinePoint } from './types';

const TOUCH_SLOP = 8;
const HOLD_DURATION_MS = 350;
/** How long the view stays where the user left it before it follows the playhead again. */
const FOLLOW_PAUSE_MS = 2500;

/** The touch in progress. */
export interface TouchState {
  start: SurfacePoint;
  /** What the touch has turned out to be; a scroll keeps to the axis on which it began. */
  mode: 'undecided' | 'drag' | 'scrollX' | 'scrollY' | 'pinch';
  /** The touch stopped a momentum scroll, so it is not a tap. */
  hasStoppedMomentum: boolean;
}

export interface TimelineGestureOptions {
  controller: DragController;
  touch: SharedValue<TouchState>;
  selectedClip: ClipAddress | null;
  loop: BeatRange | null;
  /** These two run on the JavaScript thread. The point's beat is snapped. */
  onTap(point: TimelinePoint, target: DragTarget | null): void;
  onHoldEmptyLane(point: TimelinePoint): void;
}

function getItemTarget(controller: DragController, { beat, y }: TimelinePoint): DragTarget | null {
  'worklet';
  if (y === null) return null;
  const scene = getScene(controller);
  return findClipTarget(scene, beat, y) ?? findRatePointTarget(scene, beat, y);
}

function snapPoint(controller: DragController, { beat, y }: TimelinePoint): TimelinePoint {
  'worklet';
  return { beat: Math.max(0, snapBeat(beat, getSnapStep(controller))), y };
}

function setMode(touch: SharedValue<TouchState>, mode: TouchState['mode']): void {
  'worklet';
  touch.set({ ...touch.get(), mode });
}

function createPan({ controller, touch, selectedClip, loop }: TimelineGestureOptions) {
  const { viewport, limits } = controller;
  return Gesture.Pan()
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      'worklet';
      touch.set({
        start: { x, y },
        mode: 'undecided',
        hasStoppedMomentum: Date.now() < viewport.momentumEndMs.get(),
      });
      viewport.momentumEndMs.set(0);
      viewport.followResumeMs.set(Infinity);
      cancelAnimation(viewport.scrollBeat);
      cancelAnimation(viewport.scrollY);
    })
    .onStart(({ x, y, numberOfPointers }) => {
      'worklet';
      const { start, mode, hasStoppedMomentum } = touch.get();
      if (mode !== 'undecided') return;
      const point = getTimelinePoint(viewport, start);
      // Repeated swipes keep scrolling, whatever passes under the finger.
      const canDrag = numberOfPointers === 1 && !hasStoppedMomentum;
      const target = canDrag && findDragTarget(getScene(controller), point, selectedClip, loop);
      if (target) startDrag(controller, target, start);
      const scrollMode = Math.abs(x - start.x) >= Math.abs(y - start.y) ? 'scrollX' : 'scrollY';
      setMode(touch, target ? 'drag' : scrollMode);
    })
    .onChange(({ x, y, changeX, changeY }) => {
      'worklet';
      const { mode } = touch.get();
      if (mode === 'drag') moveDrag(controller, { x, y });
      else if (mode === 'scrollY') scrollBy(viewport, limits, 0, -changeY);
      else scrollBy(viewport, limits, -changeX, 0);
    })
    .onEnd(({ velocityX, velocityY }, hasSucceeded) => {
      'worklet';
      const { mode } = touch.get();
      endDrag(controller, hasSucceeded);
      if (mode === 'scrollX') startMomentumX(viewport, limits, velocityX);
      if (mode === 'scrollY') startMomentumY(viewport, limits, velocityY);
    })
    .onFinalize(() => {
      'worklet';
      const { mode } = touch.get();
      endDrag(controller, false);
      viewport.followResumeMs.set(mode === 'undecided' ? 0 : Date.now() + FOLLOW_PAUSE_MS);
    });
}

function createPinch({ controller, touch }: TimelineGestureOptions) {
  const { viewport, limits } = controller;
  return Gesture.Pinch()
    .onStart(() => {
      'worklet';
      endDrag(controller, false);
      setMode(touch, 'pinch');
      viewport.isPinching.set(true);
    })
    .onChange(({ scaleChange, focalX }) => {
      'worklet';
      zoomBy(viewport, limits, scaleChange, focalX);
    })
    .onFinalize(() => {
      'worklet';
      viewport.isPinching.set(false);
    });
}

function createHold({ controller, touch, onHoldEmptyLane }: TimelineGestureOptions) {
  return Gesture.LongPress()
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(TOUCH_SLOP)
    .onStart(() => {
      'worklet';
      const { start, mode } = touch.get();
      if (mode !== 'undecided') return;
      const point = getTimelinePoint(controller.viewport, start);
      const target = getItemTarget(controller, point);
      scheduleOnRN(playSelectionHaptic);
      if (!target) return;
      setMode(touch, 'drag');
      startDrag(controller, target, start);
    })
    .onEnd((_event, hasSucceeded) => {
      'worklet';
      const { start, mode } = touch.get();
      if (!hasSucceeded || mode !== 'undecided') return;
      const point = getTimelinePoint(controller.viewport, start);
      scheduleOnRN(onHoldEmptyLane, snapPoint(controller, point));
    });
}

function createTap({ controller, touch, onTap }: TimelineGestureOptions) {
  return Gesture.Tap()
    .maxDuration(HOLD_DURATION_MS)
    .maxDistance(TOUCH_SLOP)
    .onStart(({ x, y }) => {
      'worklet';
      const { mode, hasStoppedMomentum } = touch.get();
      if (mode !== 'undecided' || hasStoppedMomentum) return;
      const point = getTimelinePoint(controller.viewport, { x, y });
      scheduleOnRN(onTap, snapPoint(controller, point), getItemTarget(controller, point));
    });
}

/** Everything that a finger does on the ruler and the lanes. It all runs on the UI thread. */
export function createTimelineGesture(options: TimelineGestureOptions) {
  return Gesture.Simultaneous(
    createPan(options),
    createPinch(options),
    createHold(options),
    createTap(options),
  );
}

/** Scrolls the lanes from the track headers, whose knobs take a drag first. */
export function createHeaderGesture(viewport: Viewport, limits: ScrollLimits) {
  return Gesture.Pan()
    .activeOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onChange(({ changeY }) => {
      'worklet';
      scrollBy(viewport, limits, 0, -changeY);
    })
    .onEnd(({ velocityY }) => {
      'worklet';
      startMomentumY(viewport, limits, velocityY);
    });
}
