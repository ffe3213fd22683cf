import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/controls/Chip';
import { PlayButton } from '@/components/controls/PlayButton';
import { UndoRedoButtons } from '@/components/controls/UndoRedoButtons';
import { RADIUS, SPACING } from '@/constants/tokens';
import { formatNumber } from '@/domain/common/format';
import { useContainerSize } from '@/hooks/useContainerSize';
import type { HostTransport, PluginStatus } from '@/plugin/types';
import { usePlugin, usePluginStore } from '@/store/plugin/pluginStore';
import { createThemedStyles } from '@/theme/theme';

const TRANSPORT_LABELS: Record<HostTransport, string> = {
  playing: 'Host playing',
  stopped: 'Host stopped',
  unknown: 'No host transport',
};
const MIN_WIDTH_WITH_REDO = 400;

function describeStatus(status: PluginStatus | null): string {
  if (!status) return 'Waiting for the host';
  const tempo = `${formatNumber(status.tempoBpm, 1)}\u00a0bpm`;
  const transport = TRANSPORT_LABELS[status.hostTransport];
  if (!status.isFallbackTempo) return `${transport} • ${tempo}`;
  const fallback = `No host tempo, using the project tempo: ${tempo}`;
  return status.hostTransport === 'unknown' ? fallback : `${transport} • ${fallback}`;
}

export function StatusLine() {
  const styles = useStyles();
  const [{ width }, onLayout] = useContainerSize();
  const { adapter, history } = usePluginStore().getState();
  const description = usePlugin((state) => describeStatus(state.status));
  const isHostPlaying = usePlugin((state) => state.status?.hostTransport === 'playing');
  const hasOwnTransport = usePlugin((state) => state.status?.followsHost === false);
  const isPlaying = usePlugin((state) => state.status?.isPlaying ?? false);

  return (
    <View onLayout={onLayout} style={styles.line}>
      {hasOwnTransport ? (
        <PlayButton
          isProminent
          isPlaying={isPlaying}
          onPress={isPlaying ? adapter.stop : adapter.play}
        />
      ) : (
        <View style={[styles.light, isHostPlaying && styles.activeLight]} />
      )}
      <AppText
        variant="caption"
        color="textSecondary"
        role="status"
        numberOfLines={3}
        style={styles.text}
      >
        {description}
      </AppText>
      <UndoRedoButtons history={history} hasRedo={width >= MIN_WIDTH_WITH_REDO} />
      <Chip title="Panic" label="Panic" hint="Ends every note" onPress={adapter.panic} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.xs,
  },
  light: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.textSecondary },
  activeLight: { backgroundColor: colors.success },
  text: { flex: 1, marginLeft: SPACING.gap },
}));
