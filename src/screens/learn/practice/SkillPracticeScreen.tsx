import { useState } from 'react';
import { useStore } from 'zustand';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { createPracticeQuestion } from '@/domain/learn/practice';
import { SKILL_DEFINITIONS } from '@/domain/learn/practiceItems';
import { getScore } from '@/domain/learn/progress';
import { useLearnStore } from '@/store/learn/learnStore';
import { createQuestionSession } from '@/store/learn/questionSession';

import { QuestionPager } from '../questions/QuestionPager';
import type { LearnScreenProps } from '../routes';

const VISIBLE_OUTCOME_COUNT = 10;

export function SkillPracticeScreen({ navigation, route }: LearnScreenProps<'SkillPractice'>) {
  const { skill } = route.params;
  const learn = useLearnStore();
  const [session] = useState(() =>
    createQuestionSession({
      getQuestion: () =>
        createPracticeQuestion(skill, learn.getState().practiceResults, Math.random),
      onAnswer: ({ id }, correct) => learn.getState().recordPracticeAnswer(skill, id, correct),
    }),
  );
  const { correctCount, totalCount } = getScore(useStore(session, (state) => state.outcomes));

  return (
    <>
      <ScreenHeader
        title={SKILL_DEFINITIONS[skill].title}
        subtitle={totalCount === 0 ? 'Practice' : `${correctCount} of ${totalCount} correct`}
        onBack={navigation.goBack}
      />
      <QuestionPager
        session={session}
        subtitle="Learn • Practice"
        segmentCount={VISIBLE_OUTCOME_COUNT}
        nextTitle="Next"
      />
    </>
  );
}
