import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type { BeatRange } from '@/domain/project/types';
import { useLoop } from '@/store/compose/sessionHooks';
import { addAlpha, createThemedStyles } from '@/theme/theme';

import type { Draft } from '../gestures/types';
import { RULER_BAND_HEIGHT } from '../lanes/Ruler';
import { RULER_HEIGHT } from '../layout';
import { useTimeline } from '../timelineContext';
import { getBeatX } from '../viewport';
import { getSpanStyle, spanStyles } from './spanStyle';

const GRIP_WIDTH = 4;

/** The looped range, or the range that a drag on the ruler is selecting. */
export function LoopOverlay({ draft }: { draft: SharedValue<Draft | null> }) {
  const styles = useStyles();
  const { session, viewport, layout } = useTimeline();
  const loop = useLoop(session);
  const range = useDerivedValue(() => {
    const current = draft.get();
    return current?.kind === 'range' ? current.range : loop;
  });
  const spanStyle = useAnimatedStyle(() => getSpanStyle(viewport, layout.viewWidth, range.get()));
  return (
    <>
      <Animated.View testID="loop-range" style={[spanStyles.span, styles.range, spanStyle]}>
        <View style={styles.band} />
      </Animated.View>
      <Grip range={range} edge="startBeat" />
      <Grip range={range} edge="endBeat" />
    </>
  );
}

interface GripProps {
  range: Readonly<SharedValue<BeatRange | null>>;
  edge: keyof BeatRange;
}

function Grip({ range, edge }: GripProps) {
  const { viewport } = useTimeline();
  const positionStyle = useAnimatedStyle(() => {
    const beat = range.get()?.[edge];
    const translateX = beat === undefined ? -2 * GRIP_WIDTH : getBeatX(viewport, beat);
    return { transform: [{ translateX }] };
  });
  return <Animated.View style={[useStyles().grip, positionStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  range: {
    top: RULER_HEIGHT - RULER_BAND_HEIGHT,
    bottom: 0,
    backgroundColor: addAlpha(colors.accent, 0.06),
  },
  band: {
    height: RULER_BAND_HEIGHT,
    borderTopWidth: 2,
    borderColor: colors.accentText,
    backgroundColor: addAlpha(colors.accent, 0.14),
  },
  grip: {
    position: 'absolute',
    top: RULER_HEIGHT - RULER_BAND_HEIGHT,
    left: -GRIP_WIDTH / 2,
    width: GRIP_WIDTH,
    height: RULER_BAND_HEIGHT,
    borderRadius: GRIP_WIDTH / 2,
    backgroundColor: colors.accentText,
  },
}));
