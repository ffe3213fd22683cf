import { StyleSheet } from 'react-native';

import { clamp } from '@/domain/common/math';
import type { BeatRange } from '@/domain/project/types';

import { getBeatX, type Viewport } from '../viewport';

/** Squeezes a view as wide as the lanes onto the visible part of `range`. Use with `spanStyles`. */
export function getSpanStyle(viewport: Viewport, viewWidth: number, range: BeatRange | null) {
  'worklet';
  const bounds = { min: 0, max: viewWidth };
  const left = range ? clamp(getBeatX(viewport, range.startBeat), bounds) : 0;
  const right = range ? clamp(getBeatX(viewport, range.endBeat), bounds) : 0;
  const isVisible = right > left;
  return {
    opacity: isVisible ? 1 : 0,
    // A scale of zero is not invertible.
    transform: [{ translateX: left }, { scaleX: isVisible ? (right - left) / viewWidth : 1 }],
  };
}

export const spanStyles = StyleSheet.create({
  span: { position: 'absolute', left: 0, right: 0, transformOrigin: 'left' },
});
