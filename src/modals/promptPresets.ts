import Metronome from 'lucide-react-native/icons/metronome';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pencil from 'lucide-react-native/icons/pencil';

import { type NumberRange, PULSES_PER_BEAT_RANGE } from '@/constants/limits';
import { formatNumber, formatPan } from '@/domain/common/format';
import { parseName, parseNumberInRange, parsePan } from '@/domain/common/parse';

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

/** The fields of a prompt for a pan position. Add `title` and `onSubmit`. */
export function getPanField(pan: number) {
  return {
    icon: MoveHorizontal,
    label: 'Pan',
    hint: 'L 100 is fully left, C the centre, R 100 fully right',
    initialText: formatPan(pan),
    suggestions: ['L 100', 'L 50', 'C', 'R 50', 'R 100'],
    keyboardType: 'default' as const,
    parse: parsePan,
  };
}

/** The fields of a prompt for the pulses per beat. Add `title` and `onSubmit`. */
export function getPulsesPerBeatField(pulsesPerBeat: number) {
  return {
    ...getNumberField(pulsesPerBeat, PULSES_PER_BEAT_RANGE),
    icon: Metronome,
    label: 'Pulses per beat',
    suggestions: ['0.25', '0.5', '1', '2', '3', '4'],
  };
}
