import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/controls/Chip';
import { SPACING } from '@/constants/tokens';
import { roundToStep } from '@/domain/common/math';
import { formatMultiplier, getMultiplier } from '@/domain/project/rateLane';
import { useProject } from '@/store/compose/projectSession';

import { useRatePointActions } from '../../project/useRatePointActions';
import { useTimeline } from '../timelineContext';
import { useThrottledValue } from '../useThrottledValue';

interface RateHeaderProps {
  playheadBeat: SharedValue<number>;
}

export function RateHeader({ playheadBeat }: RateHeaderProps) {
  const { session, layout } = useTimeline();
  const { addAtPlayhead } = useRatePointActions(session);
  const headerStyle = layout.hasWideHeaders ? styles.wide : styles.narrow;
  return (
    <View style={[headerStyle, { height: layout.rateLaneHeight }]}>
      <View accessible>
        <AppText variant="label" isCompact>
          Rate
        </AppText>
        <MultiplierReadout playheadBeat={playheadBeat} />
      </View>
      <Chip icon={Plus} title="Point" label="Add rate point" onPress={addAtPlayhead} />
    </View>
  );
}

/** The multiplier at the playhead. */
function MultiplierReadout({ playheadBeat }: RateHeaderProps) {
  const { session } = useTimeline();
  const points = useProject(session, (project) => project.ratePoints);
  const multiplier = useThrottledValue(() => {
    'worklet';
    return roundToStep(getMultiplier(points, playheadBeat.get()), 0.01);
  }, 1);
  return (
    <AppText
      testID="multiplier-readout"
      variant="title"
      color="accentText"
      isNumeric
      maxFontSizeMultiplier={1.15}
    >
      {formatMultiplier(multiplier)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  narrow: { paddingTop: SPACING.gap, paddingLeft: SPACING.gap, paddingRight: SPACING.xs, gap: 2 },
  wide: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingTop: SPACING.gap,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.gap,
  },
});
