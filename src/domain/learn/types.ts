import type { Patch } from '../patch/types';

export interface Choice {
  label: string;
  /** How this answer would sound. */
  patch: Patch;
}

/** A listening question, in a module's quiz or in practice. */
export interface Question {
  /** The example or practice item that is asked. */
  id: string;
  /** What the listener hears. */
  patch: Patch;
  question: string;
  choices: readonly Choice[];
  answerIndex: number;
  /** One line, shown after the answer. */
  reason: string;
}

export interface Example extends Question {
  /** The paragraph that says what to listen for. */
  guide: string;
  /** States the rate of each voice. */
  caption: string;
}

export interface LearnModule {
  id: string;
  /** From 1. */
  order: number;
  title: string;
  /** The dots on each ring of the module's thumbnail. */
  artworkNumerators: readonly number[];
  introduction: string;
  examples: readonly [Example, ...Example[]];
  closing: string;
}

export interface QuizResult {
  id: string;
  exampleId: string;
  correct: boolean;
  /** Milliseconds since the Unix epoch. */
  answeredAt: number;
}

export const SKILLS = ['ratio', 'interval', 'chord'] as const;
export type Skill = (typeof SKILLS)[number];

export interface PracticeResult extends Omit<QuizResult, 'exampleId'> {
  skill: Skill;
  itemId: string;
}
