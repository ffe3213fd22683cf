import { setBaseRate } from '@/domain/patch/edits';
import type { Patch } from '@/domain/patch/types';
import { findClip, setClipPatch } from '@/domain/project/clipEdits';
import { getTempoRateHz } from '@/domain/project/clipPhase';
import type { Clip } from '@/domain/project/types';

import type { PatchDocument } from '../patchEditor/types';
import type { ProjectSession } from './projectSession';

/** The patch as it sounds: a clip that follows the tempo shows the rate that the tempo gives it. */
function getShownPatch(clip: Clip, tempoBpm: number): Patch {
  const tempoRateHz = getTempoRateHz(clip, tempoBpm);
  return tempoRateHz === null ? clip.patch : setBaseRate(clip.patch, tempoRateHz);
}

/** While a clip follows the tempo, its patch keeps its own rate for when that is turned off. */
function getStoredPatch(clip: Clip, edited: Patch): Patch {
  if (clip.pulsesPerBeat === undefined) return edited;
  const { baseRateHz, rateCurve } = clip.patch;
  return { ...edited, baseRateHz, ...(rateCurve && { rateCurve }) };
}

/**
 * A clip's patch as a document on the project's history. It keeps the last value if an undo removes
 * the clip. `onRefuse` receives the message of an edit that exceeds a limit.
 */
export function createClipDocument(
  session: ProjectSession,
  initialClip: Clip,
  onRefuse: (message: string) => void,
): PatchDocument {
  const { edit, beginGesture, endGesture } = session.history.getState();
  let clip = initialClip;
  let { tempoBpm } = session.getProject();
  let shownPatch = getShownPatch(clip, tempoBpm);

  function getPatch(): Patch {
    const project = session.getProject();
    const currentClip = findClip(project, clip.id)?.clip ?? clip;
    if (currentClip !== clip || project.tempoBpm !== tempoBpm) {
      clip = currentClip;
      tempoBpm = project.tempoBpm;
      shownPatch = getShownPatch(clip, tempoBpm);
    }
    return shownPatch;
  }

  function editPatch(change: (patch: Patch) => Patch) {
    const shown = getPatch();
    const edited = change(shown);
    if (edited === shown) return;
    const result = setClipPatch(session.getProject(), clip.id, getStoredPatch(clip, edited));
    if (result.ok) edit(() => result.value);
    else onRefuse(result.message);
  }

  const { subscribe } = session.history;
  return { getPatch, subscribe, edit: editPatch, beginGesture, endGesture };
}
