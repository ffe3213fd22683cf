import fc from 'fast-check';

import { createId } from '@/domain/common/id';
import { addVoice } from '@/domain/patch/edits';
import { FACTORY_PRESETS } from '@/domain/patch/factoryPresets';
import * as clipEdits from '@/domain/project/clipEdits';
import { CLIP_HANDLES } from '@/domain/project/clipTiming';
import { setLength, setTempo } from '@/domain/project/projects';
import * as rateLane from '@/domain/project/rateLane';
import * as trackEdits from '@/domain/project/trackEdits';

const pickItem = (items, index) => items[index % items.length];

/** Each edit picks its subject by `index`, so that any sequence applies to any project. */
const EDITS = {
  addTrack: ({ project }) => trackEdits.addTrack(project),
  removeTrack: ({ project, track }) => track && trackEdits.removeTrack(project, track.id),
  moveTrack: ({ project, track, trackIndex }) =>
    track && trackEdits.moveTrack(project, track.id, trackIndex),
  muteTrack: ({ project, track }) =>
    track && trackEdits.updateTrack(project, track.id, { mute: !track.mute }),
  insertClip: ({ project, track, index, beat }) =>
    track &&
    clipEdits.insertClip(
      project,
      track.id,
      clipEdits.createClip(project, pickItem(FACTORY_PRESETS, index), beat),
    ),
  duplicateClip: ({ project, track, clip }) =>
    clip && clipEdits.insertClip(project, track.id, clipEdits.createDuplicate(clip)),
  moveClip: ({ project, clip, trackIndex, beat }) =>
    clip && clipEdits.moveClip(project, clip.id, trackIndex, beat),
  moveHandle: ({ project, clip, handle, beat }) =>
    clip && clipEdits.moveClipHandle(project, clip.id, handle, beat),
  moveHandleInside: ({ project, clip, handle, innerBeat }) =>
    clip && clipEdits.moveClipHandle(project, clip.id, handle, innerBeat),
  splitClip: ({ project, clip, innerBeat }) =>
    clip && clipEdits.splitClip(project, clip.id, innerBeat),
  removeClip: ({ project, clip }) => clip && clipEdits.removeClip(project, clip.id),
  setGain: ({ project, clip, fraction }) =>
    clip && clipEdits.setClipGain(project, clip.id, 6 - 66 * fraction),
  toggleFollowTempo: ({ project, clip }) =>
    clip && clipEdits.setPulsesPerBeat(project, clip.id, clip.pulsesPerBeat ? undefined : 1 / 3),
  editPatch: ({ project, clip }) =>
    clip && clipEdits.setClipPatch(project, clip.id, addVoice(clip.patch)),
  addRatePoint: ({ project, beat, fraction }) =>
    rateLane.addRatePoint(project, { id: createId(), beat, multiplier: 9 * fraction }),
  moveRatePoint: ({ project, point, beat, fraction }) =>
    point && rateLane.moveRatePoint(project, point.id, { beat, multiplier: 9 * fraction }),
  setRatePointBeat: ({ project, point, beat }) =>
    point && rateLane.setRatePointBeat(project, point, beat),
  removeRatePoint: ({ project, point }) => point && rateLane.removeRatePoint(project, point.id),
  setTempo: ({ project, fraction }) => setTempo(project, 20 + 280 * fraction),
  setLength: ({ project, beat }) => setLength(project, 4 + Math.abs(beat)),
};

/** Fractions in hundredths of a percent, most of which binary floating point cannot hold. */
const fractionArbitrary = fc.integer({ min: 0, max: 10_000 }).map((value) => value / 10_000);

export const editSequenceArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(EDITS)),
    index: fc.nat(50),
    trackIndex: fc.nat(7),
    handle: fc.constantFrom(...CLIP_HANDLES),
    fraction: fractionArbitrary,
    beat: fc.oneof(
      { weight: 9, arbitrary: fractionArbitrary.map((value) => value * 130 - 10) },
      { weight: 1, arbitrary: fractionArbitrary.map((value) => value * 40_000) },
    ),
  }),
  { minLength: 10, maxLength: 60, size: 'max' },
);

/** A refused edit, or one without a subject, returns `project`. */
export function applyRandomEdit(project, edit) {
  const { name, index, fraction } = edit;
  const clip = pickItem(
    project.tracks.flatMap((track) => track.clips),
    index,
  );
  const outcome = EDITS[name]({
    ...edit,
    project,
    clip,
    track: pickItem(project.tracks, index),
    point: pickItem(project.ratePoints, index),
    innerBeat: clip && clip.startBeat + clip.lengthBeats * fraction,
  });
  if (!outcome || outcome.ok === false) return project;
  return outcome.ok ? outcome.value : outcome;
}
