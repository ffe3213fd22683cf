import { RATIO_TERM_RANGE } from '@/constants/limits';

import { getGreatestCommonDivisor, getLeastCommonMultiple, isInRange } from '../common/math';
import { normalizeInput } from '../common/parse';
import { fail, type Result, succeed } from '../common/result';
import type { Ratio } from '../patch/types';

const RATIO_PATTERN = /^(\d+)(?:\s*[/:⁄÷]\s*(\d+))?$/;
const MAX_PULSES_PER_CYCLE = 64;

export interface CommonCycle {
  /** The cycle's length in cycles of the base rate. */
  baseCycleCount: number;
  /** Each voice's number of pulses in one cycle. */
  pulseCounts: number[];
}

export function getRatioValue({ numerator, denominator }: Ratio): number {
  return numerator / denominator;
}

export function reduceRatio({ numerator, denominator }: Ratio): Ratio {
  const divisor = getGreatestCommonDivisor(numerator, denominator);
  return { numerator: numerator / divisor, denominator: denominator / divisor };
}

export function formatRatio({ numerator, denominator }: Ratio): string {
  return `${numerator}/${denominator}`;
}

/** Reads "3/2", "3:2" or "3", and keeps the terms unreduced. */
export function parseRatio(text: string): Result<Ratio> {
  const [, numerator, denominator = '1'] = RATIO_PATTERN.exec(normalizeInput(text)) ?? [];
  const ratio = { numerator: Number(numerator), denominator: Number(denominator) };
  if (Object.values(ratio).every((term) => isInRange(term, RATIO_TERM_RANGE))) {
    return succeed(ratio);
  }
  return fail(
    `Enter two whole numbers from ${RATIO_TERM_RANGE.min} to ${RATIO_TERM_RANGE.max}, such as 3/2.`,
  );
}

/** Returns the shortest span after which all voices coincide, or null if a voice needs over 64 pulses. */
export function getCommonCycle(ratios: readonly Ratio[]): CommonCycle | null {
  const reducedRatios = ratios.map(reduceRatio);
  const divisor = reducedRatios.map((ratio) => ratio.numerator).reduce(getGreatestCommonDivisor);
  const multiple = reducedRatios.map((ratio) => ratio.denominator).reduce(getLeastCommonMultiple);
  const pulseCounts = reducedRatios.map(
    ({ numerator, denominator }) => (numerator / divisor) * (multiple / denominator),
  );
  if (Math.max(...pulseCounts) > MAX_PULSES_PER_CYCLE) return null;
  return { baseCycleCount: multiple / divisor, pulseCounts };
}

/** "4:5:6", or null when the voices have no short common cycle. */
export function formatProportion(ratios: readonly Ratio[]): string | null {
  return getCommonCycle(ratios)?.pulseCounts.join(':') ?? null;
}
