import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { formatPercent } from '@/domain/common/format';
import { REVERB_OPTIONS } from '@/domain/patch/patches';
import { usePatchEditor, usePatchEditorStore } from '@/store/patchEditor/patchEditorStore';

import { AppText } from '../AppText';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Slider } from '../controls/Slider';

const MIX_RANGE = { min: 0, max: 1 };

export function ReverbControls() {
  const reverbType = usePatchEditor(({ patch }) => patch.reverbType);
  const reverbMix = usePatchEditor(({ patch }) => patch.reverbMix);
  const { edit, beginGesture, endGesture } = usePatchEditorStore().getState();
  return (
    <View>
      <SegmentedControl
        label="Reverb"
        options={REVERB_OPTIONS}
        value={reverbType}
        onChange={(type) => edit((patch) => ({ ...patch, reverbType: type }))}
      />
      <View style={styles.mixRow}>
        <AppText variant="detail" color="textSecondary" aria-hidden>
          Mix
        </AppText>
        <Slider
          label="Reverb mix"
          range={MIX_RANGE}
          step={0.01}
          value={reverbMix}
          valueText={formatPercent(reverbMix)}
          onChange={(mix) => edit((patch) => ({ ...patch, reverbMix: mix }))}
          onGestureStart={beginGesture}
          onGestureEnd={endGesture}
          style={styles.slider}
        />
        <AppText
          variant="label"
          color={reverbType === 'off' ? 'textSecondary' : 'textPrimary'}
          isNumeric
          aria-hidden
          style={styles.percent}
        >
          {formatPercent(reverbMix)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mixRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.gap,
  },
  slider: { flex: 1 },
  percent: { minWidth: 40, textAlign: 'right' },
});
