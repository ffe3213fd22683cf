import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useFontScale } from '@/theme/fontScale';

const MIN_BUTTON_WIDTH = 140;

/** Buttons of equal width, which stack when the text is too large for one row. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * useFontScale() };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
});
