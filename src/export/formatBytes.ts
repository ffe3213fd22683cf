import { formatCount, formatNumber } from '@/domain/common/format';

const UNITS = ['kB', 'MB', 'GB'];
/** Decimal units, as the storage settings of iOS and Android show them. */
const UNIT_STEP = 1000;

/** "640 bytes", "5.8 MB" or "207 MB". */
export function formatBytes(byteCount: number): string {
  if (byteCount < UNIT_STEP) return formatCount(byteCount, 'byte');
  let value = byteCount / UNIT_STEP;
  let unitIndex = 0;
  while (Math.round(value) >= UNIT_STEP && unitIndex < UNITS.length - 1) {
    value /= UNIT_STEP;
    unitIndex++;
  }
  return `${formatNumber(value, value < 100 ? 1 : 0)} ${UNITS[unitIndex]}`;
}
