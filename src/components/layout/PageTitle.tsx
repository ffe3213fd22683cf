import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from '../AppText';

interface PageTitleProps {
  title: string;
  /** Icon buttons at the end of the row. */
  children?: ReactNode;
}

/** The large title of a tab's first screen. */
export function PageTitle({ title, children }: PageTitleProps) {
  return (
    <View style={styles.row}>
      <AppText variant="display" role="heading" isCompact style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: SPACING.screen + SPACING.xs,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
});
