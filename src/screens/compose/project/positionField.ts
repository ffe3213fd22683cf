import type { NumberRange } from '@/constants/limits';
import { formatPosition, parsePosition } from '@/domain/project/positions';

/** The fields of a prompt for a position within `range`, in beats. Add `title` and `onSubmit`. */
export function getPositionField(beat: number, range: NumberRange) {
  return {
    label: 'Bar and beat',
    hint: '5 is the start of bar 5, and 5:3 is its third beat.',
    initialText: formatPosition(beat),
    keyboardType: 'numbers-and-punctuation' as const,
    parse: (text: string) => parsePosition(text, range),
  };
}
