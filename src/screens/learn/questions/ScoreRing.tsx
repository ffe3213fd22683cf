import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/tokens';
import { getScore } from '@/domain/learn/progress';
import { useColors } from '@/theme/theme';

const SIZE = 132;
const STROKE_WIDTH = 8;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const ARC_GAP = 18;

/** One arc per question, clockwise from the top, around the score. */
export function ScoreRing({ outcomes, label }: { outcomes: readonly boolean[]; label: string }) {
  const colors = useColors();
  const { correctCount, totalCount } = getScore(outcomes);
  const arcSpacing = CIRCUMFERENCE / totalCount;
  return (
    <View accessible role="img" aria-label={label} style={styles.container}>
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          {outcomes.map((isCorrect, index) => (
            <Circle
              key={index}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RING_RADIUS}
              fill="none"
              stroke={isCorrect ? colors.success : colors.surfaceRaised}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[arcSpacing - ARC_GAP, CIRCUMFERENCE - arcSpacing + ARC_GAP]}
              strokeDashoffset={CIRCUMFERENCE - index * arcSpacing - ARC_GAP / 2}
            />
          ))}
        </Svg>
      </View>
      <AppText variant="display" isNumeric isCompact>
        {correctCount}/{totalCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: SIZE,
    height: SIZE,
    marginBottom: SPACING.gap,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
