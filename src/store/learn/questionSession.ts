import { createStore, type StoreApi } from 'zustand';

import type { Question } from '@/domain/learn/types';

interface QuestionSessionOptions {
  /** Returns the question at `index`, or undefined after the last. */
  getQuestion(index: number): Question | undefined;
  onAnswer(question: Question, correct: boolean): void;
}

export interface QuestionSessionState {
  /** Undefined once the session has ended. */
  question: Question | undefined;
  questionIndex: number;
  /** Null until the question is answered. */
  chosenIndex: number | null;
  /** Whether each answer so far was correct. */
  outcomes: readonly boolean[];
  /** Only the first answer to a question counts. */
  chooseAnswer(choiceIndex: number): void;
  /** Does nothing until the question is answered, so that a repeated tap skips none. */
  showNextQuestion(): void;
}

export type QuestionSession = StoreApi<QuestionSessionState>;

/** One run through a quiz, or one visit to practice. */
export function createQuestionSession(options: QuestionSessionOptions): QuestionSession {
  return createStore<QuestionSessionState>((set, get) => ({
    question: options.getQuestion(0),
    questionIndex: 0,
    chosenIndex: null,
    outcomes: [],
    chooseAnswer(choiceIndex) {
      const { question, chosenIndex, outcomes } = get();
      if (!question || chosenIndex !== null) return;
      const correct = choiceIndex === question.answerIndex;
      set({ chosenIndex: choiceIndex, outcomes: [...outcomes, correct] });
      options.onAnswer(question, correct);
    },
    showNextQuestion() {
      if (get().chosenIndex === null) return;
      const questionIndex = get().questionIndex + 1;
      set({ question: options.getQuestion(questionIndex), questionIndex, chosenIndex: null });
    },
  }));
}
