import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import type { RateReadout as Readout } from '@/domain/music/rates';

import { AppText } from '../AppText';
import { LiveText } from '../LiveText';
import { Touchable } from './Touchable';

interface RateReadoutProps extends Readout {
  /** Opens numeric entry. Without it the readout is plain text. */
  onPress?(): void;
}

/** The large figure above a rate control, such as "220 Hz A3". */
export function RateReadout({ value, unit, note, onPress }: RateReadoutProps) {
  const text = (
    <LiveText variant="display" numberOfLines={1} isCompact testID="rate-readout">
      {value}
      <AppText color="textSecondary" isCompact style={styles.unit}>{` ${unit}`}</AppText>
      {note !== undefined && (
        <AppText variant="heading" color="accentText" isCompact style={styles.unit}>
          {` ${note}`}
        </AppText>
      )}
    </LiveText>
  );
  if (!onPress) return text;
  return (
    <Touchable
      label={`Type the rate, now ${[value, unit, note].join(' ').trim()}`}
      onPress={onPress}
      style={styles.target}
    >
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  // A nested line height would replace the figure's on iOS.
  unit: { lineHeight: 38 },
});
