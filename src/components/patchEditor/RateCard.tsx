import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet } from 'react-native';

import { RATE_RANGE_HZ } from '@/constants/limits';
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
import { OctaveChips } from './OctaveChips';
import { RateCardLayout } from './RateCardLayout';
import { RateCurveRow } from './RateCurveRow';

const RATE_SUGGESTIONS = ['2', '4', '120 bpm', 'A2', 'A3'];
const MIN_WIDTH_WITH_GLIDE_ICON = 322;

export function RateCard() {
  const [{ width }, onLayout] = useContainerSize();
  const fontScale = useFontScale();
  const isNarrow = width > 0 && width / fontScale < MIN_WIDTH_WITH_GLIDE_ICON;
  return (
    <RateCardLayout
      onHeaderLayout={onLayout}
      readout={<EditorRateReadout />}
      buttons={
        <>
          <EditorOctaveChips />
          <GlideChip hasIcon={!isNarrow} />
        </>
      }
    >
      <EditorRateSlider />
      <RateCurveRow />
    </RateCardLayout>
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

function EditorOctaveChips() {
  const store = usePatchEditorStore();
  const canHalve = usePatchEditor((state) => isInRange(selectRateHz(state) / 2, RATE_RANGE_HZ));
  const canDouble = usePatchEditor((state) => isInRange(selectRateHz(state) * 2, RATE_RANGE_HZ));
  const multiplyRate = (factor: number) =>
    store.getState().setRate(selectRateHz(store.getState()) * factor);
  return <OctaveChips canHalve={canHalve} canDouble={canDouble} onMultiply={multiplyRate} />;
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
  chip: { flexGrow: 1 },
});
