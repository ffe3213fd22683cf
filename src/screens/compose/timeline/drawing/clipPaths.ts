import type { RateContext } from '@/domain/project/clipPhase';
import { findClipIndexRange } from '@/domain/project/clipTiming';
import { type ClipEnvelope, getClipEndBeat, getClipEnvelope } from '@/domain/project/mixing';
import type { Clip } from '@/domain/project/types';

import { CLIP_RADIUS } from '../layout';
import { getPatternPaths, type PatternPaths } from './clipPattern';
import { type Band, getBoxPath, getFadePath, getFadeShadePath } from './shapes';
import { getTileX, type Tile, TILE_WIDTH } from './tiles';

/** The top of a clip, which holds its name. */
const TITLE_HEIGHT = 24;
const PATTERN_BOTTOM_MARGIN = 4;
/** Half the gap that shows between two touching clips. */
const SEAM_WIDTH = 0.5;
/** A narrower clip is drawn as a plain box. */
const MIN_DETAILED_WIDTH = 14;

export interface ClipPaths extends PatternPaths {
  bodies: string;
  fadeCurves: string;
  fadeShades: string;
  crossfades: string;
}

/** A fade is a curve with shade above it. A crossfade is two curves across a tinted span. */
function addFades(paths: ClipPaths, clip: Clip, envelope: ClipEnvelope, tile: Tile, band: Band) {
  const crossfadeBand = { ...band, top: band.top + TITLE_HEIGHT };
  const fades = [
    [envelope.fadeInStartBeat, envelope.fadeInEndBeat, clip.startBeat],
    [envelope.fadeOutEndBeat, envelope.fadeOutStartBeat, getClipEndBeat(clip)],
  ] as const;
  for (const [silentBeat, fullBeat, edgeBeat] of fades) {
    const silentX = getTileX(tile, silentBeat);
    const fullX = getTileX(tile, fullBeat);
    const isCrossfade = silentBeat !== edgeBeat;
    paths.fadeCurves += getFadePath(isCrossfade ? crossfadeBand : band, silentX, fullX);
    if (!isCrossfade) paths.fadeShades += getFadeShadePath(band, silentX, fullX);
    else if (silentX < fullX) paths.crossfades += getBoxPath(crossfadeBand, silentX, fullX, 0);
  }
}

/** All clips of a track within one tile, as a few paths however many clips there are. */
export function getClipPaths(
  clips: readonly Clip[],
  context: RateContext,
  tile: Tile,
  height: number,
): ClipPaths {
  const band = { width: TILE_WIDTH, top: 0, bottom: height };
  const patternBand = { ...band, top: TITLE_HEIGHT, bottom: height - PATTERN_BOTTOM_MARGIN };
  const paths = { bodies: '', dots: '', lines: '', fadeCurves: '', fadeShades: '', crossfades: '' };
  const [firstIndex, endIndex] = findClipIndexRange(clips, tile);

  // A neighbour outside the tile can reach into it with a crossfade.
  for (let index = firstIndex - 1; index <= endIndex; index++) {
    const clip = clips[index];
    if (!clip) continue;
    const startX = getTileX(tile, clip.startBeat);
    const endX = getTileX(tile, getClipEndBeat(clip));
    const isDetailed = endX - startX >= MIN_DETAILED_WIDTH;
    if (isDetailed) {
      addFades(paths, clip, getClipEnvelope(clip, clips[index - 1], clips[index + 1]), tile, band);
    }
    if (index < firstIndex || index === endIndex) continue;

    const left = startX + SEAM_WIDTH;
    paths.bodies += getBoxPath(band, left, Math.max(left + 1, endX - SEAM_WIDTH), CLIP_RADIUS);
    if (isDetailed) {
      const pattern = getPatternPaths(clip, context, tile, patternBand);
      paths.dots += pattern.dots;
      paths.lines += pattern.lines;
    }
  }
  return paths;
}
