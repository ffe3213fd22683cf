import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type Tile, TILE_WIDTH } from '../drawing/tiles';
import { useTimeline } from '../timelineContext';
import { getBeatX } from '../viewport';

interface TileViewProps {
  tile: Tile;
  /** Earlier tiles lie on top, so that a label can overhang the next one. */
  index: number;
  children: ReactNode;
}

/** Positions a tile on the UI thread. Give it a new key when the tile's zoom changes. */
export function TileView({ tile, index, children }: TileViewProps) {
  const { viewport } = useTimeline();
  const pixelRatio = PixelRatio.get();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      // On whole pixels, so that no seam shows between tiles.
      { translateX: Math.round(getBeatX(viewport, tile.startBeat) * pixelRatio) / pixelRatio },
      { scaleX: viewport.pixelsPerBeat.get() / tile.pixelsPerBeat },
    ],
  }));
  return (
    <Animated.View style={[styles.tile, { zIndex: -index }, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, bottom: 0, width: TILE_WIDTH, transformOrigin: 'left' },
});
