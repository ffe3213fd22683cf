import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { playResultHaptic } from '@/components/haptics';
import { SPACING } from '@/constants/tokens';
import type { ExportFormat, ExportRequest } from '@/export/types';
import { useAudioEngine } from '@/services/context';
import { useFontScale } from '@/theme/fontScale';

import { describeStatus, type StatusDescription } from './describeStatus';
import { ExportActions } from './ExportActions';
import type { ExportChoices } from './exportChoices';
import { ExportNoticeCard } from './ExportNoticeCard';
import { ExportOptions } from './ExportOptions';
import { ExportProgress } from './ExportProgress';
import { ExportStatusCard } from './ExportStatusCard';
import type { ExportState, ExportStatus } from './exportStore';
import { useExportPlan } from './useExportPlan';

const MIN_FULL_LAYOUT_HEIGHT = 640;
/** Below this, as on a phone in landscape, the buttons stand beside the status card. */
const MIN_STACKED_HEIGHT = 480;
const SIDE_ACTIONS_WIDTH = 184;

const EXPORT_TITLES: Record<ExportFormat, string> = {
  wav: 'Export WAV',
  midi: 'Export MIDI',
  project: 'Export project',
};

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

export function ExportPanel({ store, request, hasSelection, onChange, onDone }: ExportPanelProps) {
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isSideBySide = height < MIN_STACKED_HEIGHT && width > height && fontScale === 1;
  const status = useStore(store, (state) => state.status);
  const { result, notices } = useExportPlan(useAudioEngine(), request);
  const estimatedBytes = result?.ok ? result.plan.estimatedBytes : undefined;
  const description = describeStatus(status, request, result);
  const isRunning = status.kind === 'running';
  useStatusFeedback(store, (nextStatus) => describeStatus(nextStatus, request, result));

  return (
    <>
      <ExportOptions
        request={request}
        hasSelection={hasSelection}
        isLocked={isRunning}
        isCompact={height / fontScale < MIN_FULL_LAYOUT_HEIGHT}
        onChange={onChange}
      />
      {notices.map((notice) => (
        <ExportNoticeCard key={notice.title} notice={notice} />
      ))}
      <View style={[styles.footer, isSideBySide && styles.footerRow]}>
        <View style={isSideBySide && styles.sideCard}>
          <ExportStatusCard description={description} format={request.format}>
            {isRunning && <ExportProgress store={store} estimatedBytes={estimatedBytes} />}
          </ExportStatusCard>
        </View>
        <View style={isSideBySide && styles.sideActions}>
          <ExportActions
            statusKind={status.kind}
            exportTitle={EXPORT_TITLES[request.format]}
            canExport={description.tone !== 'empty'}
            onExport={() => void store.getState().start(request)}
            onCancel={() => store.getState().cancel()}
            onShare={() => void store.getState().share()}
            onDone={onDone}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.screen },
  footerRow: { flexDirection: 'row', alignItems: 'center' },
  sideCard: { flex: 1 },
  sideActions: { width: SIDE_ACTIONS_WIDTH },
});
