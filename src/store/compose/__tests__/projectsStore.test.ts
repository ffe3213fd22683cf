import { setClipGain } from '@/domain/project/clipEdits';
import { createDemoProject } from '@/domain/project/demoProject';
import { createStarterProject } from '@/domain/project/starterProject';

import { buildClip, buildProject } from '../../../../test/compose/projects';
import { startSession } from '../../../../test/compose/stores';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const startWithOneClip = () => startSession(buildProject([[buildClip(0, 4)]]));
const lowerGain = (project) => setClipGain(project, 'clip-0', -9);
const getGainDb = (app) => app.projects.getState().session.getProject().tracks[0].clips[0].gainDb;
const listNames = (app) => app.projects.getState().summaries.map((summary) => summary.name);

describe('autosave', () => {
  it('reopens the last project with an edit that is one second old', async () => {
    const app = await startWithOneClip();
    app.edit(lowerGain);
    await jest.advanceTimersByTimeAsync(1000);
    expect(getGainDb(await app.restart())).toBe(-9);
  });

  it('saves an undo', async () => {
    const app = await startWithOneClip();
    app.edit(lowerGain);
    await app.flush();
    app.session.history.getState().undo();
    await app.flush();
    expect(getGainDb(await app.restart())).toBe(0);
  });

  it('saves an edit that is made while the previous one is being written', async () => {
    const app = await startWithOneClip();
    app.edit(lowerGain);
    app.databaseService.failWhen((source) => {
      if (source === 'COMMIT') app.edit((project) => setClipGain(project, 'clip-0', 0));
      return false;
    });
    await app.flush();
    await app.flush();
    expect(getGainDb(await app.restart())).toBe(0);
  });

  it('reports a failed save, and completes it once the disk has room', async () => {
    const app = await startWithOneClip();
    app.databaseService.failWhen((source) => source.includes('INTO clips'));
    app.edit(lowerGain);
    await app.flush();
    expect(app.autosave.getState().status).toBe('failed');

    app.databaseService.failWhen(() => false);
    await jest.advanceTimersByTimeAsync(5000);
    expect(getGainDb(await app.restart())).toBe(-9);
  });

  it('keeps an unsaved edit when its project is closed and reopened', async () => {
    const app = await startWithOneClip();
    app.databaseService.failWhen((source) => source.includes('INTO'));
    app.edit(lowerGain);
    app.projects.getState().addProject(createStarterProject('Other'));
    await app.projects.getState().openProject(app.session.projectId);
    expect(getGainDb(app)).toBe(-9);
  });

  it('dates a project by its last edit', async () => {
    const app = await startWithOneClip();
    await jest.advanceTimersByTimeAsync(60_000);
    app.edit(lowerGain);
    await app.flush();
    expect(app.projects.getState().summaries[0].updatedAt).toBe(Date.now());
  });

  it('keeps the tempo for the plug-in current', async () => {
    const app = await startWithOneClip();
    app.edit((project) => ({ ...project, tempoBpm: 77 }));
    expect(app.settings.getState().lastTempoBpm).toBe(77);
  });
});

describe('the project list', () => {
  it.each(['open', 'closed'])('renames a project that is %s', async (state) => {
    const app = await startWithOneClip();
    if (state === 'closed') app.projects.getState().addProject(createStarterProject('Other'));
    await app.projects.getState().renameProject(app.session.projectId, 'Renamed');
    await app.flush();
    expect(listNames(await app.restart())).toContain('Renamed');
  });

  it('keeps a rename when the project is opened at the same time', async () => {
    const app = await startWithOneClip();
    const { addProject, renameProject, openProject } = app.projects.getState();
    addProject(createStarterProject('Other'));
    const { projectId } = app.session;
    const [, session] = await Promise.all([
      renameProject(projectId, 'Renamed'),
      openProject(projectId),
    ]);
    expect(session.getProject().name).toBe('Renamed');
  });

  it('duplicates a project with its unsaved edits', async () => {
    const app = await startWithOneClip();
    app.edit(lowerGain);
    await app.projects.getState().duplicateProject(app.session.projectId);
    await app.flush();
    const copy = app.projects.getState().summaries.find(({ name }) => name === 'Test copy');
    await app.projects.getState().openProject(copy.id);
    expect(getGainDb(app)).toBe(-9);
  });

  it('does not bring a deleted project back with a pending or a late edit', async () => {
    const app = await startWithOneClip();
    app.edit(lowerGain);
    app.projects.getState().deleteProject(app.session.projectId);
    app.session.history.getState().undo();
    await app.flush();
    expect([listNames(app), listNames(await app.restart())]).toEqual([[], []]);
  });

  it('stops a playing project when it is deleted', async () => {
    const app = await startWithOneClip();
    await app.playback.getState().play(app.session.getSource());
    app.projects.getState().deleteProject(app.session.projectId);
    expect(app.engineModule.state.isPlaying).toBe(false);
  });

  it('opens one session for two simultaneous requests', async () => {
    const app = await startWithOneClip();
    const { addProject, openProject } = app.projects.getState();
    addProject(createDemoProject());
    const { projectId } = app.session;
    const [first, second] = await Promise.all([openProject(projectId), openProject(projectId)]);
    expect(second).toBe(first);
  });

  it('starts on the list when the last project is unreadable', async () => {
    const app = await startWithOneClip();
    app.databaseService.query("UPDATE patches SET voices_json = '{' WHERE kind = 'clip'");
    expect((await app.restart()).projects.getState()).toMatchObject({
      session: null,
      summaries: [{ name: 'Test' }],
    });
  });
});
