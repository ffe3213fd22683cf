import { StyleSheet, View } from 'react-native';

import { RATE_RANGE_HZ, TONE_THRESHOLD_HZ } from '@/constants/limits';
import { clamp } from '@/domain/common/math';
import { getRatePosition, RATE_DETENTS_HZ } from '@/domain/music/rateScale';
import { formatRate } from '@/domain/music/rates';

import { AppText } from '../AppText';
import { type AdjustableProps, getAdjustableViewProps, useDraggedValue } from './adjustable';
import { RateTrack, TRACK_INSET } from './RateTrack';

const THRESHOLD_LABEL_WIDTH = 80;
const ACCESSIBILITY_FACTOR = 2 ** (1 / 3);

interface RateSliderProps extends Omit<AdjustableProps, 'valueText' | 'label'> {
  label?: string;
  valueText?: string;
  /** False gives an even sweep, for recording or for finding a threshold. */
  hasDetents?: boolean;
  /** Replaces a screen reader's step of a third of an octave. */
  onStep?(direction: 1 | -1): void;
}

/** The logarithmic rate control, in Hz. Moving the finger away from it makes the drag finer. */
export function RateSlider({ hasDetents = true, ...props }: RateSliderProps) {
  const { value, label = 'Base rate', valueText = formatRate(value), onChange, onStep } = props;
  const adjustable = { ...props, label, valueText };
  const draggedValue = useDraggedValue(adjustable, RATE_DETENTS_HZ);

  const stepRate = (direction: number) =>
    onChange(clamp(value * ACCESSIBILITY_FACTOR ** direction, RATE_RANGE_HZ));
  const viewProps = getAdjustableViewProps(
    { ...adjustable, value: getRatePosition(value) },
    { min: 0, max: 1 },
    onStep ?? stepRate,
  );

  return (
    <View>
      <View {...viewProps}>
        <RateTrack draggedValue={draggedValue} hasDetents={hasDetents} />
      </View>
      <ScaleLabels />
    </View>
  );
}

function ScaleLabels() {
  return (
    <View aria-hidden style={styles.labels}>
      <ScaleLabel text="Pulse" />
      <View style={styles.scale}>
        <View style={styles.thresholdLabel}>
          <ScaleLabel text={`${TONE_THRESHOLD_HZ} Hz`} />
        </View>
      </View>
      <ScaleLabel text="Tone" />
    </View>
  );
}

function ScaleLabel({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary" isCompact isCentered>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 4 },
  scale: { position: 'absolute', left: TRACK_INSET, right: TRACK_INSET },
  thresholdLabel: {
    left: `${100 * getRatePosition(TONE_THRESHOLD_HZ)}%`,
    width: THRESHOLD_LABEL_WIDTH,
    marginLeft: -THRESHOLD_LABEL_WIDTH / 2,
  },
});
