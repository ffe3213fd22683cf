import { BEATS_PER_BAR, type NumberRange } from '@/constants/limits';

import { formatNumber } from '../common/format';
import { isInRange } from '../common/math';
import { normalizeInput } from '../common/parse';
import { fail, type Result, succeed } from '../common/result';

const POSITION_PATTERN = /^(?:bar\s*)?(\d+)(?:\s*[:.,| ]\s*(?:beat\s*)?(\d(?:[.,]\d+)?))?$/;

/** "5:3" is bar 5, beat 3; "5:3.5" is half a beat later. Both count from 1. */
export function formatPosition(beat: number): string {
  const roundedBeat = Math.round(beat * 100) / 100;
  const barNumber = Math.floor(roundedBeat / BEATS_PER_BAR) + 1;
  return `${barNumber}:${formatNumber((roundedBeat % BEATS_PER_BAR) + 1, 2)}`;
}

/** Reads "5", "5:3", "5.3" or "5:3.5" as a beat within `range`. */
export function parsePosition(text: string, range: NumberRange): Result<number> {
  const [, barText, beatText = '1'] = POSITION_PATTERN.exec(normalizeInput(text)) ?? [];
  const barIndex = Number(barText) - 1;
  const beatInBar = Number(beatText.replace(',', '.')) - 1;
  if (!(barIndex >= 0 && beatInBar >= 0 && beatInBar < BEATS_PER_BAR)) {
    return fail(`Enter a bar, and a beat from 1 to ${BEATS_PER_BAR}, such as 5:3.`);
  }
  const beat = barIndex * BEATS_PER_BAR + beatInBar;
  if (isInRange(beat, range)) return succeed(beat);
  return fail(
    `Enter a position from ${formatPosition(range.min)} to ${formatPosition(range.max)}.`,
  );
}

/** "1 beat", "2.5 beats". */
export function formatBeatCount(beats: number): string {
  const text = formatNumber(beats, 2);
  return `${text} ${text === '1' ? 'beat' : 'beats'}`;
}
