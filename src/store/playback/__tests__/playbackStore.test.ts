import { createTestStores } from '../../../../test/support/createTestStores';

const project = { id: 'p', tempoBpm: 120, lengthBeats: 16, tracks: [], ratePoints: [] };
const projectSource = {
  id: 'project:p',
  title: 'Piece',
  subtitle: '',
  content: { kind: 'arrangement', project, loop: null },
};

let stores;
let engineModule;
const getPlayback = () => stores.playback.getState();
const getLastStartSeconds = () => engineModule.getCalls('start').at(-1)[1];

beforeEach(async () => {
  stores = await createTestStores();
  engineModule = stores.engineModule;
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('starting a source replaces the one that plays', async () => {
  await getPlayback().play(stores.lab.getSource());
  await getPlayback().play(projectSource);
  expect(getPlayback().playingSource).toBe(projectSource);
});

test('a stop while the output opens cancels the start', async () => {
  const start = getPlayback().play(projectSource);
  getPlayback().stop();
  expect(await start).toBe(false);
  expect(engineModule.getCalls('start')).toEqual([]);
});

test('a project resumes where it was stopped', async () => {
  await getPlayback().play(projectSource);
  engineModule.state.positionSeconds = 3;
  getPlayback().stop();
  await getPlayback().play(projectSource);
  expect(getLastStartSeconds()).toBe(3);
});

test('a project that has played to its end stops and returns to its start', async () => {
  await getPlayback().play(projectSource);
  Object.assign(engineModule.state, { isPlaying: false, positionSeconds: 8 });
  jest.advanceTimersByTime(200);
  expect(getPlayback()).toMatchObject({ playingSource: null, resumePositions: { 'project:p': 0 } });
});

test('a looping project starts inside its loop', async () => {
  const loop = { startBeat: 4, endBeat: 8 };
  await getPlayback().play({ ...projectSource, content: { ...projectSource.content, loop } });
  expect(getLastStartSeconds()).toBe(2);
});

test('the output is released once the tails have decayed', async () => {
  await getPlayback().play(projectSource);
  getPlayback().stop();
  expect(engineModule.state.isOutputOpen).toBe(true);
  jest.advanceTimersByTime(200);
  expect(engineModule.state.isOutputOpen).toBe(false);
});

test('an interruption stops playback and keeps the position', async () => {
  await getPlayback().play(projectSource);
  engineModule.state.positionSeconds = 5;
  engineModule.interrupt();
  expect(getPlayback()).toMatchObject({ playingSource: null, resumePositions: { 'project:p': 5 } });
});

describe('a busy output', () => {
  beforeEach(async () => {
    getPlayback().seek(projectSource.id, 5);
    engineModule.state.isBusy = true;
    await getPlayback().play(projectSource);
  });

  test('leaves the source stopped and offers it for a retry', () => {
    expect(getPlayback()).toMatchObject({ playingSource: null, failedSource: projectSource });
  });

  test('plays from the kept position on a retry', async () => {
    engineModule.state.isBusy = false;
    await getPlayback().play(getPlayback().failedSource);
    expect(getPlayback().failedSource).toBeNull();
    expect(getLastStartSeconds()).toBe(5);
  });
});

test('the transport returns to the Lab when its source is released', () => {
  getPlayback().cue(projectSource);
  getPlayback().release(projectSource.id);
  expect(getPlayback().cuedSource.id).toBe('lab');
});

test('a new buffer size reopens the running output', async () => {
  await getPlayback().play(projectSource);
  stores.settings.getState().setSetting('bufferFrames', 512);
  expect(engineModule.getCalls('openOutput')).toEqual([[256], [512]]);
});
