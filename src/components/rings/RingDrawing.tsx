import Svg, { Circle, G, Path } from 'react-native-svg';

import { getDotOffset, type Ring } from './ringGeometry';

const MUTED_OPACITY = 0.22;
/** A polygon with more corners is hardly distinct from its ring. */
const MAX_POLYGON_CORNER_COUNT = 16;
const MAX_RING_COUNT_WITH_POLYGONS = 8;

interface RingDrawingProps {
  rings: readonly Ring[];
  size: number;
  /** Joins each ring's dots, which shows the rhythm as a shape. */
  hasPolygons: boolean;
}

/** The part of the rings that does not move. */
export function RingDrawing({ rings, size, hasPolygons }: RingDrawingProps) {
  const hasRoomForPolygons = hasPolygons && rings.length <= MAX_RING_COUNT_WITH_POLYGONS;
  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      {rings.map((ring, index) => (
        <RingShape key={index} {...ring} hasPolygon={hasRoomForPolygons} />
      ))}
    </Svg>
  );
}

function RingShape(props: Ring & { hasPolygon: boolean }) {
  const { radius, dotRadius, dotCount, color, toneBlend, isMuted, hasPolygon } = props;
  const points = Array.from({ length: dotCount }, (_, dotIndex) => {
    const { x, y } = getDotOffset(radius, dotIndex, dotCount);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  const toneWidth = Math.max(1.2, dotRadius * 0.7);

  return (
    <G opacity={isMuted ? MUTED_OPACITY : 1} stroke={color} fill="none">
      {toneBlend < 1 && (
        <G opacity={1 - toneBlend}>
          {hasPolygon && dotCount > 1 && dotCount <= MAX_POLYGON_CORNER_COUNT && (
            <Path
              d={`M ${points.join(' L ')} Z`}
              fill={color}
              fillOpacity={0.03}
              strokeOpacity={0.3}
              strokeWidth={0.8}
            />
          )}
          <Circle r={radius} strokeOpacity={0.45} strokeWidth={Math.min(1.4, toneWidth - 0.3)} />
          <Path
            // Each dot is the round cap of a very short line.
            d={points.map((point) => `M ${point} h 0.01`).join(' ')}
            strokeWidth={dotRadius * 2}
            strokeLinecap="round"
          />
        </G>
      )}
      {toneBlend > 0 && (
        <G opacity={toneBlend}>
          <Circle r={radius} strokeWidth={toneWidth * 4} strokeOpacity={0.05} />
          <Circle r={radius} strokeWidth={toneWidth * 2.3} strokeOpacity={0.11} />
          <Circle r={radius} strokeWidth={toneWidth} />
        </G>
      )}
    </G>
  );
}
