import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet, View } from 'react-native';

import { RATE_RANGE_HZ } from '@/constants/limits';
import { SPACING } from '@/constants/tokens';
import { isInRange } from '@/domain/common/math';
import { getRateReadout, isTone, parseRate } from '@/domain/music/rates';
import { useContainerSize } from '@/hooks/useContainerSize';
import { useDialogs } from '@/modals/dialogStore';
import {
  selectRateHz,
  usePatchEditor,
  usePatchEditorStore,
} from '@/store/patchEditor/patchEditorStore';
import { useFontScale } from '@/theme/fontScale';

import { Chip } from '../controls/Chip';
import { RateReadout } from '../controls/RateReadout';
import { RateSlider } from '../controls/RateSlider';
import { Card } from '../layout/Card';
import { RateCurveRow } from './RateCurveRow';

const RATE_SUGGESTIONS = ['2', '4', '120 bpm', 'A2', 'A3', 'C4'];
/** Holds the widest readout, so that the buttons stay put while the rate moves. */
const READOUT_WIDTH = 136;
const MIN_WIDTH_WITH_GLIDE_ICON = 322;

export function RateCard() {
  const [{ width }, onLayout] = useContainerSize();
  const fontScale = useFontScale();
  const isNarrow = width > 0 && width / fontScale < MIN_WIDTH_WITH_GLIDE_ICON;
  return (
    <Card style={styles.card}>
      <View onLayout={onLayout} style={styles.header}>
        <View style={[styles.readout, { flexBasis: READOUT_WIDTH * fontScale }]}>
          <EditorRateReadout />
        </View>
        <View style={styles.buttons}>
          <OctaveChip title="÷2" label="Halve the rate" factor={0.5} />
          <OctaveChip title="×2" label="Double the rate" factor={2} />
          <GlideChip hasIcon={!isNarrow} />
        </View>
      </View>
      <EditorRateSlider />
      <RateCurveRow />
    </Card>
  );
}

function EditorRateReadout() {
  const dialogs = useDialogs();
  const store = usePatchEditorStore();
  const rateHz = usePatchEditor(selectRateHz);

  function promptForRate() {
    dialogs.prompt({
      title: 'Base rate',
      icon: AudioWaveform,
      label: 'Rate',
      hint: 'Pulses per second or Hz, a note such as A3, or a tempo such as 120 bpm',
      initialText: getRateReadout(selectRateHz(store.getState())).value,
      suggestions: RATE_SUGGESTIONS,
      keyboardType: 'default',
      parse: parseRate,
      onSubmit: store.getState().setRate,
    });
  }

  return <RateReadout {...getRateReadout(rateHz)} onPress={promptForRate} />;
}

function OctaveChip({ title, label, factor }: { title: string; label: string; factor: number }) {
  const store = usePatchEditorStore();
  const isAvailable = usePatchEditor((state) =>
    isInRange(selectRateHz(state) * factor, RATE_RANGE_HZ),
  );
  const multiplyRate = () => store.getState().setRate(selectRateHz(store.getState()) * factor);
  return (
    <Chip
      title={title}
      label={label}
      isDisabled={!isAvailable}
      onPress={multiplyRate}
      style={styles.chip}
    />
  );
}

function GlideChip({ hasIcon }: { hasIcon: boolean }) {
  const toggleGlide = usePatchEditor((state) => state.toggleGlide);
  const isGliding = usePatchEditor((state) => state.glide !== null);
  const startsAsTone = usePatchEditor((state) =>
    isTone(state.glide?.[0]?.rateHz ?? selectRateHz(state)),
  );
  const icon = startsAsTone ? TrendingDown : TrendingUp;
  return (
    <Chip
      title="Glide"
      label="Glide"
      hint={startsAsTone ? 'Slows the tone into pulses' : 'Speeds the pulses up into a tone'}
      icon={hasIcon ? icon : undefined}
      color="accentText"
      isActive={isGliding}
      onPress={toggleGlide}
      style={styles.chip}
    />
  );
}

function EditorRateSlider() {
  const rateHz = usePatchEditor(selectRateHz);
  const isRecording = usePatchEditor((state) => state.isRecording);
  const { setRate, beginGesture, endGesture } = usePatchEditorStore().getState();
  return (
    <RateSlider
      value={rateHz}
      hasDetents={!isRecording}
      onChange={setRate}
      onGestureStart={beginGesture}
      onGestureEnd={endGesture}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.gap, paddingBottom: SPACING.gap + 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // The readout takes the spare width; the buttons fill the row only once they have wrapped.
  readout: { flexGrow: 1000 },
  buttons: { flexGrow: 1, flexDirection: 'row', gap: 6 },
  chip: { flexGrow: 1 },
});
