import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { formatPercent } from '@/domain/common/format';

import type { AdjustableProps } from '../controls/adjustable';
import { Slider } from '../controls/Slider';
import { Icon } from '../Icon';

const LEVEL_RANGE = { min: 0, max: 1 };

interface MasterFaderProps extends Pick<AdjustableProps, 'onGestureStart' | 'onGestureEnd'> {
  /** 0–1. */
  level: number;
  onChange(level: number): void;
  style?: StyleProp<ViewStyle>;
}

export function MasterFader({ level, style, ...handlers }: MasterFaderProps) {
  return (
    <View style={[styles.row, style]}>
      <Icon icon={level === 0 ? VolumeX : Volume2} size={18} color="textSecondary" />
      <Slider
        label="Master level"
        range={LEVEL_RANGE}
        step={0.01}
        value={level}
        valueText={formatPercent(level)}
        {...handlers}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
});
