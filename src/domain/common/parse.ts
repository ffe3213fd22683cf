import { MAX_NAME_LENGTH, type NumberRange, PAN_RANGE } from '@/constants/limits';

import { formatNumber } from './format';
import { isInRange } from './math';
import { fail, type Result, succeed } from './result';

const QUANTITY_PATTERN = /^([+-]?(?:\d+[.,]?\d*|[.,]\d+))\s*(\D*)$/;
/** "1,000" is one thousand in some locales and one in others. */
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const PAN_PATTERN = /^([lr])\s*(\d+)\s*%?$/;

export interface Quantity {
  value: number;
  /** Lower case; empty when none was typed. */
  unit: string;
}

/** Folds what keyboards produce (full-width digits, typographic dashes, case) to plain ASCII. */
export function normalizeInput(text: string): string {
  return text.normalize('NFKC').replace(/[−–—]/g, '-').trim().toLowerCase();
}

/** Reads a number with a decimal point or comma, followed by an optional unit. */
export function parseQuantity(text: string): Quantity | null {
  const [, digits, unit = ''] = QUANTITY_PATTERN.exec(normalizeInput(text)) ?? [];
  if (digits === undefined || AMBIGUOUS_COMMA_PATTERN.test(digits)) return null;
  return { value: Number(digits.replace(',', '.')), unit };
}

/** Reads a number within `range`, with or without its `unit`. */
export function parseNumberInRange(text: string, range: NumberRange, unit = ''): Result<number> {
  const quantity = parseQuantity(text);
  if (quantity && ['', unit.toLowerCase()].includes(quantity.unit)) {
    if (isInRange(quantity.value, range)) return succeed(quantity.value);
  }
  const bounds = `${formatNumber(range.min, 3)} to ${formatNumber(range.max, 3)} ${unit}`;
  return fail(`Enter a number from ${bounds.trim()}.`);
}

/** Shortens a generated name to the limit without splitting a surrogate pair. */
export function truncateName(name: string): string {
  return [...name].slice(0, MAX_NAME_LENGTH).join('').trim();
}

export function parseName(text: string): Result<string> {
  const name = text
    .normalize('NFC')
    .replace(/[\u0000-\u001f]+/g, ' ')
    .trim();
  const characterCount = [...name].length;
  if (characterCount === 0 || characterCount > MAX_NAME_LENGTH) {
    return fail(`A name needs 1 to ${MAX_NAME_LENGTH} characters.`);
  }
  return succeed(name);
}

/** Reads "C", "L 40", "r70" or a number from −1 to 1. */
export function parsePan(text: string): Result<number> {
  const input = normalizeInput(text);
  if (['c', 'centre', 'center'].includes(input)) return succeed(0);
  const [, side, percent] = PAN_PATTERN.exec(input) ?? [];
  const pan = side
    ? (Number(percent) / 100) * (side === 'l' ? -1 : 1)
    : parseQuantity(input)?.value;
  if (pan !== undefined && isInRange(pan, PAN_RANGE)) return succeed(pan + 0);
  return fail('Enter a position from L 100 to R 100, or C for the centre.');
}
