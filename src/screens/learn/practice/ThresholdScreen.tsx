import Ear from 'lucide-react-native/icons/ear';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/Icon';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { SPACING } from '@/constants/tokens';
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

import { ButtonFooter } from '../common/ButtonFooter';
import { ListeningDisc } from '../common/ListeningDisc';
import { useLearnPlayer } from '../common/useLearnPlayer';
import type { LearnScreenProps } from '../routes';
import { ThresholdScale } from './ThresholdScale';

const SUBTITLE = 'Learn • Threshold';
const SWEEP_SOUND: LearnSound = { title: 'Speeding up', subtitle: SUBTITLE, patch: SWEEP_PATCH };
const DISC_SIZE_RANGE = { min: 130, max: 260 };
const DISC_HEIGHT_FRACTION = 0.33;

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
    message: `Many people hear the change between ${min} and ${max} Hz, and later on a small speaker. It is gradual, so this is not a hearing test.`,
  },
};

/** An ungraded sweep. No rate is shown while it plays, because a number would sway the listener. */
export function ThresholdScreen({ navigation }: LearnScreenProps<'Threshold'>) {
  const [{ height }, onLayout] = useContainerSize();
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

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <ScreenHeader title="Find your threshold" onBack={navigation.goBack} />
      <ScrollColumn contentStyle={styles.content}>
        <ListeningDisc size={clamp(height * DISC_HEIGHT_FRACTION, DISC_SIZE_RANGE)}>
          {hasResult ? (
            <AppText variant="display" isCompact isCentered testID="threshold">
              {thresholdHz}
              <AppText color="textSecondary" isCompact style={styles.unit}>
                {' Hz'}
              </AppText>
            </AppText>
          ) : (
            <Icon icon={Ear} size={48} color={isSweeping ? 'accentText' : 'textSecondary'} />
          )}
        </ListeningDisc>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        {hasResult && <ThresholdScale thresholdHz={thresholdHz} />}
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </ScrollColumn>
      <ButtonFooter>
        {isSweeping && (
          <Button title="It’s a tone now" isDisabled={!canMark} onPress={markThreshold} />
        )}
        {hasResult && (
          <Button
            title={isPlaying ? 'Stop' : 'Hear it'}
            label={isPlaying ? 'Stop your threshold' : 'Hear it'}
            variant="secondary"
            onPress={() => (isPlaying ? stop() : playThreshold(thresholdHz))}
          />
        )}
        {!isSweeping && <Button title={hasResult ? 'Try again' : 'Start'} onPress={startSweep} />}
      </ButtonFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.card,
  },
  // A nested line height would replace the figure's on iOS.
  unit: { lineHeight: 38 },
});
