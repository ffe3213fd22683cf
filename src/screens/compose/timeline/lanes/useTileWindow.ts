import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getTileWindow, type TileWindow } from '../drawing/tiles';
import { getBeatAtX, type Viewport } from '../viewport';

/** During a pinch the tiles are stretched, and redrawn when that exceeds this factor. */
const MAX_STRETCH = 1.35;

/** The tiles to mount; null until the UI thread has reported them. It changes once per tile scrolled. */
export function useTileWindow(viewport: Viewport, viewWidth: number): TileWindow | null {
  const [tileWindow, setTileWindow] = useState<TileWindow | null>(null);
  const reportedWindow = useSharedValue<TileWindow | null>(null);

  useAnimatedReaction(
    () => ({
      view: { startBeat: getBeatAtX(viewport, 0), endBeat: getBeatAtX(viewport, viewWidth) },
      zoom: viewport.pixelsPerBeat.get(),
      isPinching: viewport.isPinching.get(),
    }),
    ({ view, zoom, isPinching }) => {
      const last = reportedWindow.get();
      const drawnZoom = last?.pixelsPerBeat ?? zoom;
      const canStretch = isPinching && Math.max(zoom / drawnZoom, drawnZoom / zoom) < MAX_STRETCH;
      const next = getTileWindow(view, canStretch ? drawnZoom : zoom);
      const isUnchanged =
        next.pixelsPerBeat === last?.pixelsPerBeat &&
        next.firstIndex === last.firstIndex &&
        next.lastIndex === last.lastIndex;
      if (isUnchanged) return;
      reportedWindow.set(next);
      scheduleOnRN(setTileWindow, next);
    },
  );

  return tileWindow;
}
