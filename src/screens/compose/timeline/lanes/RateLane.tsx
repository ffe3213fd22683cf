import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { formatMultiplier } from '@/domain/project/rateLane';
import { formatBarAndBeat } from '@/domain/project/time';
import type { RatePoint } from '@/domain/project/types';
import { useProject } from '@/store/compose/sessionHooks';
import { useColors } from '@/theme/theme';

import { useRatePointActions } from '../../project/useRatePointActions';
import { getRatePaths, RATE_POINT_RADIUS } from '../drawing/ratePaths';
import { getTileX, type Tile, TILE_WIDTH } from '../drawing/tiles';
import { getMultiplierY } from '../layout';
import { useTimeline } from '../timelineContext';

export const RATE_LINE_WIDTH = 2;
/** With more points in a tile, screen readers reach them by zooming in. */
const MAX_ELEMENTS_PER_TILE = 24;

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Type the multiplier' },
  { name: 'promptForPosition', label: 'Type the position' },
  { name: 'removePoint', label: 'Delete' },
];

/** The rate lane within one tile. */
export function RateLane({ tile }: { tile: Tile }) {
  const { session, layout } = useTimeline();
  const colors = useColors();
  const points = useProject(session, (project) => project.ratePoints);
  const height = layout.rateLaneHeight;
  const { line, markers } = getRatePaths(points, tile, height);
  const pointsInTile = points.filter(({ beat }) => beat >= tile.startBeat && beat < tile.endBeat);
  const markerSize = 2 * RATE_POINT_RADIUS;

  return (
    <View style={[styles.lane, { top: layout.rateLaneTop, height }]}>
      <Svg aria-hidden width={TILE_WIDTH} height={height} fill="none" strokeLinecap="round">
        <Path d={`${line}V${height}H-8Z`} fill={colors.accent} fillOpacity={0.11} />
        <Path
          d={`M2 ${getMultiplierY(1, height)}H${TILE_WIDTH}`}
          stroke={colors.textSecondary}
          strokeOpacity={0.5}
          strokeDasharray="2 6"
        />
        <Path d={line} stroke={colors.accentText} strokeWidth={RATE_LINE_WIDTH} />
        {markers !== '' && (
          <>
            <Path d={markers} stroke={colors.accentText} strokeWidth={markerSize + 2} />
            <Path d={markers} stroke={colors.surfaceInset} strokeWidth={markerSize - 2} />
          </>
        )}
      </Svg>
      {pointsInTile.length <= MAX_ELEMENTS_PER_TILE &&
        pointsInTile.map((point) => <RatePointElement key={point.id} point={point} tile={tile} />)}
    </View>
  );
}

/** A point's element for screen readers. Touches go to the timeline's gesture. */
function RatePointElement({ point, tile }: { point: RatePoint; tile: Tile }) {
  const { session, layout } = useTimeline();
  const actions = useRatePointActions(session);
  const position = {
    left: getTileX(tile, point.beat) - MIN_TOUCH_SIZE / 2,
    top: getMultiplierY(point.multiplier, layout.rateLaneHeight) - MIN_TOUCH_SIZE / 2,
  };
  return (
    <View
      accessible
      role="button"
      aria-label={`Rate point ${formatMultiplier(point.multiplier)}, ${formatBarAndBeat(point.beat).toLowerCase()}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityTap={() => actions.promptForMultiplier(point)}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        if (actionName === 'removePoint' || actionName === 'promptForPosition')
          actions[actionName](point);
        else actions.promptForMultiplier(point);
      }}
      style={[styles.point, position]}
    />
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: 0, right: 0 },
  point: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
