import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { BeatRange, Project } from '@/domain/project/types';
import { useDialogs } from '@/modals/dialogStore';
import { Sheet } from '@/modals/Sheet';
import { useAudioEngine, useServices } from '@/services/context';

import { createRequest, DEFAULT_CHOICES, type ExportChoices } from './exportChoices';
import { ExportPanel } from './ExportPanel';
import { createExportStore } from './exportStore';

interface ExportSheetProps {
  isOpen: boolean;
  project: Project;
  /** Lies within the project. */
  selection: BeatRange | null;
  onClose(): void;
}

/** Keeps its choices between openings. Closing it cancels a running export. */
export function ExportSheet({ isOpen, project, selection, onClose }: ExportSheetProps) {
  const engine = useAudioEngine();
  const { files } = useServices();
  const { showToast } = useDialogs();
  const [store] = useState(() =>
    createExportStore({ engine, files, isAppActive: () => AppState.currentState !== 'background' }),
  );
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const isRunning = useStore(store, (state) => state.status.kind === 'running');

  useEffect(() => {
    if (!isOpen) return;
    store.getState().reset();
    return () => store.getState().cancel();
  }, [isOpen, store]);

  function changeChoices(changes: Partial<ExportChoices>) {
    if (isRunning) return;
    store.getState().reset();
    setChoices({ ...choices, ...changes });
  }

  function closeSheet() {
    if (isRunning && isOpen) showToast('Export cancelled');
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title="Export" icon={Share} isLocked={isRunning} onClose={closeSheet}>
      <ExportPanel
        store={store}
        request={createRequest(project, selection, choices)}
        hasSelection={selection !== null}
        onChange={changeChoices}
        onDone={onClose}
      />
    </Sheet>
  );
}
