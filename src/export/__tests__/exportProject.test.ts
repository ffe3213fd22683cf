import { createAudioEngine } from '@/audio/createAudioEngine';

import { createFakeEngineModule } from '../../../test/fakes/fakeEngineModule';
import { FakeFileService } from '../../../test/fakes/FakeFileService';
import { exportProject } from '../exportProject';
import { serializeProjectFile } from '../projectFile';
import {
  createClip,
  createOneClipProject,
  createProject,
  createRequest,
  createTrack,
  createVoice,
} from './projectFixtures';

/** 10 s: 2,880,044 bytes in four chunks. */
const PROJECT = createOneClipProject({ lengthBeats: 20 });

function setUp() {
  const module = createFakeEngineModule();
  const storage = new FakeFileService();
  const runExport = (request = createRequest(PROJECT), options = {}) =>
    exportProject(request, {
      engine: createAudioEngine(module),
      storage,
      fileName: 'Study.wav',
      ...options,
    });
  return { module, storage, runExport };
}

function createCancellingOptions() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}

describe('success', () => {
  test('leaves exactly one file', async () => {
    const { storage, runExport } = setUp();
    expect(await runExport()).toMatchObject({ status: 'saved', file: { byteCount: 2_880_044 } });
    expect(storage.listFiles()).toEqual(['cache/Study.wav']);
  });

  test('each chunk is written before the next is rendered', async () => {
    const { module, storage, runExport } = setUp();
    const steps = [];
    const onProgress = () =>
      steps.push([module.getCalls('readExport').length, storage.getFreeBytes()]);
    await runExport(undefined, { onProgress });
    expect(steps.map(([readCount]) => readCount)).toEqual([1, 2, 3, 4]);
    expect(new Set(steps.map(([, freeBytes]) => freeBytes)).size).toBe(4);
  });

  test('progress rises to 1', async () => {
    const fractions = [];
    await setUp().runExport(undefined, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions.map((fraction) => Math.round(fraction * 100))).toEqual([27, 55, 82, 100]);
  });

  test('a project file holds the project, even without clips', async () => {
    const { storage, runExport } = setUp();
    const project = createProject([], { name: 'Étude' });
    const { file } = await runExport(createRequest(project, { format: 'project' }));
    expect(storage.readFile(file.uri).toString()).toBe(serializeProjectFile(project));
  });
});

describe('cancel', () => {
  test('leaves no file', async () => {
    const { storage, runExport } = setUp();
    expect(await runExport(undefined, createCancellingOptions())).toEqual({ status: 'cancelled' });
    expect(storage.listFiles()).toEqual([]);
  });

  test('ends the render and releases its engine', async () => {
    const { module, runExport } = setUp();
    await runExport(undefined, createCancellingOptions());
    expect(module.calls.map((call) => call.name)).toEqual([
      'createExport',
      'readExport',
      'destroyExport',
    ]);
  });

  test('keeps an earlier file of the same name', async () => {
    const { storage, runExport } = setUp();
    const { file } = await runExport();
    await runExport(undefined, createCancellingOptions());
    expect(storage.readFile(file.uri)).toHaveLength(2_880_044);
  });
});

describe('storage', () => {
  test('low space is reported with the space needed, before any rendering', async () => {
    const { module, storage, runExport } = setUp();
    storage.conditions.capacityBytes = 1_000_000;
    expect((await runExport()).problem).toEqual({
      title: 'Not enough storage',
      message: 'This export needs 2.9 MB.\nFree up 1.9 MB and try again.',
    });
    expect(module.calls).toEqual([]);
  });

  test('the space needed includes the longest reverb tail', async () => {
    const { storage, runExport } = setUp();
    storage.conditions.capacityBytes = 1_000_000;
    const project = createOneClipProject({ patch: { reverbType: 'hall' } });
    expect((await runExport(createRequest(project))).problem.message).toContain('needs 4.9 MB');
  });

  test('a disk that fills meanwhile is reported as full, and leaves no file', async () => {
    const { storage, runExport } = setUp();
    const onProgress = () => (storage.conditions.capacityBytes = 1_000_000);
    expect((await runExport(undefined, { onProgress })).problem.title).toBe('Not enough storage');
    expect(storage.listFiles()).toEqual([]);
  });

  test('a write error leaves only the earlier file of the same name', async () => {
    const { storage, runExport } = setUp();
    const { file } = await runExport();
    storage.conditions.failWritesAfterBytes = 1_000_000;
    expect((await runExport()).problem.title).toBe('Export failed');
    expect(storage.listFiles()).toEqual([file.uri]);
    expect(storage.readFile(file.uri)).toHaveLength(2_880_044);
  });
});

describe.each(['wav', 'midi'])('an empty %s export is explained', (format) => {
  const mutedClip = createClip({ patch: { voices: [createVoice('1/1', { muted: true })] } });

  test.each([
    ['no clips', [createTrack([])], null, 'Nothing to export yet'],
    [
      'no clip in the range',
      [createTrack()],
      { startBeat: 4, endBeat: 8 },
      'Nothing in this range',
    ],
    ['a muted track', [createTrack(undefined, { mute: true })], null, 'Everything is muted'],
    ['only muted voices', [createTrack([mutedClip])], null, 'Everything is muted'],
    [
      'a solo on an empty track',
      [createTrack(), createTrack([], { solo: true })],
      null,
      'Everything is muted',
    ],
  ])('with %s', async (_description, tracks, range, title) => {
    const project = createProject(tracks, { lengthBeats: 8 });
    const outcome = await setUp().runExport(createRequest(project, { format, range }));
    expect(outcome).toMatchObject({ status: 'failed', problem: { title } });
  });
});

test('a MIDI export past the event limit is refused without reading to its end', async () => {
  const chunk = new Uint8Array(16_000_000);
  const module = { ...createFakeEngineModule(), readExport: async () => chunk };
  const outcome = await setUp().runExport(createRequest(PROJECT, { format: 'midi' }), {
    engine: createAudioEngine(module),
  });
  expect(outcome.problem.message).toContain('50 million events');
});
