import type { ComponentType, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getTile, listTileIndices, type Tile, TILE_WIDTH, type TileWindow } from '../drawing/tiles';
import { useTimeline } from '../timelineContext';
import { getBeatX } from '../viewport';

/** Tiles share one animated view per group. A limited size keeps their offsets exact as floats. */
const TILES_PER_GROUP = 16;

const getGroupIndex = (tileIndex: number) => Math.floor(tileIndex / TILES_PER_GROUP);

interface TileRowProps {
  tileWindow: TileWindow;
  TileContent: ComponentType<{ tile: Tile }>;
}

/** The mounted tiles, side by side. Earlier ones lie on top, so that a label can overhang. */
export function TileRow({ tileWindow, TileContent }: TileRowProps) {
  const { pixelsPerBeat } = tileWindow;
  const tileIndices = listTileIndices(tileWindow);
  const groupIndices = [...new Set(tileIndices.map(getGroupIndex))];
  return groupIndices.map((groupIndex) => (
    <TileGroup
      key={`${pixelsPerBeat}:${groupIndex}`}
      index={groupIndex}
      pixelsPerBeat={pixelsPerBeat}
    >
      {tileIndices
        .filter((index) => getGroupIndex(index) === groupIndex)
        .map((index) => (
          <TileView
            key={index}
            index={index}
            pixelsPerBeat={pixelsPerBeat}
            TileContent={TileContent}
          />
        ))}
    </TileGroup>
  ));
}

interface TileGroupProps {
  index: number;
  pixelsPerBeat: number;
  children: ReactNode;
}

/** Scrolls and stretches its tiles on the UI thread. It needs a new key when the zoom changes. */
function TileGroup({ index, pixelsPerBeat, children }: TileGroupProps) {
  const { viewport } = useTimeline();
  const pixelRatio = PixelRatio.get();
  const { startBeat } = getTile(index * TILES_PER_GROUP, pixelsPerBeat);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      // On whole pixels, so that no seam shows between groups.
      { translateX: Math.round(getBeatX(viewport, startBeat) * pixelRatio) / pixelRatio },
      { scaleX: viewport.pixelsPerBeat.get() / pixelsPerBeat },
    ],
  }));
  return (
    <Animated.View testID="tile-group" style={[styles.group, { zIndex: -index }, positionStyle]}>
      {children}
    </Animated.View>
  );
}

interface TileViewProps extends Pick<TileRowProps, 'TileContent'> {
  index: number;
  pixelsPerBeat: number;
}

function TileView({ index, pixelsPerBeat, TileContent }: TileViewProps) {
  const left = (index % TILES_PER_GROUP) * TILE_WIDTH;
  return (
    <View style={[styles.tile, { left, zIndex: -index }]}>
      <TileContent tile={getTile(index, pixelsPerBeat)} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TILES_PER_GROUP * TILE_WIDTH,
    transformOrigin: 'left',
  },
  tile: { position: 'absolute', top: 0, bottom: 0, width: TILE_WIDTH },
});
