import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { playResultHaptic } from '@/components/haptics';
import { FONT_FAMILY } from '@/constants/tokens';

interface AnswerFeedbackProps {
  isCorrect: boolean;
  reason: string;
  onLayout(): void;
}

/** Right or wrong with its reason: shown, spoken and felt as it appears. */
export function AnswerFeedback({ isCorrect, reason, onLayout }: AnswerFeedbackProps) {
  const verdict = isCorrect ? 'That’s right.' : 'Not quite.';

  useEffect(() => {
    playResultHaptic(isCorrect);
    AccessibilityInfo.announceForAccessibility(`${verdict} ${reason}`);
  }, [isCorrect, verdict, reason]);

  return (
    <AppText onLayout={onLayout}>
      <AppText color={isCorrect ? 'success' : 'error'} style={styles.verdict}>
        {verdict}
      </AppText>{' '}
      {reason}
    </AppText>
  );
}

const styles = StyleSheet.create({
  verdict: { fontFamily: FONT_FAMILY.medium },
});
