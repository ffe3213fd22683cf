import type { Colors } from '@/constants/tokens';
import { getRatioValue } from '@/domain/music/ratios';
import { getRingCycles, getToneBlend, type RingCycle } from '@/domain/music/rings';
import type { Ratio } from '@/domain/patch/types';
import { getPaletteColor } from '@/theme/theme';

/** Fractions of the outermost radius. */
const MIN_INNER_RADIUS = 0.42;
const MAX_RING_SPACING = 0.19;

export interface RingVoice extends Ratio {
  muted?: boolean;
}

export interface Ring extends RingCycle {
  radius: number;
  dotRadius: number;
  color: string;
  /** 0 draws dots, 1 the steady ring of a tone. */
  toneBlend: number;
  isMuted: boolean;
}

/** Lays out one ring per voice in a square of `size`, the first voice innermost. */
export function getRings(
  voices: readonly RingVoice[],
  baseRateHz: number,
  size: number,
  colors: Colors,
): Ring[] {
  const maxDotRadius = Math.min(6, 1.4 + size / 80);
  // The margin holds a flash at its largest.
  const outerRadius = size / 2 - maxDotRadius * (size > 100 ? 3 : 1.2);
  const spacing =
    outerRadius * Math.min(MAX_RING_SPACING, (1 - MIN_INNER_RADIUS) / (voices.length - 1));

  return getRingCycles(voices).map((cycle, index) => {
    const voice = voices[index] as RingVoice;
    const radius = outerRadius - spacing * (voices.length - 1 - index);
    const dotSpacing = (2 * Math.PI * radius) / cycle.dotCount;
    return {
      ...cycle,
      radius,
      dotRadius: Math.max(0.7, Math.min(maxDotRadius, spacing * 0.48, dotSpacing * 0.3)),
      color: getPaletteColor(colors, index),
      toneBlend: getToneBlend(baseRateHz * getRatioValue(voice)),
      isMuted: voice.muted ?? false,
    };
  });
}

/** A dot's offset from the centre. Dot 0 is at the top, and the others follow clockwise. */
export function getDotOffset(radius: number, dotIndex: number, dotCount: number) {
  'worklet';
  const angle = (2 * Math.PI * dotIndex) / dotCount;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}
