import Ear from 'lucide-react-native/icons/ear';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { RADIUS, SPACING } from '@/constants/tokens';
import { clamp } from '@/domain/common/math';
import {
  createSteadyPatch,
  MIN_MARKED_RATE_HZ,
  SWEEP_PATCH,
  TYPICAL_THRESHOLD_RANGE_HZ,
} from '@/domain/learn/threshold';
import { useContainerSize } from '@/hooks/useContainerSize';
import { isPlayingPatch, type LearnSound } from '@/store/learn/learnPlayer';
import { usePlayback } from '@/store/playback/playbackStore';
import { useSettings } from '@/store/settingsStore';
import { useColors } from '@/theme/theme';

import { ButtonFooter } from '../common/ButtonFooter';
import { ListeningDisc } from '../common/ListeningDisc';
import { useLearnPlayer } from '../common/useLearnPlayer';
import type { LearnScreenProps } from '../routes';
import { ThresholdScale } from './ThresholdScale';

const SUBTITLE = 'Learn • Threshold';
const SWEEP_SOUND: LearnSound = { title: 'Speeding up', subtitle: SUBTITLE, patch: SWEEP_PATCH };
const DISC_SIZE_RANGE = { min: 150, max: 300 };
const DISC_HEIGHT_FRACTION = 0.34;
const MIN_STACKED_HEIGHT = 440;

const { min, max } = TYPICAL_THRESHOLD_RANGE_HZ;
const TEXTS = {
  introduction: {
    title: 'When is it a tone?',
    message:
      'A click will speed up slowly. Tap when you first hear a note that you could hum. Headphones help.',
  },
  sweep: {
    title: 'Listen for a hum',
    message: 'The clicks blur into a flutter first. Wait until a low note appears underneath.',
  },
  result: {
    title: 'Your threshold',
    message: `Many people hear the change from ${min} to ${max}\u00a0Hz, or later on a small speaker. This is not a hearing test.`,
  },
};

/** An ungraded sweep. No rate is shown while it plays, because a number would sway the listener. */
export function ThresholdScreen({ navigation }: LearnScreenProps<'Threshold'>) {
  const [{ width, height }, onLayout] = useContainerSize();
  const player = useLearnPlayer(SWEEP_SOUND);
  const isPlaying = useStore(player, (state) => state.isPlaying);
  const isSweeping = useStore(player, (state) => isPlayingPatch(state, SWEEP_PATCH));
  const canMark = useStore(player, (state) => state.rateHz >= MIN_MARKED_RATE_HZ);
  const stop = usePlayback((state) => state.stop);
  const thresholdHz = useSettings((state) => state.toneThresholdHz);
  const setSetting = useSettings((state) => state.setSetting);
  const hasResult = !isSweeping && thresholdHz !== null;
  const { title, message } = TEXTS[isSweeping ? 'sweep' : hasResult ? 'result' : 'introduction'];

  const startSweep = () => player.getState().play(SWEEP_SOUND);

  function markThreshold() {
    const state = player.getState();
    if (!isPlayingPatch(state, SWEEP_PATCH)) return;
    const rateHz = Math.round(state.rateHz);
    setSetting('toneThresholdHz', rateHz);
    stop();
    AccessibilityInfo.announceForAccessibility(`Your threshold is ${rateHz} hertz`);
  }

  function playThreshold(rateHz: number) {
    player
      .getState()
      .play({ title: `${rateHz} Hz`, subtitle: SUBTITLE, patch: createSteadyPatch(rateHz) });
  }

  const discSize = Math.round(clamp(height * DISC_HEIGHT_FRACTION, DISC_SIZE_RANGE));
  const isLow = height < MIN_STACKED_HEIGHT && width > height;

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <ScreenHeader title="Find your threshold" onBack={navigation.goBack} />
      <ScrollColumn contentStyle={[styles.content, isLow && styles.row]}>
        <ListeningDisc size={discSize}>
          {hasResult ? (
            <AppText variant="display" isCompact isCentered testID="threshold">
              {thresholdHz}
              <AppText color="textSecondary" isCompact style={styles.unit}>
                {' Hz'}
              </AppText>
            </AppText>
          ) : (
            <DiscButton
              title={isSweeping ? 'It’s a tone now' : 'Start'}
              isDisabled={isSweeping && !canMark}
              onPress={isSweeping ? markThreshold : startSweep}
            />
          )}
        </ListeningDisc>
        <View style={[styles.text, isLow && styles.fill]}>
          <AppText variant="title" role="heading" isCentered>
            {title}
          </AppText>
          {hasResult && <ThresholdScale thresholdHz={thresholdHz} />}
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        </View>
      </ScrollColumn>
      {hasResult && (
        <ButtonFooter>
          <Button
            title={isPlaying ? 'Stop' : 'Hear it'}
            label={isPlaying ? 'Stop your threshold' : 'Hear it'}
            variant="secondary"
            onPress={() => (isPlaying ? stop() : playThreshold(thresholdHz))}
          />
          <Button title="Try again" onPress={startSweep} />
        </ButtonFooter>
      )}
    </View>
  );
}

/** Fills the disc's centre: a target large enough to hit with closed eyes. */
function DiscButton({ title, ...props }: { title: string; isDisabled: boolean; onPress(): void }) {
  const backgroundColor = useColors().accent;
  return (
    <Touchable label={title} style={[styles.discButton, { backgroundColor }]} {...props}>
      <Icon icon={Ear} size={28} color="onAccent" />
      <AppText variant="bodyStrong" color="onAccent" isCentered isCompact>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.card },
  row: { flexDirection: 'row' },
  text: { width: '100%', maxWidth: 440, gap: SPACING.gap + 2, paddingHorizontal: SPACING.gap },
  discButton: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.screen,
    borderRadius: RADIUS.pill,
  },
  // A nested line height would replace the figure's on iOS.
  unit: { lineHeight: 38 },
});
