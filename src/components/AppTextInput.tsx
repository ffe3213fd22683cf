import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use } from 'react';
import type { TextInputProps } from 'react-native';

import { FONT_FAMILY, RADIUS, SPACING } from '@/constants/tokens';
import { FontScalingContext, MAX_FONT_SCALE } from '@/theme/fontScale';
import { ColorSchemeContext, createThemedStyles, useColors } from '@/theme/theme';

interface AppTextInputProps extends Omit<TextInputProps, 'style'> {
  isInvalid: boolean;
}

/** A text field for use inside a sheet, which keeps it above the keyboard. */
export function AppTextInput({ isInvalid, ...inputProps }: AppTextInputProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <BottomSheetTextInput
      allowFontScaling={use(FontScalingContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={use(ColorSchemeContext)}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      style={[styles.input, isInvalid && styles.invalid]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.accentText,
    outlineWidth: 0,
    backgroundColor: colors.surfaceInset,
    color: colors.textPrimary,
    fontFamily: FONT_FAMILY.medium,
    fontSize: 17,
  },
  invalid: { borderColor: colors.error },
}));
