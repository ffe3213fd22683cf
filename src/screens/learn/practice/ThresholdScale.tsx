import { type DimensionValue, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADIUS, SPACING } from '@/constants/tokens';
import { getSweepPosition, TYPICAL_THRESHOLD_RANGE_HZ } from '@/domain/learn/threshold';
import { addAlpha, createThemedStyles } from '@/theme/theme';

const TRACK_HEIGHT = 32;
const MARKER_WIDTH = 6;

const convertToPercent = (fraction: number): DimensionValue => `${fraction * 100}%`;

/** Marks the listener's threshold against the range in which most people hear the change. */
export function ThresholdScale({ thresholdHz }: { thresholdHz: number }) {
  const styles = useStyles();
  const { min, max } = TYPICAL_THRESHOLD_RANGE_HZ;
  const bandStyle = {
    left: convertToPercent(getSweepPosition(min)),
    right: convertToPercent(1 - getSweepPosition(max)),
  };
  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.track}>
        <View style={[styles.band, bandStyle]} />
        <View style={[styles.marker, { left: convertToPercent(getSweepPosition(thresholdHz)) }]} />
      </View>
      <View style={styles.labels}>
        {['Pulse', `${min}–${max} Hz`, 'Tone'].map((label) => (
          <AppText key={label} variant="caption" color="textSecondary" isCompact>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: { alignSelf: 'stretch', gap: 6, paddingHorizontal: SPACING.xs },
  track: { height: TRACK_HEIGHT, borderRadius: RADIUS.control, backgroundColor: colors.surface },
  band: { position: 'absolute', top: 0, bottom: 0, backgroundColor: addAlpha(colors.accent, 0.3) },
  marker: {
    position: 'absolute',
    top: -SPACING.xs,
    bottom: -SPACING.xs,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textPrimary,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));
