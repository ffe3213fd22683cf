import { LEARN_MODULES } from './modules';
import type { LearnModule, PracticeResult, QuizResult, Skill } from './types';

export interface Score {
  correctCount: number;
  totalCount: number;
}

export function getScore(outcomes: readonly boolean[]): Score {
  return { correctCount: outcomes.filter(Boolean).length, totalCount: outcomes.length };
}

export function isPerfect({ correctCount, totalCount }: Score): boolean {
  return correctCount === totalCount;
}

/** A question counts once it has been answered correctly, in any attempt. */
export function getModuleScore(module: LearnModule, results: readonly QuizResult[]): Score {
  return getScore(
    module.examples.map(({ id }) =>
      results.some((result) => result.exampleId === id && result.correct),
    ),
  );
}

export function getUnfinishedModules(results: readonly QuizResult[]): LearnModule[] {
  return LEARN_MODULES.filter((module) => !isPerfect(getModuleScore(module, results)));
}

export function getSkillScore(skill: Skill, results: readonly PracticeResult[]): Score {
  return getScore(results.filter((result) => result.skill === skill).map(({ correct }) => correct));
}
