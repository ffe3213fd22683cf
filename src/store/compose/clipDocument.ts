import { type Result, succeed } from '@/domain/common/result';
import { setBaseRate } from '@/domain/patch/edits';
import type { Patch } from '@/domain/patch/types';
import { findClip, setClipPatch, setPulsesPerBeat } from '@/domain/project/clipEdits';
import { getTempoRateHz } from '@/domain/project/clipPhase';
import type { Clip, Project } from '@/domain/project/types';

import type { PatchDocument } from '../patchEditor/types';
import type { ProjectSession } from './projectSession';

/** The patch as it sounds: a clip that follows the tempo shows the rate that the tempo gives it. */
function getShownPatch(clip: Clip, tempoBpm: number): Patch {
  const tempoRateHz = getTempoRateHz(clip, tempoBpm);
  return tempoRateHz === null ? clip.patch : setBaseRate(clip.patch, tempoRateHz);
}

/** A change of rate ends "Follow tempo"; any other edit keeps the rate that the patch stores. */
function storePatch(project: Project, clip: Clip, shown: Patch, edited: Patch): Result<Project> {
  if (edited === shown) return succeed(project);
  if (edited.baseRateHz !== shown.baseRateHz || edited.rateCurve !== shown.rateCurve) {
    return setClipPatch(setPulsesPerBeat(project, clip.id, undefined), clip.id, edited);
  }
  const { baseRateHz, rateCurve } = clip.patch;
  return setClipPatch(project, clip.id, { ...edited, baseRateHz, ...(rateCurve && { rateCurve }) });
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
    const result = storePatch(session.getProject(), clip, shown, change(shown));
    if (result.ok) edit(() => result.value);
    else onRefuse(result.message);
  }

  const { subscribe } = session.history;
  return { getPatch, subscribe, edit: editPatch, beginGesture, endGesture };
}
