import { useIsFocused } from '@react-navigation/native';
import Library from 'lucide-react-native/icons/library';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { UndoRedoButtons } from '@/components/controls/UndoRedoButtons';
import { PatchEditor } from '@/components/patchEditor/PatchEditor';
import { SPACING } from '@/constants/tokens';
import { usePatchMotion } from '@/hooks/usePlaybackMotion';
import { LAB_SOURCE_ID, useLab } from '@/store/lab';
import { PatchEditorContext } from '@/store/patchEditor/patchEditorStore';
import { usePlayback } from '@/store/playback/playbackStore';

import { FirstLaunchHint } from './FirstLaunchHint';
import { PresetBrowser } from './PresetBrowser';
import { SaveButtons } from './SaveButtons';

export function LabScreen() {
  const lab = useLab();
  const isFocused = useIsFocused();
  const cue = usePlayback((state) => state.cue);
  const motion = usePatchMotion(isFocused ? LAB_SOURCE_ID : null);
  const [isBrowserOpen, setIsBrowserOpen] = useState(false);

  useEffect(() => {
    if (isFocused) cue(lab.getSource());
  }, [isFocused, cue, lab]);

  return (
    <PatchEditorContext value={lab.editor}>
      <View style={styles.header}>
        <AppText variant="title" role="heading" isCompact style={styles.wordmark}>
          <AppText variant="title" color="accentText" isCompact>
            O
          </AppText>
          verpulse
        </AppText>
        <UndoRedoButtons history={lab.history} />
        <IconButton icon={Library} label="Presets" onPress={() => setIsBrowserOpen(true)} />
      </View>
      <PatchEditor motion={motion} header={<FirstLaunchHint />} footer={<SaveButtons />} />
      <PresetBrowser isOpen={isBrowserOpen} onClose={() => setIsBrowserOpen(false)} />
    </PatchEditorContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: SPACING.screen + SPACING.xs,
    paddingRight: SPACING.xs,
  },
  wordmark: { flex: 1 },
});
