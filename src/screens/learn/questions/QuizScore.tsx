import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { SPACING } from '@/constants/tokens';
import { formatCount } from '@/domain/common/format';
import { getModuleScore, getScore, getUnfinishedModules, isPerfect } from '@/domain/learn/progress';
import type { LearnModule, Question, QuizResult } from '@/domain/learn/types';
import { useLearn } from '@/store/learn/learnStore';

import { ScoreRing } from './ScoreRing';

interface QuizScoreProps {
  module: LearnModule;
  questions: readonly Question[];
  outcomes: readonly boolean[];
  continueTitle: string;
  onContinue(): void;
  onRetry(): void;
}

function describeProgress(module: LearnModule, results: readonly QuizResult[]) {
  if (getUnfinishedModules(results).length === 0) {
    return {
      title: 'Course complete',
      message: 'All eight are ticked. Practice keeps ears sharp.',
    };
  }
  const score = getModuleScore(module, results);
  if (isPerfect(score)) {
    return { title: 'Module complete', message: 'You have named all three sounds by ear.' };
  }
  const remaining = formatCount(score.totalCount - score.correctCount, 'sound');
  return {
    title: 'Keep listening',
    message: `${remaining} left to name. Every try counts.`,
  };
}

export function QuizScore(props: QuizScoreProps) {
  const { module, questions, outcomes, continueTitle, onContinue, onRetry } = props;
  const results = useLearn((state) => state.quizResults);
  const isComplete = isPerfect(getModuleScore(module, results));
  const { title, message } = describeProgress(module, results);
  const { correctCount, totalCount } = getScore(outcomes);
  const scoreLabel = `${correctCount} of ${totalCount} correct`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${scoreLabel}. ${title}`);
  }, [scoreLabel, title]);

  return (
    <ScrollColumn contentStyle={styles.content}>
      <View style={styles.summary}>
        <ScoreRing outcomes={outcomes} label={scoreLabel} />
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          title="Try again"
          variant={isComplete ? 'secondary' : 'primary'}
          onPress={onRetry}
        />
        <Button
          title={continueTitle}
          variant={isComplete ? 'primary' : 'secondary'}
          onPress={onContinue}
        />
      </ButtonRow>
      <Card style={styles.recap}>
        {questions.map((question, index) => (
          <RecapRow key={question.id} question={question} isCorrect={outcomes[index] === true} />
        ))}
      </Card>
    </ScrollColumn>
  );
}

function RecapRow({ question, isCorrect }: { question: Question; isCorrect: boolean }) {
  const answer = question.choices[question.answerIndex]?.label;
  const label = `${isCorrect ? 'Right' : 'Missed'}: ${answer}. ${question.reason}`;
  return (
    <View accessible aria-label={label} style={styles.recapRow}>
      <Icon
        icon={isCorrect ? CircleCheck : CircleX}
        size={20}
        color={isCorrect ? 'success' : 'error'}
      />
      <View style={styles.recapText}>
        <AppText variant="bodyStrong">{answer}</AppText>
        <AppText variant="detail" color="textSecondary">
          {question.reason}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', maxWidth: 520, gap: SPACING.section },
  summary: { alignItems: 'center', gap: SPACING.gap, paddingTop: SPACING.xs },
  recap: { gap: SPACING.card },
  recapRow: { flexDirection: 'row', gap: SPACING.screen },
  recapText: { flex: 1, gap: 2 },
});
