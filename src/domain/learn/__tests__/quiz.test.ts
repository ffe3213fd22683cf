import { getModule, LEARN_MODULES } from '../modules';
import { createQuiz } from '../quiz';
import { createSeededRandom } from './seededRandom';

function createQuizzes(module) {
  const random = createSeededRandom();
  return Array.from({ length: 100 }, () => createQuiz(module, random));
}

test('a quiz asks each example once, in any order', () => {
  const orders = createQuizzes(getModule('fifth')).map((quiz) => quiz.map(({ id }) => id).join());

  expect(new Set(orders).size).toBe(6);
});

test('the answer appears at every index', () => {
  const answerIndices = createQuizzes(getModule('pulse'))
    .flat()
    .filter(({ id }) => id === 'pulse-steady')
    .map(({ answerIndex }) => answerIndex);

  expect(new Set(answerIndices)).toEqual(new Set([0, 1, 2, 3]));
});

test.each(LEARN_MODULES)('shuffling keeps the answers of "$title"', (module) => {
  for (const { choices, answerIndex, patch } of createQuizzes(module).flat()) {
    expect(choices[answerIndex].patch).toBe(patch);
  }
});
