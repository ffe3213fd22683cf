import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnUI } from 'react-native-worklets';

import { AppText } from '@/components/AppText';
import { getAdjustableViewProps } from '@/components/controls/adjustable';
import { BEATS_PER_BAR } from '@/constants/limits';
import { formatBarAndBeat } from '@/domain/project/time';
import { createThemedStyles, useColors } from '@/theme/theme';

import { getTileX, type Tile, TILE_WIDTH, type TileWindow } from '../drawing/tiles';
import { getGridLines } from '../grid';
import { RULER_HEIGHT } from '../layout';
import { useTimeline } from '../timelineContext';
import { useThrottledValue } from '../useThrottledValue';
import { revealBeats, type ScrollLimits } from '../viewport';
import { TileRow } from './TileRow';

/** The ruler is drawn in the lower part of its touch target. */
export const RULER_BAND_HEIGHT = 30;
const MINOR_TICK_HEIGHT = 6;
const MAJOR_TICK_HEIGHT = 24;

export function Ruler({ tileWindow }: { tileWindow: TileWindow }) {
  return (
    <View aria-hidden collapsable={false} style={useStyles().ruler}>
      <TileRow tileWindow={tileWindow} TileContent={RulerTile} />
    </View>
  );
}

function RulerTile({ tile }: { tile: Tile }) {
  const styles = useStyles();
  const { textSecondary } = useColors();
  const lines = getGridLines(tile, tile.pixelsPerBeat);
  const ticks = lines.map(({ beat, isMajor }) => {
    const height = isMajor ? MAJOR_TICK_HEIGHT : MINOR_TICK_HEIGHT;
    return `M${getTileX(tile, beat) + 0.5} ${RULER_HEIGHT}v${-height}`;
  });
  return (
    <>
      <Svg width={TILE_WIDTH} height={RULER_HEIGHT}>
        <Path d={ticks.join('')} stroke={textSecondary} strokeOpacity={0.5} />
      </Svg>
      {lines
        .filter((line) => line.isMajor)
        .map(({ beat }) => (
          <AppText
            key={beat}
            variant="caption"
            color="textSecondary"
            isNumeric
            isCompact
            style={[styles.barNumber, { left: getTileX(tile, beat) + 5 }]}
          >
            {beat / BEATS_PER_BAR + 1}
          </AppText>
        ))}
    </>
  );
}

interface PlayheadElementProps {
  playheadBeat: SharedValue<number>;
  limits: ScrollLimits;
}

/** Lets a screen reader move the playhead, and the view with it, by bars. */
export function PlayheadElement({ playheadBeat, limits }: PlayheadElementProps) {
  const { session, viewport } = useTimeline();
  const beat = useThrottledValue(() => {
    'worklet';
    return Math.floor(playheadBeat.get() + 1e-6);
  }, 0);

  function seek(targetBeat: number) {
    session.seek(targetBeat);
    scheduleOnUI(revealBeats, viewport, limits, { startBeat: targetBeat, endBeat: targetBeat });
  }

  const viewProps = getAdjustableViewProps(
    { label: 'Playhead', value: beat, valueText: formatBarAndBeat(beat), onChange: seek },
    { min: 0, max: limits.lengthBeats },
    (direction) => {
      const barIndex = Math.round(session.getPlayheadBeat()) / BEATS_PER_BAR;
      const nextBarIndex = direction > 0 ? Math.floor(barIndex) + 1 : Math.ceil(barIndex) - 1;
      seek(nextBarIndex * BEATS_PER_BAR);
    },
  );
  return <View style={useStyles().ruler} {...viewProps} />;
}

const useStyles = createThemedStyles(() => ({
  ruler: { position: 'absolute', top: 0, left: 0, right: 0, height: RULER_HEIGHT, zIndex: 0 },
  barNumber: { position: 'absolute', bottom: 10, width: 44 },
}));
