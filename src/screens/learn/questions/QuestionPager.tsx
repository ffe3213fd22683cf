import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useContainerSize } from '@/hooks/useContainerSize';
import type { QuestionSession } from '@/store/learn/questionSession';

import { OutcomeStrip } from './OutcomeStrip';
import { QuestionView } from './QuestionView';

interface QuestionPagerProps {
  session: QuestionSession;
  /** The transport's second line. */
  subtitle: string;
  segmentCount: number;
  nextTitle: string;
}

/** A session's outcomes so far, and its current question. */
export function QuestionPager({ session, segmentCount, ...viewProps }: QuestionPagerProps) {
  const [size, onLayout] = useContainerSize();
  const { question, questionIndex, outcomes } = useStore(session);
  return (
    <>
      <OutcomeStrip outcomes={outcomes} segmentCount={segmentCount} />
      <View onLayout={onLayout} style={styles.area}>
        {question && size.width > 0 && (
          <QuestionView
            key={questionIndex}
            session={session}
            question={question}
            title={`Question ${questionIndex + 1}`}
            containerSize={size}
            {...viewProps}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center' },
});
