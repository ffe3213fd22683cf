import { createAnimatedPressable } from 'pressto';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { DISABLED_OPACITY } from '@/constants/tokens';

const PRESSED_SCALE_DROP = 0.03;
const PRESSED_OPACITY_DROP = 0.25;

const AnimatedPressable = createAnimatedPressable<{ restingOpacity: number }>(
  (progress, { metadata }) => {
    'worklet';
    return {
      opacity: metadata.restingOpacity * (1 - PRESSED_OPACITY_DROP * progress),
      transform: [{ scale: 1 - PRESSED_SCALE_DROP * progress }],
    };
  },
);

export interface TouchableProps {
  /** What a screen reader says. */
  label: string;
  hint?: string;
  role?: 'button' | 'radio' | 'switch' | 'checkbox' | 'tab';
  /** The state of a radio, switch, checkbox or tab. */
  isActive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of everything that is tapped: press feedback and accessibility state. */
export function Touchable({
  label,
  hint,
  role = 'button',
  isActive,
  isDisabled = false,
  onPress,
  ...viewProps
}: TouchableProps) {
  const checked = role === 'tab' ? undefined : isActive;
  const selected = role === 'tab' ? isActive : undefined;
  return (
    <AnimatedPressable
      accessibilityRole={role}
      accessibilityLabel={label}
      accessibilityHint={hint}
      accessibilityState={{ checked, selected, disabled: isDisabled }}
      aria-checked={checked}
      aria-selected={selected}
      aria-disabled={isDisabled}
      disabled={isDisabled}
      metadata={{ restingOpacity: isDisabled ? DISABLED_OPACITY : 1 }}
      rippleRadius={0}
      onPress={() => onPress()}
      {...viewProps}
    />
  );
}
