import Plus from 'lucide-react-native/icons/plus';
import { type ComponentType, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { MAX_VOICE_COUNT } from '@/constants/limits';
import { SPACING } from '@/constants/tokens';
import { addVoice } from '@/domain/patch/edits';
import { useContainerSize } from '@/hooks/useContainerSize';
import { usePatchEditor } from '@/store/patchEditor/patchEditorStore';
import { useFontScale } from '@/theme/fontScale';

import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { VoiceCaption, type VoiceCaptionProps } from './VoiceCaption';
import { VoiceStrip } from './VoiceStrip';

const MIN_ONE_LINE_STRIP_WIDTH = 332;
/** These mount with the screen. The others, which start out of view, follow after its first frame. */
const INITIAL_STRIP_COUNT = 6;

interface VoiceListProps {
  /** Replaces each strip's interval name and rate; the plug-in shows its MIDI channel. */
  Caption?: ComponentType<VoiceCaptionProps>;
  /** Replaces the editor's rate, for a patch that follows a tempo. */
  baseRateHz?: number;
}

export function VoiceList({ Caption = VoiceCaption, baseRateHz }: VoiceListProps) {
  const voiceIds = usePatchEditor(useShallow(({ patch }) => patch.voices.map(({ id }) => id)));
  const edit = usePatchEditor((state) => state.edit);
  const [{ width }, onLayout] = useContainerSize();
  const fontScale = useFontScale();
  const stripCount = useDeferredValue(MAX_VOICE_COUNT, INITIAL_STRIP_COUNT);
  const isStacked = width > 0 && width / fontScale < MIN_ONE_LINE_STRIP_WIDTH;

  return (
    <View onLayout={onLayout}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          Voices
          <AppText variant="caption" color="textSecondary" style={styles.count}>
            {`  ${voiceIds.length} of ${MAX_VOICE_COUNT}`}
          </AppText>
        </AppText>
        <Button
          title="Add voice"
          icon={Plus}
          variant="plain"
          isDisabled={voiceIds.length >= MAX_VOICE_COUNT}
          onPress={() => edit(addVoice)}
        />
      </View>
      <View style={styles.strips}>
        {voiceIds.slice(0, stripCount).map((voiceId, index) => (
          <VoiceStrip
            key={voiceId}
            voiceId={voiceId}
            index={index}
            isStacked={isStacked}
            Caption={Caption}
            baseRateHz={baseRateHz}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  count: { lineHeight: 22 },
  strips: { gap: SPACING.gap },
});
