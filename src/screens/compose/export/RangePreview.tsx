import { View } from 'react-native';

import { RADIUS } from '@/constants/tokens';
import { isTrackAudible } from '@/domain/project/mixing';
import { summarizeProject } from '@/domain/project/summary';
import type { BeatRange, Project } from '@/domain/project/types';
import { useContainerSize } from '@/hooks/useContainerSize';
import { addAlpha, createThemedStyles, getPaletteColor, useColors } from '@/theme/theme';

import { MINIATURE_INSET, MiniatureBlocks } from '../MiniatureBlocks';

const HEIGHT = 44;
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
  const audibility = tracks.map((track) => isTrackAudible(track, tracks));
  const getColor = (trackIndex: number) =>
    audibility[trackIndex]
      ? getPaletteColor(colors, trackIndex)
      : addAlpha(colors.textSecondary, SILENT_OPACITY);
  const getX = (beat: number) =>
    MINIATURE_INSET + (beat / lengthBeats) * (width - 2 * MINIATURE_INSET);

  return (
    <View aria-hidden onLayout={onLayout} style={styles.preview}>
      {width > 0 && (
        <MiniatureBlocks
          blocks={summarizeProject(project).blocks}
          laneCount={tracks.length}
          width={width}
          height={HEIGHT}
          getColor={getColor}
        />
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
