import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS } from '@/constants/tokens';
import { createThemedStyles } from '@/theme/theme';

interface ProgressCapsuleProps {
  label: string;
  /** 0–1. The capsule turns green at 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressCapsule({ label, progress, style }: ProgressCapsuleProps) {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${progress * 100}%`, { duration: 160 }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, progress >= 1 && styles.complete, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  complete: { backgroundColor: colors.success },
}));
