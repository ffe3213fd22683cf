import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useFontScale } from '@/theme/fontScale';

import { Card } from '../layout/Card';

/** Holds the widest readout, so that the buttons stay put while the rate moves. */
const READOUT_WIDTH = 136;

interface RateCardLayoutProps {
  readout: ReactNode;
  buttons: ReactNode;
  onHeaderLayout?: ViewProps['onLayout'];
  /** The slider, and whatever follows it. */
  children: ReactNode;
}

export function RateCardLayout({
  readout,
  buttons,
  onHeaderLayout,
  children,
}: RateCardLayoutProps) {
  return (
    <Card style={styles.card}>
      <View onLayout={onHeaderLayout} style={styles.header}>
        <View style={[styles.readout, { flexBasis: READOUT_WIDTH * useFontScale() }]}>
          {readout}
        </View>
        <View style={styles.buttons}>{buttons}</View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.gap, paddingBottom: SPACING.gap + 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // The readout takes the spare width; the buttons fill the row only once they have wrapped.
  readout: { flexGrow: 1000, flexShrink: 1 },
  buttons: { flexGrow: 1, flexDirection: 'row', gap: 6 },
});
