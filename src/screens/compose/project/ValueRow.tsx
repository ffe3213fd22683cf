import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/tokens';

interface ValueRowProps {
  title: string;
  value: string;
  onPress(): void;
}

/** A row of a settings sheet that shows a value and asks for a new one. */
export function ValueRow({ title, value, onPress }: ValueRowProps) {
  return (
    <Touchable label={`${title}, ${value}`} onPress={onPress} style={styles.row}>
      <AppText>{title}</AppText>
      <AppText variant="bodyStrong" color="accentText" numberOfLines={1} style={styles.value}>
        {value}
      </AppText>
      <Icon icon={ChevronRight} size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, minHeight: 46 },
  value: { flex: 1, textAlign: 'right' },
});
