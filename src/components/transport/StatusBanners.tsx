import SaveOff from 'lucide-react-native/icons/save-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useAutosave } from '@/store/autosaveStore';
import { usePlayback, usePlaybackStore } from '@/store/playback/playbackStore';

import { Banner } from '../layout/Banner';

/** Failures that outlast a screen: the audio output, and saving. */
export function StatusBanners() {
  const failedSource = usePlayback((state) => state.failedSource);
  const { play, dismissFailure } = usePlaybackStore().getState();
  const hasSaveFailed = useAutosave((state) => state.status === 'failed');
  const flush = useAutosave((state) => state.flush);
  if (!failedSource && !hasSaveFailed) return null;

  return (
    <View style={styles.container}>
      {failedSource && (
        <Banner
          tone="error"
          icon={VolumeX}
          title="Sound can’t start"
          message="Another app is using the audio output."
          action={{ title: 'Retry', onPress: () => void play(failedSource) }}
          onDismiss={dismissFailure}
        />
      )}
      {hasSaveFailed && (
        <Banner
          tone="error"
          icon={SaveOff}
          title="Changes aren’t saved yet"
          message="They’re kept while the app is open. Check your free storage."
          action={{ title: 'Save now', onPress: () => void flush() }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap, paddingHorizontal: SPACING.gap, paddingBottom: SPACING.gap },
});
