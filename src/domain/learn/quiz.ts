import { type Random, shuffle } from './random';
import type { LearnModule, Question } from './types';

export function shuffleChoices(question: Question, random: Random): Question {
  const answer = question.choices[question.answerIndex];
  const choices = shuffle(question.choices, random);
  return { ...question, choices, answerIndex: choices.findIndex((choice) => choice === answer) };
}

/** Shuffles the questions too, because the lesson's order would reveal their answers. */
export function createQuiz(module: LearnModule, random: Random): Question[] {
  return shuffle(module.examples, random).map((example) => shuffleChoices(example, random));
}
