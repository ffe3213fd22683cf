import type { ReactNode, Ref } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/tokens';

interface ScrollColumnProps {
  ref?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrolling column of cards or text, centred and limited in width on a tablet. */
export function ScrollColumn({ ref, contentStyle, children }: ScrollColumnProps) {
  return (
    <ScrollView ref={ref} contentContainerStyle={[styles.content, contentStyle]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.screen,
  },
});
