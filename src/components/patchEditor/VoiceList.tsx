import Plus from 'lucide-react-native/icons/plus';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { MAX_VOICE_COUNT } from '@/constants/limits';
import { RADIUS, SPACING } from '@/constants/tokens';
import { addVoice } from '@/domain/patch/edits';
import { useContainerSize } from '@/hooks/useContainerSize';
import { usePatchEditor } from '@/store/patchEditor/patchEditorStore';
import { useFontScale } from '@/theme/fontScale';
import { createThemedStyles } from '@/theme/theme';

import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { VirtualizedRow } from '../layout/VirtualizedRow';
import { VoiceCaption, type VoiceCaptionProps } from './VoiceCaption';
import { VoiceStrip } from './VoiceStrip';

const MIN_ONE_LINE_STRIP_WIDTH = 332;
const ONE_LINE_STRIP_HEIGHT = 68;
/** A list of up to this many strips is mounted whole, and a longer one starts with this many. */
const SHORT_LIST_LENGTH = 6;

interface VoiceListProps {
  /** Replaces each strip's interval name and rate; the plug-in shows its MIDI channel. */
  Caption?: ComponentType<VoiceCaptionProps>;
  /** Replaces the editor's rate, for a patch that follows a tempo. */
  baseRateHz?: number;
}

export function VoiceList({ Caption = VoiceCaption, baseRateHz }: VoiceListProps) {
  const styles = useStyles();
  const voiceIds = usePatchEditor(useShallow(({ patch }) => patch.voices.map(({ id }) => id)));
  const edit = usePatchEditor((state) => state.edit);
  const [{ width }, onLayout] = useContainerSize();
  const fontScale = useFontScale();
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
        {voiceIds.map((voiceId, index) => (
          <VirtualizedRow
            key={voiceId}
            testID={`voice-strip-${index + 1}`}
            isEnabled={voiceIds.length > SHORT_LIST_LENGTH}
            isInitiallyMounted={index < SHORT_LIST_LENGTH}
            estimatedHeight={ONE_LINE_STRIP_HEIGHT}
            style={styles.card}
          >
            <VoiceStrip
              voiceId={voiceId}
              index={index}
              isStacked={isStacked}
              Caption={Caption}
              baseRateHz={baseRateHz}
            />
          </VirtualizedRow>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  count: { lineHeight: 22 },
  strips: { gap: SPACING.gap },
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, paddingVertical: 5 },
}));
