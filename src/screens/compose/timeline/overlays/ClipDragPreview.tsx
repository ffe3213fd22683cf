import { useState } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { ClipLocation } from '@/domain/project/clipEdits';
import { getClipEndBeat } from '@/domain/project/mixing';
import { addAlpha, createThemedStyles } from '@/theme/theme';

import { TILE_WIDTH } from '../drawing/tiles';
import type { DragOffset } from '../gestures/types';
import { ClipArtwork } from '../lanes/ClipArtwork';
import { ClipName } from '../lanes/ClipLabel';
import { CLIP_INSET, CLIP_RADIUS } from '../layout';
import { useTimeline } from '../timelineContext';
import { getBeatAtX, getBeatX, type Viewport } from '../viewport';

interface ClipDragPreviewProps {
  location: ClipLocation;
  offset: SharedValue<DragOffset>;
}

/** The part of the clip that was in view when it was lifted. */
function getLiftedSpan({ clip }: ClipLocation, viewport: Viewport, viewWidth: number) {
  return {
    startBeat: Math.max(clip.startBeat, getBeatAtX(viewport, -CLIP_RADIUS)),
    endBeat: Math.min(getClipEndBeat(clip), getBeatAtX(viewport, viewWidth + CLIP_RADIUS)),
    pixelsPerBeat: viewport.pixelsPerBeat.get(),
  };
}

/** A copy of the clip that follows the finger. It is drawn once, when the move starts. */
export function ClipDragPreview({ location, offset }: ClipDragPreviewProps) {
  const styles = useStyles();
  const { layout, viewport } = useTimeline();
  const { clip, trackIndex } = location;
  const [span] = useState(() => getLiftedSpan(location, viewport, layout.viewWidth));
  const { startBeat, endBeat, pixelsPerBeat } = span;
  const width = Math.max(0, (endBeat - startBeat) * pixelsPerBeat);
  const tileBeats = TILE_WIDTH / pixelsPerBeat;
  const tiles = Array.from({ length: Math.ceil(width / TILE_WIDTH) }, (_, index) => ({
    startBeat: startBeat + index * tileBeats,
    endBeat: startBeat + (index + 1) * tileBeats,
    pixelsPerBeat,
  }));

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: getBeatX(viewport, startBeat + offset.get().beats) },
      { translateY: offset.get().y },
    ],
  }));
  const top = trackIndex * layout.laneHeight + CLIP_INSET;

  return (
    <Animated.View
      aria-hidden
      testID="clip-drag-preview"
      style={[styles.preview, { top, width, height: layout.clipHeight }, positionStyle]}
    >
      {tiles.map((tile, index) => (
        <View key={index} style={[styles.tile, { left: index * TILE_WIDTH }]}>
          <ClipArtwork clips={[clip]} tile={tile} trackIndex={trackIndex} />
        </View>
      ))}
      <ClipName name={clip.patch.name} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    position: 'absolute',
    left: 0,
    overflow: 'hidden',
    borderRadius: CLIP_RADIUS,
    backgroundColor: addAlpha(colors.surface, 0.85),
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.35)',
  },
  tile: { position: 'absolute', top: 0 },
}));
