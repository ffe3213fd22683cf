import Svg, { Rect } from 'react-native-svg';

import { MINIATURE_COLUMN_COUNT, type MiniatureBlock } from '@/domain/project/summary';

/** The space around the blocks. */
export const MINIATURE_INSET = 6;
const MAX_LANE_HEIGHT = 12;
const BLOCK_HEIGHT_FRACTION = 0.72;
const BLOCK_GAP = 1;
const MIN_BLOCK_WIDTH = 1.5;

interface MiniatureBlocksProps {
  blocks: readonly MiniatureBlock[];
  laneCount: number;
  width: number;
  height: number;
  getColor(trackIndex: number): string;
}

/** An arrangement's blocks, in lanes that are centred vertically. */
export function MiniatureBlocks({
  blocks,
  laneCount,
  width,
  height,
  getColor,
}: MiniatureBlocksProps) {
  const columnWidth = (width - 2 * MINIATURE_INSET) / MINIATURE_COLUMN_COUNT;
  const laneHeight = Math.min(MAX_LANE_HEIGHT, (height - 2 * MINIATURE_INSET) / laneCount);
  const blockHeight = laneHeight * BLOCK_HEIGHT_FRACTION;
  const top = (height - laneHeight * (laneCount - 1) - blockHeight) / 2;
  return (
    <Svg width={width} height={height}>
      {blocks.map(({ trackIndex, startColumn, endColumn }, index) => (
        <Rect
          key={index}
          x={MINIATURE_INSET + startColumn * columnWidth + BLOCK_GAP / 2}
          y={top + trackIndex * laneHeight}
          width={Math.max(MIN_BLOCK_WIDTH, (endColumn - startColumn) * columnWidth - BLOCK_GAP)}
          height={blockHeight}
          rx={2}
          fill={getColor(trackIndex)}
        />
      ))}
    </Svg>
  );
}
