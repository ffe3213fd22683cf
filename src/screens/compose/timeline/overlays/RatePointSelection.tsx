import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { RatePoint } from '@/domain/project/types';
import { useProject } from '@/store/compose/sessionHooks';
import { addAlpha, createThemedStyles, useColors } from '@/theme/theme';

import { getRatePaths } from '../drawing/ratePaths';
import type { Draft } from '../gestures/types';
import { RATE_LINE_WIDTH } from '../lanes/RateLane';
import { getMultiplierY } from '../layout';
import { useTimeline } from '../timelineContext';
import { getBeatAtX, getBeatX } from '../viewport';
import { AnimatedPath } from './AnimatedPath';

const MARKER_SIZE = 18;

interface RatePointSelectionProps {
  point: RatePoint;
  isDragging: boolean;
  draft: SharedValue<Draft | null>;
}

/** Marks the selected rate point. During a drag it shows the line that the lane will have. */
export function RatePointSelection({ point, isDragging, draft }: RatePointSelectionProps) {
  const styles = useStyles();
  const { layout, viewport } = useTimeline();
  const shownPoint = useDerivedValue(() => {
    const current = draft.get();
    return current?.kind === 'ratePoint' ? current.point : point;
  });
  const markerStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: getBeatX(viewport, shownPoint.get().beat) },
      { translateY: getMultiplierY(shownPoint.get().multiplier, layout.rateLaneHeight) },
    ],
  }));
  const frame = { top: layout.rateLaneTop, height: layout.rateLaneHeight };

  return (
    <View aria-hidden style={[styles.lane, frame, isDragging && styles.covered]}>
      {isDragging && <DraftLine draggedPoint={shownPoint} />}
      <Animated.View style={[styles.marker, markerStyle]} />
    </View>
  );
}

function DraftLine({ draggedPoint }: { draggedPoint: Readonly<SharedValue<RatePoint>> }) {
  const { accentText } = useColors();
  const { session, layout, viewport } = useTimeline();
  const points = useProject(session, (project) => project.ratePoints);
  const lineProps = useAnimatedProps(() => {
    const dragged = draggedPoint.get();
    const view = {
      startBeat: getBeatAtX(viewport, 0),
      endBeat: getBeatAtX(viewport, layout.viewWidth),
      pixelsPerBeat: viewport.pixelsPerBeat.get(),
    };
    const draftPoints = points.map((point) => (point.id === dragged.id ? dragged : point));
    return { d: getRatePaths(draftPoints, view, layout.rateLaneHeight).line };
  });
  return (
    <Svg width={layout.viewWidth} height={layout.rateLaneHeight} fill="none">
      <AnimatedPath animatedProps={lineProps} stroke={accentText} strokeWidth={RATE_LINE_WIDTH} />
    </Svg>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lane: { position: 'absolute', left: 0, right: 0 },
  covered: { backgroundColor: addAlpha(colors.surfaceInset, 0.66) },
  marker: {
    position: 'absolute',
    top: -MARKER_SIZE / 2,
    left: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.textPrimary,
    backgroundColor: colors.accent,
  },
}));
