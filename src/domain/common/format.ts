/** Formats with at most `fractionDigits` decimals and a typographic minus sign. */
export function formatNumber(value: number, fractionDigits = 0): string {
  return String(Number(value.toFixed(fractionDigits))).replace('-', '−');
}

export function formatSignedNumber(value: number, fractionDigits = 0): string {
  const text = formatNumber(value, fractionDigits);
  return value > 0 && text !== '0' ? `+${text}` : text;
}

export function formatDecibels(valueDb: number): string {
  return `${formatSignedNumber(valueDb, 1)} dB`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** "C", "L 40" or "R 70". */
export function formatPan(pan: number): string {
  const percent = Math.round(Math.abs(pan) * 100);
  if (percent === 0) return 'C';
  return `${pan < 0 ? 'L' : 'R'} ${percent}`;
}

/** The spoken form of a pan position. */
export function describePan(pan: number): string {
  const percent = Math.round(Math.abs(pan) * 100);
  if (percent === 0) return 'centre';
  return `${percent}% ${pan < 0 ? 'left' : 'right'}`;
}

/** "0:06", "12:30" or "1:02:03". */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.floor(durationSeconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

/** "1 voice", "3 voices". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
