import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { useDialogs } from '@/modals/dialogStore';
import { usePatchEditor, usePatchEditorStore } from '@/store/patchEditor/patchEditorStore';
import { createThemedStyles } from '@/theme/theme';

import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';

/** Starts and ends the capture of rate movements as the patch's rate curve. */
export function RecordButton() {
  const styles = useStyles();
  const dialogs = useDialogs();
  const isRecording = usePatchEditor((state) => state.isRecording);
  const { startRecording, stopRecording } = usePatchEditorStore().getState();

  function finishRecording() {
    if (!stopRecording()) dialogs.showToast('Nothing recorded. Move the rate while recording.');
  }

  return (
    <Touchable
      label={isRecording ? 'Finish recording' : 'Record'}
      hint="Captures your rate movements"
      onPress={isRecording ? finishRecording : startRecording}
      style={styles.target}
    >
      <View style={[styles.pill, isRecording && styles.recordingPill]}>
        <View style={[styles.dot, isRecording && styles.square]} />
        <AppText variant="caption" color={isRecording ? 'onPalette' : 'textPrimary'} isCompact>
          {isRecording ? 'Finish' : 'Record'}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: 11,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  recordingPill: { backgroundColor: colors.error },
  dot: { width: 9, height: 9, borderRadius: RADIUS.pill, backgroundColor: colors.error },
  square: { borderRadius: 2, backgroundColor: colors.onPalette },
}));
