import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/tokens';
import { addAlpha, createThemedStyles } from '@/theme/theme';

const INNER_SIZE_FRACTION = 0.7;

/** Stands in for the rings while they would reveal what the listener should judge by ear. */
export function ListeningDisc({ size, children }: { size: number; children: ReactNode }) {
  const styles = useStyles();
  const innerSize = size * INNER_SIZE_FRACTION;
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <View style={[styles.disc, { width: innerSize, height: innerSize }]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: addAlpha(colors.accentText, 0.2),
    backgroundColor: addAlpha(colors.accent, 0.05),
  },
}));
