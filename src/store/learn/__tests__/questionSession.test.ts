import { getModule } from '@/domain/learn/modules';

import { createQuestionSession } from '../questionSession';

const questions = getModule('pulse').examples;

function createSession() {
  const onAnswer = jest.fn();
  const session = createQuestionSession({ getQuestion: (index) => questions[index], onAnswer });
  return { session, onAnswer, ...session.getState() };
}

test('only the first answer to a question counts', () => {
  const { session, onAnswer, chooseAnswer } = createSession();

  chooseAnswer(questions[0].answerIndex + 1);
  chooseAnswer(questions[0].answerIndex);

  expect(onAnswer.mock.calls).toEqual([[questions[0], false]]);
  expect(session.getState().outcomes).toEqual([false]);
});

test('a repeated request for the next question skips none', () => {
  const { session, chooseAnswer, showNextQuestion } = createSession();
  chooseAnswer(0);

  showNextQuestion();
  showNextQuestion();

  expect(session.getState().question).toBe(questions[1]);
});

test('the session ends after its last question', () => {
  const { session, chooseAnswer, showNextQuestion } = createSession();

  for (const { answerIndex } of questions) {
    chooseAnswer(answerIndex);
    showNextQuestion();
  }

  expect(session.getState()).toMatchObject({ question: undefined, outcomes: [true, true, true] });
});
