import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/controls/Chip';
import { SPACING } from '@/constants/tokens';
import { roundToStep } from '@/domain/common/math';
import { formatMultiplier, getMultiplier } from '@/domain/project/rateLane';
import { useProject } from '@/store/compose/sessionHooks';
import { useFontScale } from '@/theme/fontScale';
import { createThemedStyles } from '@/theme/theme';

import { useRatePointActions } from '../../project/useRatePointActions';
import { useTimeline } from '../timelineContext';
import { useThrottledValue } from '../useThrottledValue';

interface RateHeaderProps {
  playheadBeat: SharedValue<number>;
}

export function RateHeader({ playheadBeat }: RateHeaderProps) {
  const { session, layout } = useTimeline();
  const styles = useStyles();
  const { addAtPlayhead } = useRatePointActions(session);
  const hasRoomForTitle = useFontScale() === 1;
  const headerStyle = layout.hasWideHeaders ? styles.wide : styles.narrow;
  return (
    <View style={[styles.header, headerStyle, { height: layout.rateLaneHeight }]}>
      <View accessible style={styles.readout}>
        <AppText variant="label" isCompact>
          Rate
        </AppText>
        <MultiplierReadout playheadBeat={playheadBeat} />
      </View>
      <Chip
        icon={Plus}
        title={hasRoomForTitle ? 'Point' : undefined}
        label="Add rate point"
        onPress={addAtPlayhead}
      />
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

const useStyles = createThemedStyles((colors) => ({
  header: { borderBottomWidth: 1, borderColor: colors.divider },
  narrow: { paddingTop: SPACING.gap, paddingHorizontal: 6, gap: SPACING.xs },
  readout: { paddingLeft: 6 },
  wide: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingTop: SPACING.gap,
    paddingLeft: 6,
    paddingRight: SPACING.gap,
  },
}));
