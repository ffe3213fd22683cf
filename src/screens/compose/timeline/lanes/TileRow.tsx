import type { ComponentType } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getTile, listTileIndices, type Tile, TILE_WIDTH, type TileWindow } from '../drawing/tiles';
import { useTimeline } from '../timelineContext';
import { getBeatX } from '../viewport';

interface TileRowProps {
  tileWindow: TileWindow;
  TileContent: ComponentType<{ tile: Tile }>;
}

/** The mounted tiles, side by side. Earlier ones lie on top, so that a label can overhang. */
export function TileRow({ tileWindow, TileContent }: TileRowProps) {
  const { pixelsPerBeat } = tileWindow;
  return listTileIndices(tileWindow).map((index) => (
    <TileView
      key={`${pixelsPerBeat}:${index}`}
      index={index}
      pixelsPerBeat={pixelsPerBeat}
      TileContent={TileContent}
    />
  ));
}

interface TileViewProps extends Pick<TileRowProps, 'TileContent'> {
  index: number;
  pixelsPerBeat: number;
}

/** Scrolls and stretches on the UI thread. It needs a new key when the zoom changes. */
function TileView({ index, pixelsPerBeat, TileContent }: TileViewProps) {
  const { viewport } = useTimeline();
  const pixelRatio = PixelRatio.get();
  const tile = getTile(index, pixelsPerBeat);
  const { startBeat } = tile;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      // On whole pixels, so that no seam shows between tiles.
      { translateX: Math.round(getBeatX(viewport, startBeat) * pixelRatio) / pixelRatio },
      { scaleX: viewport.pixelsPerBeat.get() / pixelsPerBeat },
    ],
  }));
  return (
    <Animated.View testID="timeline-tile" style={[styles.tile, { zIndex: -index }, positionStyle]}>
      <TileContent tile={tile} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, bottom: 0, width: TILE_WIDTH, transformOrigin: 'left' },
});
