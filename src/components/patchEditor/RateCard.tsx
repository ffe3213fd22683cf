import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet, View } from 'react-native';

import { RATE_RANGE_HZ } from '@/constants/limits';
import { SPACING } from '@/constants/tokens';
import { isInRange } from '@/domain/common/math';
import { getRateReadout, isTone, parseRate } from '@/domain/music/rates';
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

export function RateCard() {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.readout, { flexBasis: READOUT_WIDTH * useFontScale() }]}>
          <EditorRateReadout />
        </View>
        <View style={styles.buttons}>
          <OctaveChip title="÷2" label="Halve the rate" factor={0.5} />
          <OctaveChip title="×2" label="Double the rate" factor={2} />
          <GlideChip />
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
  return <Chip title={title} label={label} isDisabled={!isAvailable} onPress={multiplyRate} />;
}

function GlideChip() {
  const toggleGlide = usePatchEditor((state) => state.toggleGlide);
  const isGliding = usePatchEditor((state) => state.glide !== null);
  const startsAsTone = usePatchEditor((state) =>
    isTone(state.glide?.[0]?.rateHz ?? selectRateHz(state)),
  );
  return (
    <Chip
      title="Glide"
      label="Glide"
      hint={startsAsTone ? 'Slows the tone into pulses' : 'Speeds the pulses up into a tone'}
      icon={startsAsTone ? TrendingDown : TrendingUp}
      color="accentText"
      isActive={isGliding}
      onPress={toggleGlide}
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
  readout: { flexGrow: 1 },
  buttons: { flexDirection: 'row', gap: 6 },
});
