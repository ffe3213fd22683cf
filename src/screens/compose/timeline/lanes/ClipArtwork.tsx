import Svg, { Path } from 'react-native-svg';

import type { Clip } from '@/domain/project/types';
import { useProject } from '@/store/compose/sessionHooks';
import { useColors } from '@/theme/theme';

import { getClipPaths } from '../drawing/clipPaths';
import { type Tile, TILE_WIDTH } from '../drawing/tiles';
import { useTimeline } from '../timelineContext';
import { useClipColors } from './useClipColors';

const DOT_SIZE = 3.2;
const LINE_WIDTH = 2;

interface ClipArtworkProps {
  clips: readonly Clip[];
  tile: Tile;
  trackIndex: number;
}

/** The bodies, patterns and fades of a track's clips within one tile. */
export function ClipArtwork({ clips, tile, trackIndex }: ClipArtworkProps) {
  const { session, layout } = useTimeline();
  const { surfaceInset } = useColors();
  const { stroke, fill } = useClipColors(trackIndex);
  const tempoBpm = useProject(session, (project) => project.tempoBpm);
  const ratePoints = useProject(session, (project) => project.ratePoints);
  const paths = getClipPaths(clips, { tempoBpm, ratePoints }, tile, layout.clipHeight);
  if (!paths.bodies) return null;

  return (
    <Svg width={TILE_WIDTH} height={layout.clipHeight} fill="none" strokeLinecap="round">
      <Path d={paths.bodies} fill={fill} />
      {paths.crossfades !== '' && <Path d={paths.crossfades} fill={fill} fillOpacity={0.6} />}
      {paths.dots !== '' && <Path d={paths.dots} stroke={stroke} strokeWidth={DOT_SIZE} />}
      {paths.lines !== '' && <Path d={paths.lines} stroke={stroke} strokeWidth={LINE_WIDTH} />}
      {paths.fadeShades !== '' && (
        <Path d={paths.fadeShades} fill={surfaceInset} fillOpacity={0.55} />
      )}
      {paths.fadeCurves !== '' && <Path d={paths.fadeCurves} stroke={stroke} strokeWidth={1.2} />}
    </Svg>
  );
}
