import { View } from 'react-native';

import { RADIUS } from '@/constants/tokens';
import { MINIATURE_COLUMN_COUNT, type MiniatureBlock } from '@/domain/project/summary';
import { createThemedStyles, getPaletteColor, useColors } from '@/theme/theme';

import { MiniatureBlocks } from '../MiniatureBlocks';

const SIZE = { width: 84, height: 60 };
const MIN_LANE_COUNT = 4;
const EMPTY_LANES = Array.from({ length: MIN_LANE_COUNT }, (_, trackIndex) => ({
  trackIndex,
  startColumn: 0,
  endColumn: MINIATURE_COLUMN_COUNT,
}));

/** A project's arrangement at a glance. Without clips it shows empty lanes. */
export function ProjectMiniature({ blocks }: { blocks: readonly MiniatureBlock[] }) {
  const styles = useStyles();
  const colors = useColors();
  const isEmpty = blocks.length === 0;
  return (
    <View aria-hidden style={styles.frame}>
      <MiniatureBlocks
        blocks={isEmpty ? EMPTY_LANES : blocks}
        laneCount={Math.max(MIN_LANE_COUNT, (blocks.at(-1)?.trackIndex ?? 0) + 1)}
        getColor={(trackIndex) => (isEmpty ? colors.surface : getPaletteColor(colors, trackIndex))}
        {...SIZE}
      />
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
