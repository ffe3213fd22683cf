import { RingThumbnail } from './RingThumbnail';

const THREE_AGAINST_TWO = [
  { numerator: 2, denominator: 2 },
  { numerator: 3, denominator: 2 },
];

export function BrandMark({ size }: { size: number }) {
  return <RingThumbnail voices={THREE_AGAINST_TWO} size={size} />;
}
