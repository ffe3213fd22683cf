import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { SPACING } from '@/constants/tokens';
import { clamp } from '@/domain/common/math';
import type { Choice, Question } from '@/domain/learn/types';
import type { Size } from '@/hooks/useContainerSize';
import { isPlayingPatch, type LearnSound } from '@/store/learn/learnPlayer';
import type { QuestionSession } from '@/store/learn/questionSession';

import { ButtonFooter } from '../common/ButtonFooter';
import { useLearnPlayer } from '../common/useLearnPlayer';
import { AnswerFeedback } from './AnswerFeedback';
import { ChoiceRow, type ChoiceStatus } from './ChoiceRow';
import { QuestionPrompt } from './QuestionPrompt';

const RING_SIZE_RANGE = { min: 60, max: 340 };
/** The question, four choices, the reason and the buttons. */
const STACKED_CONTENT_HEIGHT = 420;
/** The question above the rings, in two columns. */
const PROMPT_TEXT_HEIGHT = 100;
const PROMPT_WIDTH_FRACTION = 0.42;
const COMPACT_CHOICES_MAX_HEIGHT = 480;
const MIN_TWO_COLUMN_WIDTH = 480;

interface QuestionViewProps {
  session: QuestionSession;
  question: Question;
  /** These two name the sound on the transport, without revealing it. */
  title: string;
  subtitle: string;
  nextTitle: string;
  containerSize: Size;
}

function getChoiceStatus(
  index: number,
  answerIndex: number,
  chosenIndex: number | null,
): ChoiceStatus {
  if (chosenIndex === null) return 'open';
  if (index === answerIndex) return 'correct';
  return index === chosenIndex ? 'wrong' : 'other';
}

function getLayout({ width, height }: Size) {
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH && width > height;
  const promptWidth = width * PROMPT_WIDTH_FRACTION;
  const availableSize = hasTwoColumns
    ? Math.min(promptWidth - 2 * SPACING.screen, height - PROMPT_TEXT_HEIGHT)
    : height - STACKED_CONTENT_HEIGHT;
  return {
    hasTwoColumns,
    promptWidth,
    ringSize: Math.round(clamp(availableSize, RING_SIZE_RANGE)),
    isCompact: height < COMPACT_CHOICES_MAX_HEIGHT,
  };
}

/** One question, which starts to play as it appears. */
export function QuestionView(props: QuestionViewProps) {
  const { session, question, title, subtitle, nextTitle } = props;
  const { hasTwoColumns, promptWidth, ringSize, isCompact } = getLayout(props.containerSize);
  const questionSound: LearnSound = { title, subtitle, patch: question.patch };
  const player = useLearnPlayer(questionSound);
  const { chosenIndex, chooseAnswer, showNextQuestion } = useStore(session);
  const playingChoice = useStore(player, (state) =>
    question.choices.find(({ patch }) => isPlayingPatch(state, patch)),
  );
  const scrollRef = useRef<ScrollView>(null);

  const isAnswered = chosenIndex !== null;
  const isCorrect = chosenIndex === question.answerIndex;
  const wrongChoice = isAnswered && !isCorrect ? question.choices[chosenIndex] : undefined;
  const getChoiceSound = ({ label, patch }: Choice) => ({ title: label, subtitle, patch });

  useEffect(() => {
    player.getState().play(player.getState().sound);
    AccessibilityInfo.announceForAccessibility(`${title}. ${question.question}`);
  }, [player, title, question]);

  const prompt = (
    <QuestionPrompt
      text={question.question}
      player={player}
      ringSize={ringSize}
      isAnswered={isAnswered}
    />
  );

  return (
    <View style={hasTwoColumns ? styles.columns : styles.stack}>
      {hasTwoColumns && <View style={[styles.promptColumn, { width: promptWidth }]}>{prompt}</View>}
      <View style={styles.fill}>
        <ScrollColumn ref={scrollRef} contentStyle={styles.content}>
          {!hasTwoColumns && prompt}
          {question.choices.map((choice, index) => (
            <ChoiceRow
              key={choice.label}
              label={choice.label}
              status={getChoiceStatus(index, question.answerIndex, chosenIndex)}
              isPlaying={isAnswered && choice === playingChoice}
              isCompact={isCompact}
              onPress={() =>
                isAnswered ? player.getState().toggle(getChoiceSound(choice)) : chooseAnswer(index)
              }
            />
          ))}
          <View style={styles.feedback}>
            {isAnswered && (
              <AnswerFeedback
                isCorrect={isCorrect}
                reason={question.reason}
                onLayout={() => scrollRef.current?.scrollToEnd()}
              />
            )}
          </View>
        </ScrollColumn>
        {/* The buttons never move, so a repeated tap on Next cannot answer the next question. */}
        <ButtonFooter>
          {wrongChoice && wrongChoice !== playingChoice ? (
            <Button
              title="Hear my answer"
              style={styles.longButton}
              variant="secondary"
              onPress={() => player.getState().play(getChoiceSound(wrongChoice))}
            />
          ) : (
            <Button
              title="Replay"
              variant="secondary"
              onPress={() => player.getState().play(questionSound)}
            />
          )}
          <Button title={nextTitle} isDisabled={!isAnswered} onPress={showNextQuestion} />
        </ButtonFooter>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On a tablet the buttons stay near the choices.
  stack: { flex: 1, maxHeight: 800 },
  columns: { flex: 1, flexDirection: 'row', maxHeight: 460 },
  promptColumn: { justifyContent: 'center', paddingLeft: SPACING.screen },
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: 0 },
  // Two lines are reserved, so that the choices stay where they are when the reason appears.
  feedback: { minHeight: 44, paddingHorizontal: SPACING.xs },
  longButton: { paddingHorizontal: SPACING.gap },
});
