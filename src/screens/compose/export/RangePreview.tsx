import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { RADIUS } from '@/constants/tokens';
import { isTrackAudible } from '@/domain/project/mixing';
import { MINIATURE_COLUMN_COUNT, summarizeProject } from '@/domain/project/summary';
import type { BeatRange, Project } from '@/domain/project/types';
import { useContainerSize } from '@/hooks/useContainerSize';
import { addAlpha, createThemedStyles, getPaletteColor, useColors } from '@/theme/theme';

const HEIGHT = 44;
const INSET = 6;
const MAX_LANE_HEIGHT = 9;
const BLOCK_GAP = 1.5;
const MIN_BLOCK_WIDTH = 3;
const SILENT_OPACITY = 0.25;
const SHADE_OPACITY = 0.78;

interface RangePreviewProps {
  project: Project;
  /** Null for the whole project. */
  range: BeatRange | null;
}

/** A miniature of the arrangement in which everything that the export leaves out is dimmed. */
export function RangePreview({ project, range }: RangePreviewProps) {
  const styles = useStyles();
  const colors = useColors();
  const [{ width }, onLayout] = useContainerSize();
  const { tracks, lengthBeats } = project;
  const innerWidth = width - 2 * INSET;
  const columnWidth = innerWidth / MINIATURE_COLUMN_COUNT;
  const laneHeight = Math.min(MAX_LANE_HEIGHT, (HEIGHT - 2 * INSET) / tracks.length);
  const top = (HEIGHT - laneHeight * tracks.length + BLOCK_GAP) / 2;
  const audibility = tracks.map((track) => isTrackAudible(track, tracks));
  const getX = (beat: number) => INSET + (beat / lengthBeats) * innerWidth;

  return (
    <View aria-hidden onLayout={onLayout} style={styles.preview}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {summarizeProject(project).blocks.map(({ trackIndex, startColumn, endColumn }) => (
            <Rect
              key={`${trackIndex}:${startColumn}:${endColumn}`}
              x={INSET + startColumn * columnWidth + BLOCK_GAP / 2}
              y={top + trackIndex * laneHeight}
              width={Math.max(MIN_BLOCK_WIDTH, (endColumn - startColumn) * columnWidth - BLOCK_GAP)}
              height={laneHeight - BLOCK_GAP}
              rx={2}
              fill={
                audibility[trackIndex] ? getPaletteColor(colors, trackIndex) : colors.textSecondary
              }
              opacity={audibility[trackIndex] ? 1 : SILENT_OPACITY}
            />
          ))}
        </Svg>
      )}
      {width > 0 && range && (
        <>
          <View style={[styles.shade, { left: 0, width: getX(range.startBeat) }]} />
          <View style={[styles.shade, { left: getX(range.endBeat), right: 0 }]} />
          <View
            style={[
              styles.outline,
              { left: getX(range.startBeat) - 2, right: width - getX(range.endBeat) - 2 },
            ]}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    height: HEIGHT,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceInset,
    overflow: 'hidden',
  },
  shade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: addAlpha(colors.surfaceInset, SHADE_OPACITY),
  },
  outline: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    borderWidth: 1.5,
    borderRadius: RADIUS.control - 3,
    borderColor: colors.textPrimary,
  },
}));
