import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { ProgressCapsule } from '@/components/layout/ProgressCapsule';
import { SPACING } from '@/constants/tokens';
import { formatBytes } from '@/export/formatBytes';

import type { ExportState } from './exportStore';

interface ExportProgressProps {
  store: StoreApi<ExportState>;
  estimatedBytes?: number;
}

/** The only component that renders as an export advances. It keeps the screen awake. */
export function ExportProgress({ store, estimatedBytes }: ExportProgressProps) {
  useKeepAwake('export', { suppressDeactivateWarnings: true });
  const percent = useStore(store, (state) => state.progressPercent);
  return (
    <View style={styles.row}>
      <ProgressCapsule label="Export progress" progress={percent / 100} style={styles.capsule} />
      <AppText variant="detail" color="textSecondary" isNumeric isCompact>
        {/* Figure spaces keep the text's width, and so the capsule's, constant. */}
        {String(percent).padStart(2, '\u2007')}%
        {estimatedBytes !== undefined && ` of ${formatBytes(estimatedBytes)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.screen },
  capsule: { flex: 1 },
});
