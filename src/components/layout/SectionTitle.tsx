import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface SectionTitleProps {
  title: string;
  icon?: LucideIcon;
  accessory?: ReactNode;
}

/** The amber icon and heading of a card or sheet. */
export function SectionTitle({ title, icon, accessory }: SectionTitleProps) {
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color="accentText" />}
      <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap + 2, minHeight: 32 },
  title: { flex: 1 },
});
