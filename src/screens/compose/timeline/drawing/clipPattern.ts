import { isTone } from '@/domain/music/rates';
import { getRatioValue } from '@/domain/music/ratios';
import { countBaseCycles, getBasePhase, type RateContext } from '@/domain/project/clipPhase';
import { getClipEndBeat } from '@/domain/project/mixing';
import { convertBeatsToSeconds } from '@/domain/project/time';
import type { Clip } from '@/domain/project/types';

import { type Band, formatPoint } from './shapes';
import { getTileX, type Tile } from './tiles';

/** Onsets are interpolated within columns of this width. */
const COLUMN_WIDTH = 8;
/** Closer pulses are drawn at this spacing, so that they still differ from a tone. */
const MIN_DOT_SPACING = 4;
/** An onset on a clip's edge is drawn this far inside. */
const EDGE_INSET = 2.5;
/** Covers a dot that straddles two tiles. */
const TILE_OVERLAP = 8;
const MAX_ROW_COUNT = 8;
const EPSILON = 1e-6;

export interface PatternPaths {
  /** One short stroke for each pulse. */
  dots: string;
  lines: string;
}

interface Column {
  startX: number;
  endX: number;
  startPhase: number;
  endPhase: number;
  durationSeconds: number;
}

function getColumns(clip: Clip, context: RateContext, tile: Tile): Column[] {
  const overlapBeats = TILE_OVERLAP / tile.pixelsPerBeat;
  const firstBeat = Math.max(clip.startBeat, tile.startBeat - overlapBeats);
  const lastBeat = Math.min(getClipEndBeat(clip), tile.endBeat + overlapBeats);
  const columnCount = Math.ceil(((lastBeat - firstBeat) * tile.pixelsPerBeat) / COLUMN_WIDTH);
  const columnBeats = (lastBeat - firstBeat) / columnCount;

  const columns: Column[] = [];
  for (let index = 0; index < columnCount; index++) {
    const startBeat = firstBeat + index * columnBeats;
    const endBeat = startBeat + columnBeats;
    const startPhase = columns.at(-1)?.endPhase ?? getBasePhase(clip, context, firstBeat);
    columns.push({
      startX: getTileX(tile, startBeat),
      endX: getTileX(tile, endBeat),
      startPhase,
      endPhase: startPhase + countBaseCycles(clip, context, startBeat, endBeat),
      durationSeconds: convertBeatsToSeconds(columnBeats, context.tempoBpm),
    });
  }
  return columns;
}

/** Where the dots of a voice with `ratio` lie within a column. */
function getDotXs({ startX, endX, startPhase, endPhase }: Column, ratio: number): number[] {
  const pulseSpacing = (endX - startX) / ((endPhase - startPhase) * ratio);
  const isDense = pulseSpacing < MIN_DOT_SPACING;
  const spacing = isDense ? MIN_DOT_SPACING : pulseSpacing;
  // A dot lies wherever this count is whole.
  const startCount = isDense ? startX / spacing : startPhase * ratio;
  const endCount = startCount + (endX - startX) / spacing;

  const dotXs: number[] = [];
  for (let count = Math.ceil(startCount - EPSILON); count < endCount - EPSILON; count++) {
    dotXs.push(startX + (count - startCount) * spacing);
  }
  return dotXs;
}

function getRowPaths(columns: Column[], ratio: number, y: number, limitX: (x: number) => number) {
  const paths: PatternPaths = { dots: '', lines: '' };
  let isLineOpen = false;
  for (const column of columns) {
    const isLine = isTone(((column.endPhase - column.startPhase) * ratio) / column.durationSeconds);
    if (isLine) {
      if (!isLineOpen) paths.lines += `M${formatPoint(limitX(column.startX), y)}`;
      paths.lines += `H${Math.round(limitX(column.endX))}`;
    } else {
      for (const x of getDotXs(column, ratio)) paths.dots += `M${formatPoint(limitX(x), y)}h.1`;
    }
    isLineOpen = isLine;
  }
  return paths;
}

/** One row for each sounding voice, the highest on top: dots at its onsets, or a line for a tone. */
export function getPatternPaths(
  clip: Clip,
  context: RateContext,
  tile: Tile,
  band: Band,
): PatternPaths {
  const columns = getColumns(clip, context, tile);
  const ratios = clip.patch.voices
    .filter((voice) => !voice.muted)
    .map(getRatioValue)
    .sort((a, b) => b - a)
    .slice(-MAX_ROW_COUNT);
  const rowHeight = (band.bottom - band.top) / ratios.length;
  const minX = getTileX(tile, clip.startBeat) + EDGE_INSET;
  const maxX = getTileX(tile, getClipEndBeat(clip)) - EDGE_INSET;
  const limitX = (x: number) => Math.min(maxX, Math.max(minX, x));

  const rows = ratios.map((ratio, index) =>
    getRowPaths(columns, ratio, band.top + (index + 0.5) * rowHeight, limitX),
  );
  return {
    dots: rows.map((row) => row.dots).join(''),
    lines: rows.map((row) => row.lines).join(''),
  };
}
