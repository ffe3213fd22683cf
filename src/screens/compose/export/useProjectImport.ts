import { useRef, useState } from 'react';

import { playResultHaptic } from '@/components/haptics';
import { MAX_PROJECT_FILE_BYTES } from '@/constants/limits';
import { fail, type Result } from '@/domain/common/result';
import type { Project } from '@/domain/project/types';
import { FILE_TOO_LARGE_MESSAGE, parseProjectFile } from '@/export/projectFile';
import { useDialogs } from '@/modals/dialogStore';
import { useServices } from '@/services/context';
import type { FileService } from '@/services/fileTypes';

const UNREADABLE_MESSAGE =
  'This file couldn’t be read. Choose an .overpulse.json file that is stored on this device.';

/** Resolves to null if the user cancels the picker. */
async function pickProject(files: FileService): Promise<Result<Project> | null> {
  try {
    const file = await files.pickTextFile(MAX_PROJECT_FILE_BYTES);
    if (!file) return null;
    return file.text === null ? fail(FILE_TOO_LARGE_MESSAGE) : parseProjectFile(file.text);
  } catch {
    return fail(UNREADABLE_MESSAGE);
  }
}

interface ProjectImport {
  /** Opens the file picker. A second call is ignored until the first has ended. */
  importProject(): Promise<void>;
  isImporting: boolean;
}

/** `onImported` receives a valid, new project. A bad file is explained in a dialog instead. */
export function useProjectImport(onImported: (project: Project) => void): ProjectImport {
  const { files } = useServices();
  const dialogs = useDialogs();
  const [isImporting, setIsImporting] = useState(false);
  // Two taps can arrive before the state's next render.
  const isPickerOpen = useRef(false);

  async function importProject() {
    if (isPickerOpen.current) return;
    isPickerOpen.current = true;
    setIsImporting(true);
    const result = await pickProject(files);
    isPickerOpen.current = false;
    setIsImporting(false);
    if (!result) return;

    playResultHaptic(result.ok);
    if (result.ok) return onImported(result.value);
    dialogs.confirm({
      title: 'Can’t import this file',
      message: result.message,
      confirmTitle: 'Try another',
      confirmVariant: 'primary',
      onConfirm: () => void importProject(),
    });
  }

  return { importProject, isImporting };
}
