import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY } from '@/constants/tokens';
import { useIsInExtension } from '@/theme/extension';
import { COMPACT_MAX_FONT_SCALE, MAX_FONT_SCALE } from '@/theme/fontScale';
import { useColors } from '@/theme/theme';

export type TextColor =
  'textPrimary' | 'textSecondary' | 'accentText' | 'onAccent' | 'onPalette' | 'error' | 'success';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: TextColor;
  /** Uses tabular figures, so that a changing number does not jitter. */
  isNumeric?: boolean;
  /** Limits enlargement, for text inside a control of fixed size. */
  isCompact?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isNumeric = false,
  isCompact = false,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      allowFontScaling={!useIsInExtension()}
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isNumeric && styles.numeric,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
