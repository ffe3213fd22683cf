import { act, renderHook } from '@testing-library/react-native';

import { MAX_PROJECT_FILE_BYTES } from '@/constants/limits';
import { EXAMPLE_TEXT } from '@/export/__tests__/projectFixtures';
import { createDialogStore, DialogContext } from '@/modals/dialogStore';
import { ServicesContext } from '@/services/context';

import { FakeFileService } from '../../../../../test/fakes/FakeFileService';
import { useProjectImport } from '../useProjectImport';

function renderImport(textToPick) {
  const files = Object.assign(new FakeFileService(), { textToPick });
  const dialogStore = createDialogStore();
  const onImported = jest.fn();
  const wrapper = ({ children }) => (
    <ServicesContext value={{ files }}>
      <DialogContext value={dialogStore}>{children}</DialogContext>
    </ServicesContext>
  );
  const { result } = renderHook(() => useProjectImport(onImported), { wrapper });
  return {
    files,
    onImported,
    importProject: () => result.current.importProject(),
    getMessages: () => dialogStore.getState().entries.map((entry) => entry.dialog.message),
  };
}

test('repeated taps import the picked project once', async () => {
  const { importProject, onImported } = renderImport(EXAMPLE_TEXT);
  await act(() => Promise.all([importProject(), importProject()]));
  expect(onImported.mock.calls).toMatchObject([[{ name: 'Rising fifth' }]]);
});

test('a cancelled picker imports nothing and says nothing', async () => {
  const { importProject, onImported, getMessages } = renderImport(null);
  await act(importProject);
  expect([...onImported.mock.calls, ...getMessages()]).toEqual([]);
});

test('an oversized file is refused with the limit', async () => {
  const { importProject, getMessages } = renderImport(' '.repeat(MAX_PROJECT_FILE_BYTES + 1));
  await act(importProject);
  expect(getMessages()).toEqual([expect.stringContaining('32 MB')]);
});

test('a file that cannot be read is reported', async () => {
  const { files, importProject, getMessages } = renderImport(EXAMPLE_TEXT);
  files.pickTextFile = () => Promise.reject(new Error('The provider is offline'));
  await act(importProject);
  expect(getMessages()).toEqual([expect.stringContaining('couldn’t be read')]);
});
