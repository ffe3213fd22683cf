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
  /** The other reading of a number such as "1,000", in which the comma groups thousands. */
  groupedValue?: number;
}

/** Folds what keyboards produce (full-width digits, typographic dashes, case) to plain ASCII. */
export function normalizeInput(text: string): string {
  return text.normalize('NFKC').replace(/[−–—]/g, '-').trim().toLowerCase();
}

/** Reads a number with a decimal point or comma, followed by an optional unit. */
export function parseQuantity(text: string): Quantity | null {
  const [, digits, unit = ''] = QUANTITY_PATTERN.exec(normalizeInput(text)) ?? [];
  if (digits === undefined) return null;
  const quantity = { value: Number(digits.replace(',', '.')), unit };
  if (!AMBIGUOUS_COMMA_PATTERN.test(digits)) return quantity;
  return { ...quantity, groupedValue: Number(digits.replace(',', '')) };
}

export function refuseAmbiguousComma({ value, groupedValue }: Quantity): Result<never> {
  return fail(`That could mean ${value} or ${groupedValue}. Type it without the comma.`);
}

/** Reads a number within `range`, with or without its `unit`. */
export function parseNumberInRange(text: string, range: NumberRange, unit = ''): Result<number> {
  const quantity = parseQuantity(text);
  if (quantity && ['', unit.toLowerCase()].includes(quantity.unit)) {
    const isAmbiguous = isInRange(quantity.groupedValue ?? NaN, range);
    if (isAmbiguous) return refuseAmbiguousComma(quantity);
    if (isInRange(quantity.value, range)) return succeed(quantity.value);
  }
  const bounds = `${formatNumber(range.min, 3)} to ${formatNumber(range.max, 3)} ${unit}`;
  return fail(`Enter a number from ${bounds.trim()}.`);
}

/** Shortens a generated name to the limit without splitting a surrogate pair. */
export function truncateName(name: string, maxLength = MAX_NAME_LENGTH): string {
  return [...name].slice(0, maxLength).join('').trim();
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

function readPan(text: string): number | null {
  const input = normalizeInput(text);
  if (['c', 'centre', 'center'].includes(input)) return 0;
  const [, side, percent] = PAN_PATTERN.exec(input) ?? [];
  if (side) return (side === 'l' ? -Number(percent) : Number(percent)) / 100;

  const quantity = parseQuantity(input);
  if (!quantity || !['', '%'].includes(quantity.unit)) return null;
  const isPercent = quantity.unit === '%' || Math.abs(quantity.value) > 1;
  return isPercent ? quantity.value / 100 : quantity.value;
}

/** Reads "C", "L 40", "r70", a percentage such as "-40", or a number from −1 to 1. */
export function parsePan(text: string): Result<number> {
  const pan = readPan(text);
  if (pan !== null && isInRange(pan, PAN_RANGE)) return succeed(pan + 0);
  return fail('Enter a position from L 100 to R 100, or C for the centre.');
}
