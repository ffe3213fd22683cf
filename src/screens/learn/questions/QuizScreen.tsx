import { useState } from 'react';
import { useStore } from 'zustand';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { findNextModule, getModule } from '@/domain/learn/modules';
import { createQuiz } from '@/domain/learn/quiz';
import { useLearn } from '@/store/learn/learnStore';
import { createQuestionSession } from '@/store/learn/questionSession';

import type { LearnScreenProps } from '../routes';
import { QuestionPager } from './QuestionPager';
import { QuizScore } from './QuizScore';

export function QuizScreen({ navigation, route }: LearnScreenProps<'Quiz'>) {
  const module = getModule(route.params.moduleId);
  const nextModule = findNextModule(module);
  const recordQuizAnswer = useLearn((state) => state.recordQuizAnswer);

  function createAttempt() {
    const questions = createQuiz(module, Math.random);
    const session = createQuestionSession({
      getQuestion: (index) => questions[index],
      onAnswer: (question, correct) => recordQuizAnswer(question.id, correct),
    });
    return { questions, session };
  }

  const [{ questions, session }, setAttempt] = useState(createAttempt);
  const { question, questionIndex, outcomes } = useStore(session);
  const questionCount = questions.length;

  function continueCourse() {
    if (!nextModule) return navigation.replace('Practice');
    // A wide layout has no Module screen: it shows the module beside the list.
    const hasModuleScreen = navigation.getState().routes.some(({ name }) => name === 'Module');
    navigation.popTo(hasModuleScreen ? 'Module' : 'Course', { moduleId: nextModule.id });
  }

  return (
    <>
      <ScreenHeader
        title="Quiz"
        subtitle={question ? `Question ${questionIndex + 1} of ${questionCount}` : module.title}
        onBack={navigation.goBack}
      />
      {question ? (
        <QuestionPager
          session={session}
          subtitle="Learn • Quiz"
          segmentCount={questionCount}
          nextTitle={questionIndex + 1 < questionCount ? 'Next' : 'See score'}
        />
      ) : (
        <QuizScore
          module={module}
          questions={questions}
          outcomes={outcomes}
          continueTitle={nextModule ? 'Next module' : 'Go to practice'}
          onContinue={continueCourse}
          onRetry={() => setAttempt(createAttempt())}
        />
      )}
    </>
  );
}
