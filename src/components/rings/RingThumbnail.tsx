import { View } from 'react-native';

import { useColors } from '@/theme/theme';

import { RingDrawing } from './RingDrawing';
import { getRings, type RingVoice } from './ringGeometry';

/** A thumbnail has no room for more rings than this. */
const MAX_RING_COUNT = 6;
const MIN_SIZE_WITH_POLYGONS = 100;

interface RingThumbnailProps {
  voices: readonly RingVoice[];
  /** Voices at tone rates are drawn as steady rings. Without it, all are drawn as dots. */
  baseRateHz?: number;
  size: number;
}

/** Still, decorative rings: the artwork of a row or an empty state. */
export function RingThumbnail({ voices, baseRateHz = 0, size }: RingThumbnailProps) {
  const rings = getRings(voices.slice(0, MAX_RING_COUNT), baseRateHz, size, useColors());
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <RingDrawing rings={rings} size={size} hasPolygons={size >= MIN_SIZE_WITH_POLYGONS} />
    </View>
  );
}
