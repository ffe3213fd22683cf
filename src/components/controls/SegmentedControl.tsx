import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { useContainerSize } from '@/hooks/useContainerSize';
import { createThemedStyles } from '@/theme/theme';

import { AppText } from '../AppText';
import { playSelectionHaptic } from '../haptics';
import { Touchable } from './Touchable';

const INDICATOR_INSET = 4;
const MIN_WIDTH_WITH_FULL_LABEL = 108;
const SLIDE_DURATION_MS = 180;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Shown instead of `label` in a narrow segment. */
  shortLabel?: string;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Segments share the width equally, so give one inside a row. */
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const [{ width }, onLayout] = useContainerSize();
  const segmentWidth = (width - 2 * INDICATOR_INSET) / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const position = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: SLIDE_DURATION_MS }),
  );
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * segmentWidth }],
  }));

  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} onLayout={onLayout} style={[styles.track, style]}>
      {width > 0 && (
        <Animated.View style={[styles.indicator, { width: segmentWidth }, indicatorStyle]} />
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          isActive={index === selectedIndex}
          isDisabled={option.isDisabled}
          onPress={() => selectValue(option.value)}
          style={styles.segment}
        >
          <AppText
            variant={index === selectedIndex ? 'label' : 'detail'}
            color={index === selectedIndex ? 'onAccent' : 'textSecondary'}
            numberOfLines={2}
            isCompact
            isCentered
          >
            {(segmentWidth < MIN_WIDTH_WITH_FULL_LABEL && option.shortLabel) || option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: INDICATOR_INSET,
    borderRadius: RADIUS.control + 1,
    backgroundColor: colors.surfaceInset,
  },
  indicator: {
    position: 'absolute',
    top: INDICATOR_INSET,
    bottom: INDICATOR_INSET,
    left: INDICATOR_INSET,
    borderRadius: RADIUS.control - 2,
    backgroundColor: colors.accent,
  },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
