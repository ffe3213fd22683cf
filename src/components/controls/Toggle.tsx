import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { createThemedStyles } from '@/theme/theme';

import { SwitchTarget } from './SwitchTarget';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 22;
const THUMB_INSET = 3;

interface ToggleProps {
  label: string;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, value, isDisabled, onChange }: ToggleProps) {
  const styles = useStyles();
  const thumbOffset = value ? TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: 150 }) }],
  }));

  return (
    <SwitchTarget
      label={label}
      value={value}
      isDisabled={isDisabled}
      onChange={onChange}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
      </View>
    </SwitchTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textSecondary,
  },
  activeThumb: { backgroundColor: '#FFFFFF' },
}));
