import { createAudioEngine } from '@/audio/createAudioEngine';
import { createProject, createRequest } from '@/export/__tests__/projectFixtures';

import { createFakeEngineModule } from '../../../../../test/fakes/fakeEngineModule';
import { FakeFileService } from '../../../../../test/fakes/FakeFileService';
import { createExportStore } from '../exportStore';

const REQUEST = createRequest(createProject());

function setUp({ module = createFakeEngineModule(), isAppActive = true } = {}) {
  const files = new FakeFileService();
  const engine = createAudioEngine(module);
  const store = createExportStore({ engine, files, isAppActive: () => isAppActive });
  return { files, module, ...store.getState(), getStatus: () => store.getState().status };
}

test('a finished file goes to the share sheet with its type', async () => {
  const { files, start } = setUp();
  await start(REQUEST);
  expect(files.sharedFiles).toMatchObject([{ name: 'Study.wav', mimeType: 'audio/x-wav' }]);
});

test('repeated taps start one export', async () => {
  const { module, start } = setUp();
  await Promise.all([start(REQUEST), start(REQUEST), start(REQUEST)]);
  expect(module.getCalls('createExport')).toHaveLength(1);
});

test('repeated taps open one share sheet', async () => {
  const { files, start, share } = setUp({ isAppActive: false });
  await start(REQUEST);
  await Promise.all([share(), share()]);
  expect(files.sharedFiles).toHaveLength(1);
});

test('an export that finishes in the background waits to be shared', async () => {
  const { files, start, getStatus } = setUp({ isAppActive: false });
  await start(REQUEST);
  expect(getStatus().kind).toBe('ready');
  expect(files.sharedFiles).toEqual([]);
});

test('without sharing, each export is kept in documents under its own name', async () => {
  const { files, start } = setUp();
  files.conditions.isSharingAvailable = false;
  await start(REQUEST);
  await start(REQUEST);
  expect(files.listFiles()).toEqual(['documents/Study.wav', 'documents/Study 2.wav']);
});

test('a file whose share sheet fails to open is kept in documents', async () => {
  const { files, start, getStatus } = setUp();
  files.shareFile = () => Promise.reject(new Error('No view controller'));
  await start(REQUEST);
  expect(getStatus()).toMatchObject({ kind: 'kept', file: { uri: 'documents/Study.wav' } });
});

test('a new export can follow a cancelled one', async () => {
  const { start, cancel, getStatus } = setUp();
  const firstExport = start(REQUEST);
  cancel();
  await firstExport;
  expect(getStatus().kind).toBe('cancelled');
  await start(REQUEST);
  expect(getStatus().kind).toBe('ready');
});

test.each(['wav', 'midi'])('an engine error in a %s export is shown', async (format) => {
  const createExport = () => Promise.reject(new Error('Invalid snapshot'));
  const { start, getStatus } = setUp({ module: { ...createFakeEngineModule(), createExport } });
  await start({ ...REQUEST, format });
  expect(getStatus()).toMatchObject({ kind: 'failed', problem: { title: 'Export failed' } });
});
