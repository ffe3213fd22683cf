import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { type Colors, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { useColors } from '@/theme/theme';

import { AppText, type TextColor } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

type FillColor = Exclude<keyof Colors, 'palette'>;

const VARIANTS = {
  primary: { fill: 'accent', text: 'onAccent', borderRadius: RADIUS.pill },
  secondary: { fill: 'surfaceRaised', text: 'textPrimary', borderRadius: RADIUS.pill },
  destructive: { fill: 'error', text: 'onPalette', borderRadius: RADIUS.pill },
  tinted: { fill: 'accentTint', text: 'accentText', borderRadius: RADIUS.control },
  plain: { fill: null, text: 'accentText', borderRadius: RADIUS.control },
} satisfies Record<string, { fill: FillColor | null; text: TextColor; borderRadius: number }>;

interface ButtonProps extends Pick<TouchableProps, 'onPress' | 'isDisabled' | 'style' | 'testID'> {
  title: string;
  /** What a screen reader says, if the title is not enough. */
  label?: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
}

export function Button({ title, label, icon, variant = 'primary', style, ...props }: ButtonProps) {
  const colors = useColors();
  const { fill, text, borderRadius } = VARIANTS[variant];
  const fillStyle = fill && [styles.filled, { backgroundColor: colors[fill], borderRadius }];
  return (
    <Touchable
      label={label ?? title}
      style={[styles.button, fillStyle, variant === 'tinted' && styles.tinted, style]}
      {...props}
    >
      {icon && <Icon icon={icon} size={18} color={text} />}
      <AppText variant={fill ? 'bodyStrong' : 'label'} color={text} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  filled: { minHeight: 46, gap: SPACING.gap, paddingHorizontal: 18, paddingVertical: SPACING.xs },
  tinted: { paddingHorizontal: SPACING.gap },
  title: { flexShrink: 1, textAlign: 'center' },
});
