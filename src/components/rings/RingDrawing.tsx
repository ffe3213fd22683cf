import Svg, { Circle, G, Path } from 'react-native-svg';

import { addAlpha } from '@/theme/theme';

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

/** The shapes inherit `strokeOpacity`. For a group with `opacity`, Android allocates a bitmap. */
function RingShape(props: Ring & { hasPolygon: boolean }) {
  const { radius, dotRadius, dotCount, color, toneBlend, isMuted, hasPolygon } = props;
  const opacity = isMuted ? MUTED_OPACITY : 1;
  const toneOpacity = opacity * toneBlend;
  const pulseOpacity = opacity * (1 - toneBlend);
  const shape = { radius, dotRadius, color };
  return (
    <>
      {pulseOpacity > 0 && (
        <G fill="none" fillOpacity={pulseOpacity} strokeOpacity={pulseOpacity}>
          <PulseShape {...shape} dotCount={dotCount} hasPolygon={hasPolygon} />
        </G>
      )}
      {toneOpacity > 0 && (
        <G fill="none" strokeOpacity={toneOpacity}>
          <ToneShape {...shape} />
        </G>
      )}
    </>
  );
}

type ShapeProps = Pick<Ring, 'radius' | 'dotRadius' | 'color'>;

const getToneWidth = (dotRadius: number) => Math.max(1.2, dotRadius * 0.7);

function PulseShape(props: ShapeProps & { dotCount: number; hasPolygon: boolean }) {
  const { radius, dotRadius, dotCount, color, hasPolygon } = props;
  const points = Array.from({ length: dotCount }, (_, dotIndex) => {
    const { x, y } = getDotOffset(radius, dotIndex, dotCount);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return (
    <>
      {hasPolygon && dotCount > 1 && dotCount <= MAX_POLYGON_CORNER_COUNT && (
        <Path
          d={`M ${points.join(' L ')} Z`}
          fill={addAlpha(color, 0.03)}
          stroke={addAlpha(color, 0.3)}
          strokeWidth={0.8}
        />
      )}
      <Circle
        r={radius}
        stroke={addAlpha(color, 0.45)}
        strokeWidth={Math.min(1.4, getToneWidth(dotRadius) - 0.3)}
      />
      <Path
        // Each dot is the round cap of a very short line.
        d={points.map((point) => `M ${point} h 0.01`).join(' ')}
        stroke={color}
        strokeWidth={dotRadius * 2}
        strokeLinecap="round"
      />
    </>
  );
}

function ToneShape({ radius, dotRadius, color }: ShapeProps) {
  const width = getToneWidth(dotRadius);
  return (
    <>
      <Circle r={radius} stroke={addAlpha(color, 0.05)} strokeWidth={width * 4} />
      <Circle r={radius} stroke={addAlpha(color, 0.11)} strokeWidth={width * 2.3} />
      <Circle r={radius} stroke={color} strokeWidth={width} />
    </>
  );
}
