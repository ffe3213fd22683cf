import { createStore, type StoreApi, useStore } from 'zustand';

import { RATE_RANGE_HZ } from '@/constants/limits';
import { clamp } from '@/domain/common/math';
import { setBaseRate } from '@/domain/patch/edits';
import { getInitialRateHz } from '@/domain/patch/patches';
import {
  createGlide,
  getCurveRateHz,
  getGlideTargetHz,
  GLIDE_DURATION_SECONDS,
  RateRecorder,
} from '@/domain/patch/rateCurves';
import type { Patch, RateCurvePoint } from '@/domain/patch/types';

import { createRequiredContext } from '../createStoreContext';
import { createThrottledStore, type ReadonlyStore } from '../createThrottledStore';
import type { PatchDocument, PatchTransport } from './types';

const ASSUMED_SAMPLE_RATE = 48_000;

export interface PatchEditorState extends Pick<
  PatchDocument,
  'edit' | 'beginGesture' | 'endGesture'
> {
  /** The document's current value. */
  patch: Patch;
  /** The glide in progress. It sounds in place of the patch's rate, and ends as one edit. */
  glide: RateCurvePoint[] | null;
  isRecording: boolean;
  /** The rate that a glide or rate curve has reached while it plays. */
  liveRateHz: number | null;
  sampleRate: number;
  /** The number of knobs and sliders that are being dragged. */
  gestureCount: number;

  /** Sets a fixed rate, taking over from a glide or a rate curve. */
  setRate(rateHz: number): void;
  toggleGlide(): Promise<void>;
  startRecording(): Promise<void>;
  /** Returns whether there was a movement to keep as the patch's rate curve. */
  stopRecording(): boolean;
  replayCurve(): void;
  /** Tells the editor what the engine plays; null when it has stopped playing this patch. */
  reportPlayback(playback: { rateHz: number; sampleRate: number } | null): void;
  /** Detaches the editor from its document. */
  dispose(): void;
}

export interface PatchEditorStore extends StoreApi<PatchEditorState> {
  /** What components render. The engine follows the store itself, without delay. */
  throttled: ReadonlyStore<PatchEditorState>;
}

/** The base rate that the editor shows. */
export function selectRateHz(state: PatchEditorState): number {
  return state.liveRateHz ?? state.glide?.[0]?.rateHz ?? getInitialRateHz(state.patch);
}

/** The patch that the engine should play. */
export function getSoundingPatch({ patch, glide }: PatchEditorState): Patch {
  return glide ? { ...patch, rateCurve: glide } : patch;
}

interface Recording {
  recorder: RateRecorder;
  startMs: number;
  /** Restored if nothing is recorded. */
  previousCurve: RateCurvePoint[] | undefined;
}

const getSecondsSince = (timeMs: number) => (Date.now() - timeMs) / 1000;

export function createPatchEditorStore(
  patchDocument: PatchDocument,
  transport: PatchTransport,
): PatchEditorStore {
  let glideStartMs = 0;
  let glideTimer: ReturnType<typeof setTimeout> | undefined;
  let recording: Recording | null = null;

  const store = createStore<PatchEditorState>((set, get) => {
    function getCurrentRateHz(): number {
      const { glide } = get();
      return glide ? getCurveRateHz(glide, getSecondsSince(glideStartMs)) : selectRateHz(get());
    }

    function clearGlide() {
      clearTimeout(glideTimer);
      set({ glide: null, liveRateHz: null });
    }

    /** Ends a glide or rate curve at the rate that it has reached. */
    function holdCurrentRate() {
      get().setRate(getCurrentRateHz());
    }

    const unsubscribe = patchDocument.subscribe(() => {
      const previous = get().patch;
      const patch = patchDocument.getPatch();
      if (patch === previous) return;
      set({ patch });
      const hasNewRate =
        patch.baseRateHz !== previous.baseRateHz || patch.rateCurve !== previous.rateCurve;
      if (hasNewRate) clearGlide();
    });

    return {
      patch: patchDocument.getPatch(),
      glide: null,
      isRecording: false,
      liveRateHz: null,
      sampleRate: ASSUMED_SAMPLE_RATE,
      gestureCount: 0,
      edit: patchDocument.edit,

      beginGesture() {
        patchDocument.beginGesture();
        set({ gestureCount: get().gestureCount + 1 });
      },

      endGesture() {
        patchDocument.endGesture();
        set({ gestureCount: Math.max(0, get().gestureCount - 1) });
      },

      setRate(requestedRateHz) {
        const rateHz = clamp(requestedRateHz, RATE_RANGE_HZ);
        if (recording) {
          const timeSeconds = getSecondsSince(recording.startMs);
          if (get().glide) recording.recorder.rampTo(timeSeconds, getCurrentRateHz());
          recording.recorder.moveTo(timeSeconds, rateHz);
        }
        patchDocument.edit((patch) => setBaseRate(patch, rateHz));
        clearGlide();
      },

      async toggleGlide() {
        if (get().glide) return holdCurrentRate();
        if (!(await transport.ensurePlaying()) || get().glide) return;
        const fromHz = getCurrentRateHz();
        const toHz = getGlideTargetHz(fromHz);
        recording?.recorder.moveTo(getSecondsSince(recording.startMs), fromHz);
        glideStartMs = Date.now();
        glideTimer = setTimeout(() => get().setRate(toHz), GLIDE_DURATION_SECONDS * 1000);
        set({ glide: createGlide(fromHz, toHz) });
      },

      async startRecording() {
        if (!(await transport.ensurePlaying()) || recording) return;
        const previousCurve = get().patch.rateCurve;
        // A take is one undo step, from the earlier curve to the new one.
        patchDocument.beginGesture();
        set({ isRecording: true });
        if (!get().glide) holdCurrentRate();
        const recorder = new RateRecorder(getCurrentRateHz());
        recording = { recorder, startMs: Date.now(), previousCurve };
      },

      stopRecording() {
        if (!recording) return false;
        if (get().glide) holdCurrentRate();
        const recordedCurve = recording.recorder.createCurve();
        const rateCurve = recordedCurve ?? recording.previousCurve;
        recording = null;
        if (rateCurve) patchDocument.edit((patch) => ({ ...patch, rateCurve }));
        patchDocument.endGesture();
        set({ isRecording: false });
        return recordedCurve !== null;
      },

      replayCurve() {
        clearGlide();
        transport.restart();
      },

      reportPlayback(playback) {
        const { glide, patch } = get();
        if (playback) {
          const liveRateHz = glide || patch.rateCurve ? playback.rateHz : null;
          const { sampleRate } = playback;
          if (liveRateHz !== get().liveRateHz || sampleRate !== get().sampleRate)
            set({ liveRateHz, sampleRate });
          return;
        }
        if (glide) holdCurrentRate();
        get().stopRecording();
        set({ liveRateHz: null });
      },

      dispose() {
        get().stopRecording();
        clearTimeout(glideTimer);
        unsubscribe();
      },
    };
  });

  return { ...store, throttled: createThrottledStore(store, (state) => state.gestureCount > 0) };
}

export const [PatchEditorContext, usePatchEditorStore] =
  createRequiredContext<PatchEditorStore>('PatchEditorStore');

export function usePatchEditor<Selected>(selector: (state: PatchEditorState) => Selected) {
  return useStore(usePatchEditorStore().throttled, selector);
}
