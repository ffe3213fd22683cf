import Pencil from 'lucide-react-native/icons/pencil';

import type { NumberRange } from '@/constants/limits';
import { formatNumber } from '@/domain/common/format';
import { parseName, parseNumberInRange } from '@/domain/common/parse';

/** The fields of a prompt for a name. Add `title` and `onSubmit`. */
export function getNameField(initialText: string) {
  return { icon: Pencil, label: 'Name', initialText, submitTitle: 'Save', parse: parseName };
}

/** The fields of a prompt for a number. Add `title`, `label` and `onSubmit`. */
export function getNumberField(value: number, range: NumberRange, unit = '') {
  return {
    hint: `${formatNumber(range.min, 3)} to ${formatNumber(range.max, 3)} ${unit}`,
    initialText: String(Number(value.toFixed(3))),
    // The decimal pad has no minus sign.
    keyboardType: range.min < 0 ? ('numbers-and-punctuation' as const) : ('decimal-pad' as const),
    parse: (text: string) => parseNumberInRange(text, range, unit),
  };
}
