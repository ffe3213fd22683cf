import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContainerSize } from '@/hooks/useContainerSize';
import { usePatchEditor } from '@/store/patchEditor/patchEditorStore';

import type { Motion } from '../rings/RingMotion';
import { EditorRings } from './EditorRings';
import { RecordButton } from './RecordButton';

interface RingsPaneProps {
  motion: Motion;
  /** Replaces the editor's rate. */
  rateHz?: number;
  canRecord: boolean;
}

/** The editor's rings at the largest size that fits, with Record in the corner that they leave. */
export function RingsPane({ motion, rateHz, canRecord }: RingsPaneProps) {
  const [{ width, height }, onLayout] = useContainerSize();
  const stopRecording = usePatchEditor((state) => state.stopRecording);

  // A take must not run on once its Finish button is gone.
  useEffect(() => {
    if (!canRecord) stopRecording();
  }, [canRecord, stopRecording]);

  const size = Math.floor(Math.min(width, height));
  return (
    <View onLayout={onLayout} style={styles.pane}>
      <View style={styles.rings}>
        {size > 0 && <EditorRings size={size} motion={motion} baseRateHz={rateHz} />}
      </View>
      {canRecord && (
        <View style={styles.record}>
          <RecordButton />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  rings: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  record: { position: 'absolute', right: 0, bottom: -6 },
});
