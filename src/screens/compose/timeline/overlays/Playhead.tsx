import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { createThemedStyles, useColors } from '@/theme/theme';

import { RULER_BAND_HEIGHT } from '../lanes/Ruler';
import { RULER_HEIGHT } from '../layout';
import { useTimeline } from '../timelineContext';
import { getBeatX } from '../viewport';

const HEAD_WIDTH = 13;
const HEAD_HEIGHT = 9;

export function Playhead({ playheadBeat }: { playheadBeat: SharedValue<number> }) {
  const styles = useStyles();
  const { textPrimary } = useColors();
  const { viewport } = useTimeline();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getBeatX(viewport, playheadBeat.get()) }],
  }));
  return (
    <Animated.View aria-hidden testID="playhead" style={[styles.playhead, positionStyle]}>
      <Svg width={HEAD_WIDTH} height={HEAD_HEIGHT}>
        <Path d={`M0 0H${HEAD_WIDTH}L${HEAD_WIDTH / 2} ${HEAD_HEIGHT}Z`} fill={textPrimary} />
      </Svg>
      <View style={styles.line} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  playhead: {
    position: 'absolute',
    top: RULER_HEIGHT - RULER_BAND_HEIGHT,
    bottom: 0,
    left: 0.5 - HEAD_WIDTH / 2,
    width: HEAD_WIDTH,
    alignItems: 'center',
  },
  line: { flex: 1, width: 1.5, marginTop: -2, backgroundColor: colors.textPrimary },
}));
