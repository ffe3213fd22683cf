import fc from 'fast-check';

import { parseProjectFile, serializeProjectFile } from '@/export/projectFile';
import { createHistoryStore } from '@/store/historyStore';

import { applyRandomEdit, editSequenceArbitrary } from '../../../../test/compose/editArbitraries';
import { createDemoProject } from '../demoProject';
import { getClipEndBeat } from '../mixing';
import { getLastClipEndBeat } from '../projects';
import { convertBeatsToSeconds } from '../time';

const PARAMETERS = { seed: 3, numRuns: 150 };
const initialProject = createDemoProject();

/** Asserts `holds` after every edit of every sequence. */
function assertInvariant(holds) {
  const property = fc.property(editSequenceArbitrary, (edits) => {
    let project = initialProject;
    return edits.every((edit) => holds((project = applyRandomEdit(project, edit))));
  });
  fc.assert(property, PARAMETERS);
}

const listClips = (project) => project.tracks.flatMap((track) => track.clips);

describe('after any sequence of edits', () => {
  it('no clips overlap', () => {
    assertInvariant(({ tracks }) =>
      tracks.every(({ clips }) =>
        clips.every(
          (clip, index) => clip.startBeat >= (index === 0 ? 0 : getClipEndBeat(clips[index - 1])),
        ),
      ),
    );
  });

  it('fades fit their clip', () => {
    assertInvariant((project) =>
      listClips(project).every(
        ({ fadeInBeats, fadeOutBeats, lengthBeats }) =>
          Math.min(fadeInBeats, fadeOutBeats) >= 0 && fadeInBeats + fadeOutBeats <= lengthBeats,
      ),
    );
  });

  it('no two clips share a patch', () => {
    assertInvariant(
      (project) =>
        new Set(listClips(project).map((clip) => clip.patch.id)).size === listClips(project).length,
    );
  });

  it('rate points increase strictly', () => {
    assertInvariant(({ ratePoints }) =>
      ratePoints.every((point, index) => index === 0 || point.beat > ratePoints[index - 1].beat),
    );
  });

  it('the project holds its last clip and lasts 2 hours at most', () => {
    assertInvariant(
      (project) =>
        getLastClipEndBeat(project) <= project.lengthBeats &&
        convertBeatsToSeconds(project.lengthBeats, project.tempoBpm) <= 7200,
    );
  });

  it('the project’s file can be imported again', () => {
    const property = fc.property(editSequenceArbitrary, (edits) => {
      const text = serializeProjectFile(edits.reduce(applyRandomEdit, initialProject));
      expect(parseProjectFile(text)).toMatchObject({ ok: true });
    });
    fc.assert(property, PARAMETERS);
  });

  it('undoing all of them restores the start', () => {
    const initialJson = JSON.stringify(initialProject);
    const property = fc.property(editSequenceArbitrary, (edits) => {
      const history = createHistoryStore(initialProject);
      edits.forEach((edit) => history.getState().edit((project) => applyRandomEdit(project, edit)));
      edits.forEach(() => history.getState().undo());
      expect(JSON.stringify(history.getState().present)).toBe(initialJson);
    });
    fc.assert(property, PARAMETERS);
  });
});
