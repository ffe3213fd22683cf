import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from '../AppText';

interface EmptyStateProps {
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** For an empty list, and for an error that fills the screen. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration}
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="detail" color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.screen,
    padding: SPACING.section,
  },
  message: { maxWidth: 320, marginBottom: SPACING.xs },
});
