import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { formatPercent } from '@/domain/common/format';
import { useSettings } from '@/store/settingsStore';

import { Slider } from '../controls/Slider';
import { Icon } from '../Icon';

const LEVEL_RANGE = { min: 0, max: 1 };

export function MasterLevel({ style }: { style?: StyleProp<ViewStyle> }) {
  const masterLevel = useSettings((state) => state.masterLevel);
  const setSetting = useSettings((state) => state.setSetting);
  return (
    <View style={[styles.row, style]}>
      <Icon icon={masterLevel === 0 ? VolumeX : Volume2} size={18} color="textSecondary" />
      <Slider
        label="Master level"
        range={LEVEL_RANGE}
        step={0.01}
        value={masterLevel}
        valueText={formatPercent(masterLevel)}
        onChange={(level) => setSetting('masterLevel', level)}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
});
