import { formatSignedNumber } from '../common/format';
import type { Ratio } from '../patch/types';
import { formatRatio, getRatioValue, reduceRatio } from './ratios';

const INTERVAL_NAMES: Record<string, string> = {
  '1/1': 'Root',
  '16/15': 'Semitone',
  '10/9': 'Minor tone',
  '9/8': 'Whole tone',
  '7/6': 'Subminor 3rd',
  '6/5': 'Minor third',
  '5/4': 'Major third',
  '4/3': 'Fourth',
  '11/8': 'Harmonic 11th',
  '7/5': 'Tritone',
  '45/32': 'Tritone',
  '3/2': 'Fifth',
  '8/5': 'Minor sixth',
  '13/8': 'Harmonic 13th',
  '5/3': 'Major sixth',
  '7/4': 'Harmonic 7th',
  '16/9': 'Minor 7th',
  '9/5': 'Minor 7th',
  '15/8': 'Major 7th',
  '2/1': 'Octave',
  '9/4': 'Ninth',
  '12/5': 'Minor tenth',
  '5/2': 'Major tenth',
  '11/4': 'Eleventh',
  '3/1': 'Twelfth',
  '13/4': 'Thirteenth',
  '4/1': 'Two octaves',
};

function getIntervalCents(ratio: Ratio): number {
  return 1200 * Math.log2(getRatioValue(ratio));
}

/** Names the interval from the base rate to `ratio`; one without a name is given in cents. */
export function getIntervalName(ratio: Ratio): string {
  const { numerator, denominator } = reduceRatio(ratio);
  const name = INTERVAL_NAMES[formatRatio({ numerator, denominator })];
  if (name) return name;

  const inverseName = INTERVAL_NAMES[`${denominator}/${numerator}`];
  if (inverseName) return `${inverseName} down`;
  if (denominator === 1) return `Harmonic ${numerator}`;

  const octaveCount = Math.floor(Math.log2(getRatioValue(ratio)));
  if (octaveCount > 0) {
    const simpleRatio = reduceRatio({ numerator, denominator: denominator * 2 ** octaveCount });
    const simpleName = INTERVAL_NAMES[formatRatio(simpleRatio)];
    if (simpleName) return `${simpleName} +${octaveCount}\u00a0oct`;
  }
  return `${formatSignedNumber(getIntervalCents(ratio))}¢`;
}
