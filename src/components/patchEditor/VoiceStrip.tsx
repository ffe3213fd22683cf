import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ComponentType } from 'react';
import { View } from 'react-native';

import { VOICE_LEVEL_RANGE_DB } from '@/constants/limits';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { formatRatio } from '@/domain/music/ratios';
import { usePatchEditor, usePatchEditorStore } from '@/store/patchEditor/patchEditorStore';
import { createThemedStyles, getPaletteColor, useColors } from '@/theme/theme';

import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';
import { LevelKnob } from '../controls/LevelKnob';
import { PanKnob } from '../controls/PanKnob';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { useVoiceActions } from './useVoiceActions';
import type { VoiceCaptionProps } from './VoiceCaption';

const BADGE_SIZE = 26;

interface VoiceStripProps {
  voiceId: string;
  index: number;
  /** Puts the caption on a line of its own, for a narrow container or large text. */
  isStacked: boolean;
  Caption: ComponentType<VoiceCaptionProps>;
  baseRateHz: number | undefined;
}

export function VoiceStrip({ voiceId, index, isStacked, Caption, baseRateHz }: VoiceStripProps) {
  const colors = useColors();
  const styles = useStyles();
  const voice = usePatchEditor(({ patch }) => patch.voices.find(({ id }) => id === voiceId));
  const { beginGesture, endGesture } = usePatchEditorStore().getState();
  const title = `Voice ${index + 1}`;
  const { changeVoice, promptForRatio, showMenu } = useVoiceActions(voiceId, title);
  if (!voice) return null;

  const color = voice.muted ? colors.textSecondary : getPaletteColor(colors, index);
  const knobProps = { color, onGestureStart: beginGesture, onGestureEnd: endGesture };
  const caption = <Caption voice={voice} index={index} baseRateHz={baseRateHz} />;

  return (
    <>
      <View style={styles.row}>
        <Touchable
          role="switch"
          label={`Mute voice ${index + 1}`}
          isActive={voice.muted}
          onPress={() => changeVoice({ muted: !voice.muted })}
          style={styles.badgeTarget}
        >
          <View style={[styles.badge, !voice.muted && { backgroundColor: color }]}>
            {voice.muted ? (
              <Icon icon={VolumeX} size={15} color="textSecondary" />
            ) : (
              <AppText
                variant="label"
                color="onPalette"
                maxFontSizeMultiplier={1}
                style={styles.number}
              >
                {index + 1}
              </AppText>
            )}
          </View>
        </Touchable>
        <Touchable
          label={`${title} ratio, ${formatRatio(voice)}`}
          onPress={promptForRatio}
          style={[styles.ratio, isStacked && styles.wideRatio]}
        >
          <AppText variant="heading" isCompact>
            {voice.numerator}
            <AppText variant="heading" color="textSecondary" isCompact>
              {voice.numerator > 9 && voice.denominator > 9 ? '/' : ' / '}
            </AppText>
            {voice.denominator}
          </AppText>
        </Touchable>
        {!isStacked && <View style={styles.caption}>{caption}</View>}
        <LevelKnob
          {...knobProps}
          label={`${title} level`}
          range={VOICE_LEVEL_RANGE_DB}
          value={voice.levelDb}
          onChange={(levelDb) => changeVoice({ levelDb })}
        />
        <PanKnob
          {...knobProps}
          label={`${title} pan`}
          value={voice.pan}
          onChange={(pan) => changeVoice({ pan })}
        />
        <IconButton
          icon={EllipsisVertical}
          size={18}
          color="textSecondary"
          label={`${title} options`}
          onPress={showMenu}
          style={styles.menu}
        />
      </View>
      {isStacked && <View style={styles.stackedCaption}>{caption}</View>}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  badgeTarget: {
    width: MIN_TOUCH_SIZE + 2,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  number: { fontSize: 12 },
  ratio: {
    minWidth: 72,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceInset,
  },
  wideRatio: { flex: 1, marginRight: SPACING.gap },
  caption: { flex: 1, marginLeft: 10 },
  stackedCaption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.xs,
  },
  // The target keeps its size and overhangs the card's edge.
  menu: { marginLeft: -2, marginRight: -6 },
}));
