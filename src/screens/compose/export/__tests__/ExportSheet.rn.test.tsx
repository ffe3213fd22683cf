import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { createAudioEngine } from '@/audio/createAudioEngine';
import { createProject } from '@/export/__tests__/projectFixtures';
import { DialogProvider } from '@/modals/DialogProvider';
import { AudioEngineContext, ServicesContext } from '@/services/context';

import { createFakeEngineModule } from '../../../../../test/fakes/fakeEngineModule';
import { FakeFileService } from '../../../../../test/fakes/FakeFileService';
import { ExportSheet } from '../ExportSheet';

jest.mock('expo-keep-awake');
// The real sheet shows its content only after native layout events.
jest.mock('@/modals/Sheet', () => ({ Sheet: ({ isOpen, children }) => isOpen && children }));

/** The render waits at its first chunk until `finishRender` is called. */
async function renderSheet({ project = createProject(), selection = null } = {}) {
  const module = createFakeEngineModule();
  const files = new FakeFileService();
  let finishRender;
  const gate = new Promise((resolve) => (finishRender = resolve));
  const readExport = (...args) => gate.then(() => module.readExport(...args));
  const engine = createAudioEngine({ ...module, readExport });

  const createSheet = (isOpen) => (
    <ServicesContext value={{ files }}>
      <AudioEngineContext value={engine}>
        <DialogProvider>
          <ExportSheet isOpen={isOpen} project={project} selection={selection} onClose={() => {}} />
        </DialogProvider>
      </AudioEngineContext>
    </ServicesContext>
  );
  render(createSheet(true));
  await act(async () => {});
  return {
    files,
    finishRender: () => act(async () => finishRender()),
    setOpen: (isOpen) => act(async () => screen.rerender(createSheet(isOpen))),
  };
}

async function press(role, name) {
  await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

test('shows the file’s name, duration and size before the export', async () => {
  await renderSheet();
  expect(screen.getByTestId('export-status')).toHaveTextContent('Study.wav0:02 • about 576 kB');
});

test('a selection that is not whole bars is shown by bar and beat', async () => {
  await renderSheet({ selection: { startBeat: 2, endBeat: 4 } });
  await press('radio', 'Selection');
  expect(screen.getByText('1:3 to 2:1')).toBeOnTheScreen();
});

test('Selection is disabled without one', async () => {
  await renderSheet();
  expect(screen.getByRole('radio', { name: 'Selection' })).toBeDisabled();
});

test('an empty project is explained and cannot be rendered', async () => {
  await renderSheet({ project: createProject([]) });
  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export WAV' })).toBeDisabled();
});

test('the second tap of a double tap on Export finds Cancel disabled', async () => {
  await renderSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Export WAV' }));
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  await act(async () => {});
});

test('the screen is kept awake from the start of an export', async () => {
  useKeepAwake.mockClear();
  await renderSheet();
  expect(useKeepAwake).not.toHaveBeenCalled();
  await press('button', 'Export WAV');
  expect(useKeepAwake).toHaveBeenCalled();
});

test('a screen reader hears the start and the outcome', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const { finishRender } = await renderSheet();
  await press('button', 'Export WAV');
  await finishRender();
  expect(announce.mock.calls).toEqual([
    ['Rendering Study.wav. '],
    ['Study.wav. Ready to share • 576 kB'],
  ]);
});

test('closing the sheet cancels the export and keeps no file', async () => {
  const { files, finishRender, setOpen } = await renderSheet();
  await press('button', 'Export WAV');
  await setOpen(false);
  await finishRender();
  expect(files.listFiles()).toEqual([]);
});

test('a reopened sheet keeps its choices and forgets its outcome', async () => {
  const { setOpen } = await renderSheet();
  await press('radio', 'Project file');
  await press('button', 'Export project');
  await setOpen(false);
  await setOpen(true);
  expect(screen.getByRole('button', { name: 'Export project' })).toBeOnTheScreen();
});
