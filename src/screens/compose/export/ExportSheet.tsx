import Share from 'lucide-react-native/icons/share';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { playResultHaptic } from '@/components/haptics';
import type { BeatRange, Project } from '@/domain/project/types';
import type { ExportFormat, ExportRequest } from '@/export/types';
import { useDialogs } from '@/modals/dialogStore';
import { Sheet } from '@/modals/Sheet';
import { useAudioEngine, useServices } from '@/services/context';

import { describeStatus, type StatusDescription } from './describeStatus';
import { ExportActions } from './ExportActions';
import {
  clampSelection,
  createRequest,
  DEFAULT_CHOICES,
  type ExportChoices,
} from './exportChoices';
import { ExportNoticeCard } from './ExportNoticeCard';
import { ExportOptions } from './ExportOptions';
import { ExportProgress } from './ExportProgress';
import { ExportStatusCard } from './ExportStatusCard';
import { createExportStore, type ExportState, type ExportStatus } from './exportStore';
import { useExportPlan } from './useExportPlan';

const EXPORT_TITLES: Record<ExportFormat, string> = {
  wav: 'Export WAV',
  midi: 'Export MIDI',
  project: 'Export project',
};

interface ExportSheetProps {
  isOpen: boolean;
  project: Project;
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
  const clampedSelection = clampSelection(selection, project);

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
        request={createRequest(project, clampedSelection, choices)}
        hasSelection={clampedSelection !== null}
        onChange={changeChoices}
        onDone={onClose}
      />
    </Sheet>
  );
}

/** Announces each change of status, and marks an outcome with a haptic. */
function useStatusFeedback(
  store: StoreApi<ExportState>,
  describe: (status: ExportStatus) => StatusDescription,
) {
  const reportStatus = useEffectEvent((status: ExportStatus) => {
    const { tone, title, message } = describe(status);
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
    if (tone === 'success' || tone === 'error') playResultHaptic(tone === 'success');
  });

  useEffect(
    () =>
      store.subscribe(({ status }, previous) => {
        if (status !== previous.status && status.kind !== 'idle') reportStatus(status);
      }),
    [store],
  );
}

interface ExportPanelProps {
  store: StoreApi<ExportState>;
  request: ExportRequest;
  hasSelection: boolean;
  onChange(changes: Partial<ExportChoices>): void;
  onDone(): void;
}

function ExportPanel({ store, request, hasSelection, onChange, onDone }: ExportPanelProps) {
  const status = useStore(store, (state) => state.status);
  const result = useExportPlan(useAudioEngine(), request);
  const plan = result?.ok ? result.plan : null;
  const isRunning = status.kind === 'running';
  useStatusFeedback(store, (nextStatus) => describeStatus(nextStatus, request, result));

  return (
    <>
      <ExportOptions
        request={request}
        hasSelection={hasSelection}
        isLocked={isRunning}
        onChange={onChange}
      />
      {plan?.notices.map((notice) => (
        <ExportNoticeCard key={notice.title} notice={notice} />
      ))}
      <ExportStatusCard
        description={describeStatus(status, request, result)}
        format={request.format}
      >
        {isRunning && <ExportProgress store={store} estimatedBytes={plan?.estimatedBytes} />}
      </ExportStatusCard>
      <ExportActions
        statusKind={status.kind}
        exportTitle={EXPORT_TITLES[request.format]}
        canExport={result?.ok !== false}
        onExport={() => void store.getState().start(request)}
        onCancel={() => store.getState().cancel()}
        onShare={() => void store.getState().share()}
        onDone={onDone}
      />
    </>
  );
}
