import { addVoice, setBaseRate } from '@/domain/patch/edits';
import { createDefaultPatch } from '@/domain/patch/patches';
import { removeClip, setClipGain } from '@/domain/project/clipEdits';

import { buildClip, buildProject, buildRateCurve } from '../../../../test/compose/projects';
import { startSession } from '../../../../test/compose/stores';
import { createClipDocument } from '../clipDocument';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const startWithTwoClips = () => startSession(buildProject([[buildClip(0, 4), buildClip(8, 6)]]));

describe('playback', () => {
  it('sends an edit to the engine while the project plays', async () => {
    const { session, playback, engineModule, edit } = await startWithTwoClips();
    await playback.getState().play(session.getSource());
    edit((project) => setClipGain(project, 'clip-0', -9));
    expect(engineModule.getCalls('update')).toHaveLength(1);
  });

  it.each(['stopped', 'playing'])(
    'keeps the %s playhead on its beat when the tempo changes',
    async (state) => {
      const { session, playback, edit } = await startWithTwoClips();
      session.seek(6);
      if (state === 'playing') await playback.getState().play(session.getSource());
      edit((project) => ({ ...project, tempoBpm: 60 }));
      expect(session.getPlayheadBeat()).toBe(6);
    },
  );

  it('keeps "Follow" as it is through an undo', async () => {
    const { session, edit } = await startWithTwoClips();
    edit((project) => setClipGain(project, 'clip-0', -9));
    session.setFollowPlayhead(false);
    session.history.getState().undo();
    expect(session.getProject().followPlayhead).toBe(false);
  });
});

describe('the loop', () => {
  const getLoop = (session) => session.getSource().content.loop;

  it('takes the span of the selected clip', async () => {
    const { session } = await startWithTwoClips();
    session.selection.setState({ selectedId: 'clip-8' });
    session.toggleLoop();
    expect(getLoop(session)).toEqual({ startBeat: 8, endBeat: 14 });
  });

  it('otherwise takes two bars from the playhead’s bar', async () => {
    const { session } = await startWithTwoClips();
    session.seek(6);
    session.toggleLoop();
    expect(getLoop(session)).toEqual({ startBeat: 4, endBeat: 12 });
  });

  it('brings the playhead inside', async () => {
    const { session } = await startWithTwoClips();
    session.selection.setState({ range: { startBeat: 8, endBeat: 12 }, isLooping: true });
    expect(session.getPlayheadBeat()).toBe(8);
  });

  it('turns off when playback is sent outside it', async () => {
    const { session, playback } = await startWithTwoClips();
    session.toggleLoop();
    await playback.getState().play(session.getSource());
    session.seek(20);
    expect([getLoop(session), session.getPlayheadBeat()]).toEqual([null, 20]);
  });

  it('ends with a project that has become shorter', async () => {
    const { session, edit } = await startWithTwoClips();
    session.selection.setState({ range: { startBeat: 8, endBeat: 30 }, isLooping: true });
    edit((project) => ({ ...project, lengthBeats: 16 }));
    expect(getLoop(session)).toEqual({ startBeat: 8, endBeat: 16 });
  });
});

describe('a clip as a patch document', () => {
  async function openDocument(clips) {
    const app = await startSession(buildProject([clips]));
    const onRefuse = jest.fn();
    const getClips = () => app.session.getProject().tracks[0].clips;
    return {
      ...app,
      onRefuse,
      getClips,
      patchDocument: createClipDocument(app.session, clips[0], onRefuse),
    };
  }

  it('edits only its own clip', async () => {
    const { patchDocument, getClips } = await openDocument([buildClip(0, 4), buildClip(4, 4)]);
    patchDocument.edit(addVoice);
    expect(getClips().map((clip) => clip.patch.voices.length)).toEqual([2, 1]);
  });

  it('makes a gesture one undo step of the project', async () => {
    const { patchDocument, session } = await openDocument([buildClip(0, 4)]);
    patchDocument.beginGesture();
    [3, 4, 5].forEach((rateHz) => patchDocument.edit((patch) => setBaseRate(patch, rateHz)));
    patchDocument.endGesture();
    session.history.getState().undo();
    expect(patchDocument.getPatch().baseRateHz).toBe(2);
  });

  it('shows the tempo’s rate for a clip that follows it, and stores the patch’s own', async () => {
    const { patchDocument, getClips } = await openDocument([buildClip(0, 4, { pulsesPerBeat: 3 })]);
    patchDocument.edit(addVoice);
    expect([patchDocument.getPatch().baseRateHz, getClips()[0].patch.baseRateHz]).toEqual([6, 2]);
  });

  it('ignores an edit after its clip is gone', async () => {
    const { patchDocument, getClips, edit } = await openDocument([buildClip(0, 4)]);
    edit((project) => removeClip(project, 'clip-0'));
    patchDocument.edit(addVoice);
    expect(getClips()).toEqual([]);
  });

  it('reports a recording that exceeds the project’s limit', async () => {
    const rateCurve = buildRateCurve(2000);
    const fullClips = Array.from({ length: 25 }, (_, index) =>
      buildClip(4 + index, 1, { patch: { ...createDefaultPatch(), rateCurve } }),
    );
    const { patchDocument, onRefuse } = await openDocument([buildClip(0, 4), ...fullClips]);
    patchDocument.edit((patch) => ({ ...patch, rateCurve }));
    expect(onRefuse).toHaveBeenCalledWith(expect.stringContaining('50,000'));
  });
});
