import type { BeatRange } from '@/domain/project/types';

/** The timeline is drawn in columns of this width, so that no view grows with the project. */
export const TILE_WIDTH = 256;

/** A span of the timeline that is drawn at one zoom. */
export interface Tile extends BeatRange {
  pixelsPerBeat: number;
}

/** The mounted tiles: those in view, and one more on each side. */
export interface TileWindow {
  pixelsPerBeat: number;
  firstIndex: number;
  lastIndex: number;
}

/** Tile 0 starts this many points before beat 0, to hold what overhangs it. */
const ORIGIN_X = 16;

export function getTile(index: number, pixelsPerBeat: number): Tile {
  const startBeat = (index * TILE_WIDTH - ORIGIN_X) / pixelsPerBeat;
  return { startBeat, endBeat: startBeat + TILE_WIDTH / pixelsPerBeat, pixelsPerBeat };
}

export function getTileWindow(view: BeatRange, pixelsPerBeat: number): TileWindow {
  'worklet';
  const getIndex = (beat: number) => Math.floor((beat * pixelsPerBeat + ORIGIN_X) / TILE_WIDTH);
  const firstIndex = Math.max(0, getIndex(view.startBeat) - 1);
  return { pixelsPerBeat, firstIndex, lastIndex: getIndex(view.endBeat) + 1 };
}

export function listTileIndices({ firstIndex, lastIndex }: TileWindow): number[] {
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

export function getTileX(tile: Tile, beat: number): number {
  return (beat - tile.startBeat) * tile.pixelsPerBeat;
}
