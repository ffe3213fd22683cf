import { getModule } from '../modules';
import { getModuleScore, getSkillScore, getUnfinishedModules } from '../progress';

const module = getModule('pulse');
const [first, second, third] = module.examples;
const createResult = (example, correct) => ({ exampleId: example.id, correct });

test('a question counts once, however often it is answered', () => {
  const results = [createResult(first, true), createResult(first, true)];

  expect(getModuleScore(module, results)).toEqual({ correctCount: 1, totalCount: 3 });
});

test('a wrong answer does not count', () => {
  expect(getModuleScore(module, [createResult(first, false)]).correctCount).toBe(0);
});

test('a later mistake does not undo a correct answer', () => {
  const results = [createResult(first, true), createResult(first, false)];

  expect(getModuleScore(module, results).correctCount).toBe(1);
});

test('a module is finished only when all three questions were answered correctly', () => {
  const results = [createResult(first, true), createResult(second, true)];

  expect(getUnfinishedModules(results)).toContain(module);
  expect(getUnfinishedModules([...results, createResult(third, true)])).not.toContain(module);
});

test('a skill is scored on its own results', () => {
  const results = [
    { skill: 'ratio', correct: true },
    { skill: 'ratio', correct: false },
    { skill: 'chord', correct: true },
  ];

  expect(getSkillScore('ratio', results)).toEqual({ correctCount: 1, totalCount: 2 });
});
