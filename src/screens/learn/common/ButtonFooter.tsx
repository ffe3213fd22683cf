import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/controls/ButtonRow';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/tokens';

/** Buttons that stay under a scrolling column, within reach of the thumb. */
export function ButtonFooter({ children }: { children: ReactNode }) {
  return (
    <View style={styles.footer}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
});
