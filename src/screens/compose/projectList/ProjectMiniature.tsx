import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { RADIUS } from '@/constants/tokens';
import { MINIATURE_COLUMN_COUNT, type MiniatureBlock } from '@/domain/project/summary';
import { createThemedStyles, getPaletteColor, useColors } from '@/theme/theme';

const WIDTH = 84;
const HEIGHT = 60;
const PADDING = 7;
const MIN_ROW_COUNT = 4;
const BLOCK_HEIGHT_FRACTION = 0.68;
const COLUMN_WIDTH = (WIDTH - 2 * PADDING) / MINIATURE_COLUMN_COUNT;
const MIN_BLOCK_WIDTH = 1.5;

/** A project's arrangement at a glance. Without clips it shows empty lanes. */
export function ProjectMiniature({ blocks }: { blocks: readonly MiniatureBlock[] }) {
  const styles = useStyles();
  const colors = useColors();
  const rowCount = Math.max(MIN_ROW_COUNT, (blocks.at(-1)?.trackIndex ?? 0) + 1);
  const rowHeight = (HEIGHT - 2 * PADDING) / rowCount;
  const height = rowHeight * BLOCK_HEIGHT_FRACTION;
  const emptyLanes = Array.from({ length: MIN_ROW_COUNT }, (_, trackIndex) => ({
    trackIndex,
    startColumn: 0,
    endColumn: MINIATURE_COLUMN_COUNT,
  }));
  const isEmpty = blocks.length === 0;

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        {(isEmpty ? emptyLanes : blocks).map(({ trackIndex, startColumn, endColumn }, index) => (
          <Rect
            key={index}
            x={PADDING + startColumn * COLUMN_WIDTH}
            y={PADDING + (trackIndex + 0.5) * rowHeight - height / 2}
            width={Math.max(MIN_BLOCK_WIDTH, (endColumn - startColumn) * COLUMN_WIDTH - 1)}
            height={height}
            rx={2}
            fill={isEmpty ? colors.surface : getPaletteColor(colors, trackIndex)}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceInset,
    pointerEvents: 'none',
  },
}));
