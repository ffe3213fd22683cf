import { formatProportion, getRatioValue } from '../../music/ratios';
import { getInitialRateHz } from '../../patch/patches';
import { findNextModule, getModule, LEARN_MODULES } from '../modules';

const EXAMPLES = LEARN_MODULES.flatMap((module) => module.examples);

const getFinalRateHz = (patch) => patch.rateCurve?.at(-1).rateHz ?? patch.baseRateHz;
const getLeap = (patch) => getFinalRateHz(patch) / getInitialRateHz(patch);
const getBeatRateHz = ({ baseRateHz, voices: [low, high] }) =>
  baseRateHz * (getRatioValue(high) - getRatioValue(low));

// The bounds within which "pulse or tone" may be graded.
const isPulse = (rateHz) => rateHz <= 10;
const isTone = (rateHz) => rateHz >= 80;

const isRhythmOf = (proportion) => (patch) =>
  formatProportion(patch.voices) === proportion && isPulse(getFinalRateHz(patch));
const isToneOf = (proportion) => (patch) =>
  formatProportion(patch.voices) === proportion && isTone(getFinalRateHz(patch));
const movesBetween = (isStart, isEnd) => (patch) =>
  isStart(getInitialRateHz(patch)) && isEnd(getFinalRateHz(patch));

/** What each answer claims about a patch, stated independently of the content's own patches. */
const CLAIMS = {
  'Separate pulses': movesBetween(isPulse, isPulse),
  'One steady tone': movesBetween(isTone, isTone),
  'Pulses rising into a tone': movesBetween(isPulse, isTone),
  'A tone falling into pulses': movesBetween(isTone, isPulse),
  'It stays a rhythm': movesBetween(isPulse, isPulse),
  'An octave up': (patch) => getLeap(patch) === 2,
  'An octave down': (patch) => getLeap(patch) === 0.5,
  'A small step up': (patch) => getLeap(patch) > 1 && getLeap(patch) < 1.15,
  'A small step down': (patch) => getLeap(patch) < 1 && getLeap(patch) > 0.85,
  '2 against 1': isRhythmOf('1:2'),
  '3 against 1': isRhythmOf('1:3'),
  '3 against 2': isRhythmOf('2:3'),
  'An octave': isToneOf('1:2'),
  'An octave: the notes blend': isToneOf('1:2'),
  'A near miss: the notes clash': isToneOf('8:15'),
  'A fifth': isToneOf('2:3'),
  'A fifth: open and hollow': isToneOf('2:3'),
  'A bare fifth, with no middle note': isToneOf('2:3'),
  'A fourth': isToneOf('3:4'),
  'A major third': isToneOf('4:5'),
  'A major chord': isToneOf('4:5:6'),
  'A minor chord': isToneOf('10:12:15'),
  'Two: a plain tick-tock': isRhythmOf('1:2'),
  'Three: a short skip': isRhythmOf('1:2:3'),
  'Six: a busy ripple': isRhythmOf('1:2:3:4:5:6'),
  'Harmonics: one rich note': isToneOf('1:2:3:4:5:6'),
  'A crowd of clashing notes': isToneOf('15:16:17:18:19:20'),
  'A hollow fifth and octave': isToneOf('2:3:4'),
  'Plain major, close together': isToneOf('4:5:6'),
  'Plain major, spread wide': isToneOf('2:5:3'),
  'A seventh: one added note': isToneOf('4:5:6:7'),
  'A thirteenth: a tall stack': isToneOf('4:5:6:7:9:11:13'),
  'Not at all': (patch) => getBeatRateHz(patch) === 0,
  'About twice a second': (patch) => Math.round(getBeatRateHz(patch)) === 2,
  'About eight times a second': (patch) => Math.round(getBeatRateHz(patch)) === 8,
  'A pure third: still': isToneOf('4:5'),
  'A piano’s third: fluttering': (patch) =>
    Math.round(1200 * Math.log2(getRatioValue(patch.voices[1]))) === 400,
  'Almost one note: a slow sweep': (patch) => getBeatRateHz(patch) < 3,
};

test('the course has 8 modules and 24 examples with distinct ids', () => {
  expect(new Set(LEARN_MODULES.map(({ id }) => id)).size).toBe(8);
  expect(new Set(EXAMPLES.map(({ id }) => id)).size).toBe(24);
});

test.each(LEARN_MODULES)('the lesson "$title" has 150 to 300 words', (module) => {
  const guides = module.examples.map(({ guide }) => guide);
  const wordCount = [module.introduction, ...guides, module.closing].join(' ').split(' ').length;

  expect(wordCount).toBeGreaterThanOrEqual(150);
  expect(wordCount).toBeLessThanOrEqual(300);
});

describe.each(EXAMPLES)('$id', ({ patch, choices, answerIndex }) => {
  test('offers 3 or 4 choices', () => {
    expect([3, 4]).toContain(choices.length);
  });

  test('only the stated answer is true of the patch', () => {
    const trueChoices = choices.filter(({ label }) => CLAIMS[label](patch));

    expect(trueChoices).toEqual([choices[answerIndex]]);
  });

  test('each choice sounds as its label says', () => {
    expect(choices.filter((choice) => !CLAIMS[choice.label](choice.patch))).toEqual([]);
  });
});

test('beating examples are centred and dry, so that both ears hear the beats', () => {
  for (const { patch } of getModule('beating').examples) {
    expect(patch).toMatchObject({ reverbType: 'off', voices: [{ pan: 0 }, { pan: 0 }] });
  }
});

test('each module leads to the next, and the last to none', () => {
  const nextOrders = LEARN_MODULES.map((module) => findNextModule(module)?.order);

  expect(nextOrders).toEqual([2, 3, 4, 5, 6, 7, 8, undefined]);
});
