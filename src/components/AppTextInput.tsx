import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentRef, use, useEffect, useRef } from 'react';
import type { TextInputProps } from 'react-native';
import { TextInput } from 'react-native-gesture-handler';

import { FONT_FAMILY, RADIUS, SPACING } from '@/constants/tokens';
import { SheetSettledContext } from '@/modals/Sheet';
import { useIsInExtension } from '@/theme/extension';
import { MAX_FONT_SCALE } from '@/theme/fontScale';
import { ColorSchemeContext, createThemedStyles, useColors } from '@/theme/theme';

interface AppTextInputProps extends Omit<TextInputProps, 'style'> {
  isInvalid: boolean;
}

/** The text field of a sheet, which keeps it above the keyboard. It takes the focus by itself. */
export function AppTextInput({ isInvalid, ...inputProps }: AppTextInputProps) {
  const colors = useColors();
  const styles = useStyles();
  const isInExtension = useIsInExtension();
  const inputRef = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);
  const isSheetSettled = use(SheetSettledContext);

  // A keyboard that opens while the sheet still slides would leave the sheet at the wrong height.
  useEffect(() => {
    if (isSheetSettled) inputRef.current?.focus();
  }, [isSheetSettled]);

  // The sheet computes its keyboard offset from the screen's size, which is wrong in a host's window.
  const Input = isInExtension ? (TextInput as typeof BottomSheetTextInput) : BottomSheetTextInput;
  return (
    <Input
      ref={inputRef}
      allowFontScaling={!isInExtension}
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
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surfaceInset,
    color: colors.textPrimary,
    fontFamily: FONT_FAMILY.medium,
    fontSize: 17,
  },
  invalid: { borderColor: colors.error },
}));
