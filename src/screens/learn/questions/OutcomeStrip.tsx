import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';
import { getScore } from '@/domain/learn/progress';
import { createThemedStyles } from '@/theme/theme';

interface OutcomeStripProps {
  outcomes: readonly boolean[];
  /** With more outcomes than segments, the latest are shown. */
  segmentCount: number;
}

export function OutcomeStrip({ outcomes, segmentCount }: OutcomeStripProps) {
  const styles = useStyles();
  const latestOutcomes = outcomes.slice(-segmentCount);
  const { correctCount, totalCount } = getScore(outcomes);
  return (
    <View
      accessible
      role="img"
      aria-label={`${correctCount} right, ${totalCount - correctCount} wrong`}
      style={styles.strip}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            latestOutcomes[index] === true && styles.correct,
            latestOutcomes[index] === false && styles.wrong,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    gap: 6,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.screen + SPACING.xs,
  },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceRaised },
  correct: { backgroundColor: colors.success },
  wrong: { backgroundColor: colors.error },
}));
