import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { TYPOGRAPHY } from '@/constants/tokens';
import { COMPACT_MAX_FONT_SCALE, useFontScale } from '@/theme/fontScale';

import { AppText, type AppTextProps } from './AppText';

interface LiveTextProps extends Omit<AppTextProps, 'style'> {
  variant: keyof typeof TYPOGRAPHY;
  style?: StyleProp<ViewStyle>;
}

/**
 * One line of figures that change during a drag. Its container sets the width and the font sets
 * the height, so new text moves and measures no other view.
 */
export function LiveText({ style, ...textProps }: LiveTextProps) {
  const fontScale = useFontScale();
  const textScale = textProps.isCompact ? Math.min(fontScale, COMPACT_MAX_FONT_SCALE) : fontScale;
  return (
    <View style={[{ height: TYPOGRAPHY[textProps.variant].lineHeight * textScale }, style]}>
      <AppText isNumeric style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', top: 0, left: 0, right: 0 },
});
