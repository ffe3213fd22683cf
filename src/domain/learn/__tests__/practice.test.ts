import { getIntervalName } from '../../music/intervals';
import { getRatioValue } from '../../music/ratios';
import { createPracticeQuestion } from '../practice';
import { SKILL_DEFINITIONS } from '../practiceItems';
import { SKILLS } from '../types';
import { createSeededRandom } from './seededRandom';

const QUESTION_COUNT = 600;

function createQuestions(skill, results = []) {
  const random = createSeededRandom();
  return Array.from({ length: QUESTION_COUNT }, () =>
    createPracticeQuestion(skill, results, random),
  );
}

const createResults = (itemId, outcomes) => outcomes.map((correct) => ({ itemId, correct }));
const ALL_INTERVALS_KNOWN = SKILL_DEFINITIONS.interval.items.flatMap(({ id }) =>
  createResults(id, [true]),
);

function getShareOfFifths(results) {
  const questions = createQuestions('interval', [...ALL_INTERVALS_KNOWN, ...results]);
  return questions.filter(({ id }) => id === 'interval:2:3').length / QUESTION_COUNT;
}

describe.each(SKILLS)('%s questions', (skill) => {
  const questions = createQuestions(skill);

  test('never have two equivalent choices', () => {
    for (const { choices } of questions) {
      const sounds = choices.map(({ patch }) => patch.voices.map(getRatioValue).sort().join());
      expect(new Set(sounds).size).toBe(4);
      expect(new Set(choices.map(({ label }) => label)).size).toBe(4);
    }
  });

  test('play their answer', () => {
    for (const { patch, choices, answerIndex } of questions) {
      expect(choices[answerIndex].patch).toBe(patch);
    }
  });

  test('reach every item', () => {
    expect(new Set(questions.map(({ id }) => id)).size).toBe(SKILL_DEFINITIONS[skill].items.length);
  });

  test('vary the base rate of an item, so that it cannot be memorized', () => {
    const repeats = questions.filter(({ id }) => id === questions[0].id);

    expect(new Set(repeats.map(({ patch }) => patch.baseRateHz)).size).toBeGreaterThan(5);
  });
});

test('a ratio is slow enough to count', () => {
  const ratesHz = createQuestions('ratio').map(
    ({ patch }) => patch.baseRateHz * getRatioValue(patch.voices[1]),
  );

  expect(Math.max(...ratesHz)).toBeLessThan(3.2);
});

test('intervals have the names that the Lab gives them', () => {
  for (const { label, numerators } of SKILL_DEFINITIONS.interval.items) {
    const [denominator, numerator] = numerators;
    expect(getIntervalName({ numerator, denominator })).toBe(label.replace('seventh', '7th'));
  }
});

test('an item that is always missed is asked five times as often as each other', () => {
  expect(getShareOfFifths(createResults('interval:2:3', Array(4).fill(false)))).toBeCloseTo(0.5, 1);
});

test('four correct answers outweigh any earlier mistakes', () => {
  const outcomes = [...Array(20).fill(false), ...Array(4).fill(true)];

  expect(getShareOfFifths(createResults('interval:2:3', outcomes))).toBeCloseTo(1 / 6, 1);
});
