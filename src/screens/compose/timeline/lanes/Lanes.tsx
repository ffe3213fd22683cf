import { StyleSheet, View } from 'react-native';

import { useProject } from '@/store/compose/sessionHooks';
import { addAlpha, createThemedStyles } from '@/theme/theme';

import { getTile, getTileX, type Tile, type TileWindow } from '../drawing/tiles';
import { getGridLines } from '../grid';
import { useTimeline } from '../timelineContext';
import { RateLane } from './RateLane';
import { TileRow } from './TileRow';
import { PinnedLabels, TrackLane } from './TrackLane';

const listIndices = (count: number) => Array.from({ length: count }, (_, index) => index);

/** The grid, the clips and the rate lane of the mounted tiles. */
export function Lanes({ tileWindow }: { tileWindow: TileWindow }) {
  const styles = useStyles();
  const { layout } = useTimeline();
  const { pixelsPerBeat, firstIndex, lastIndex } = tileWindow;
  const { endBeat } = getTile(lastIndex, pixelsPerBeat);
  const mountedSpan = { ...getTile(firstIndex, pixelsPerBeat), endBeat };
  const laneBottoms = [
    ...listIndices(layout.trackCount).map((index) => (index + 1) * layout.laneHeight),
    layout.contentHeight,
  ];

  return (
    <>
      <View collapsable={false} style={styles.tiles}>
        <TileRow tileWindow={tileWindow} TileContent={LaneTile} />
      </View>
      {listIndices(layout.trackCount).map((trackIndex) => (
        <PinnedLabels key={trackIndex} trackIndex={trackIndex} tile={mountedSpan} />
      ))}
      {laneBottoms.map((bottom) => (
        <View key={bottom} style={[styles.separator, { top: bottom - 1 }]} />
      ))}
    </>
  );
}

function LaneTile({ tile }: { tile: Tile }) {
  const { layout } = useTimeline();
  return (
    <>
      <Grid tile={tile} />
      {listIndices(layout.trackCount).map((trackIndex) => (
        <TrackLane key={trackIndex} trackIndex={trackIndex} tile={tile} />
      ))}
      <RateLane tile={tile} />
      <EndShade tile={tile} />
    </>
  );
}

function Grid({ tile }: { tile: Tile }) {
  const styles = useStyles();
  return getGridLines(tile, tile.pixelsPerBeat).map(({ beat, isMajor }) => (
    <View
      key={beat}
      style={[styles.gridLine, isMajor && styles.barLine, { left: getTileX(tile, beat) }]}
    />
  ));
}

/** Covers what lies after the project's end. */
function EndShade({ tile }: { tile: Tile }) {
  const styles = useStyles();
  const { session } = useTimeline();
  const endBeat = useProject(session, ({ lengthBeats }) => Math.min(lengthBeats, tile.endBeat));
  if (endBeat === tile.endBeat) return null;
  const left = getTileX(tile, endBeat);
  return <View style={[styles.endShade, left >= 0 && [styles.endLine, { left }]]} />;
}

const useStyles = createThemedStyles((colors) => ({
  // A stacking context of its own keeps the tiles' negative z-indices above the background.
  tiles: { ...StyleSheet.absoluteFill, zIndex: 0 },
  separator: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
  gridLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: addAlpha(colors.textSecondary, 0.06),
  },
  barLine: { backgroundColor: addAlpha(colors.textSecondary, 0.18) },
  endShade: { ...StyleSheet.absoluteFill, backgroundColor: addAlpha(colors.background, 0.7) },
  endLine: { borderLeftWidth: 1, borderColor: addAlpha(colors.textSecondary, 0.5) },
}));
