import { createAnimatedPressable } from 'pressto';
import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY } from '@/constants/tokens';

const PRESSED_SCALE_DROP = 0.03;
const PRESSED_OPACITY_DROP = 0.25;

const AnimatedPressable = createAnimatedPressable<{ restingOpacity: number }>(
  (progress, { metadata }) => {
    'worklet';
    return {
      opacity: metadata.restingOpacity * (1 - PRESSED_OPACITY_DROP * progress),
      // Even a scale of 1 adds work to every frame of the preview's compositor.
      transform: progress === 0 ? [] : [{ scale: 1 - PRESSED_SCALE_DROP * progress }],
    };
  },
);

export interface TouchableProps {
  /** What a screen reader says. */
  label: string;
  hint?: string;
  role?: 'button' | 'radio' | 'switch' | 'tab';
  /** Checked for a radio or switch; selected for a tab or button. */
  isActive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of everything that is tapped: press feedback and accessibility state. */
export function Touchable(props: TouchableProps) {
  const { label, hint, role = 'button', isActive, isDisabled = false, onPress, style } = props;
  const restingOpacity = isDisabled ? DISABLED_OPACITY : 1;
  const sharedProps = {
    accessibilityRole: role,
    accessibilityLabel: label,
    accessibilityHint: hint,
    'aria-disabled': isDisabled,
    disabled: isDisabled,
    onPress: () => onPress(),
    testID: props.testID,
    children: props.children,
  };

  if (role === 'button') {
    return (
      <AnimatedPressable
        {...sharedProps}
        accessibilityState={{ selected: isActive, disabled: isDisabled }}
        metadata={{ restingOpacity }}
        rippleRadius={0}
        style={style}
      />
    );
  }

  // pressto is built on a native button, so the other roles use React Native's Pressable.
  return (
    <Pressable
      {...sharedProps}
      aria-checked={role === 'tab' ? undefined : isActive}
      aria-selected={role === 'tab' ? isActive : undefined}
      style={({ pressed }) => [
        style,
        { opacity: restingOpacity - (pressed ? PRESSED_OPACITY_DROP : 0) },
      ]}
    />
  );
}
