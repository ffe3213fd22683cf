import { useStoreWithEqualityFn } from 'zustand/traditional';

import { findChord, summarizeRatios } from '@/domain/music/chords';
import { getIntervalName } from '@/domain/music/intervals';
import { formatRatio, getRatioValue } from '@/domain/music/ratios';
import { getToneBlend } from '@/domain/music/rings';
import type { Patch } from '@/domain/patch/types';
import { selectRateHz, usePatchEditorStore } from '@/store/patchEditor/patchEditorStore';

import { PulseRings } from '../rings/PulseRings';
import type { Motion } from '../rings/RingMotion';

interface EditorRingsProps {
  size: number;
  motion: Motion;
  /** Replaces the editor's rate, for a patch that follows a tempo. */
  baseRateHz?: number;
}

interface RingInput {
  patch: Patch;
  rateHz: number;
}

/** Everything that changes the drawing. A level, a pan or a small change of rate does not. */
function getDrawingKey({ patch, rateHz }: RingInput): string {
  const voiceKeys = patch.voices.map((voice) =>
    [formatRatio(voice), voice.muted, getToneBlend(rateHz * getRatioValue(voice))].join(),
  );
  return [patch.voicing, ...voiceKeys].join(' ');
}

function getLabels({ voices, voicing }: Patch) {
  const [firstVoice] = voices;
  if (firstVoice && voices.length === 1) {
    return { title: formatRatio(firstVoice), subtitle: getIntervalName(firstVoice) };
  }
  return { title: summarizeRatios(voices), subtitle: findChord(voices, voicing)?.name };
}

export function EditorRings({ size, motion, baseRateHz }: EditorRingsProps) {
  const { patch, rateHz } = useStoreWithEqualityFn(
    usePatchEditorStore().throttled,
    (state) => ({ patch: state.patch, rateHz: baseRateHz ?? selectRateHz(state) }),
    (previous, next) => getDrawingKey(previous) === getDrawingKey(next),
  );
  return (
    <PulseRings
      voices={patch.voices}
      baseRateHz={rateHz}
      size={size}
      motion={motion}
      {...getLabels(patch)}
    />
  );
}
