import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/theme/theme';

import { SectionTitle } from './SectionTitle';

interface CardProps {
  title?: string;
  icon?: LucideIcon;
  /** A control at the end of the title row. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, icon, accessory, style, children }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && <SectionTitle title={title} icon={icon} accessory={accessory} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.screen,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
