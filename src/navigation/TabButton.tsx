import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Orbit from 'lucide-react-native/icons/orbit';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';

import type { HomeTabName } from './types';

const TAB_ICONS: Record<HomeTabName, LucideIcon> = {
  Lab: Orbit,
  Compose: ChartNoAxesGantt,
  Learn: GraduationCap,
  Settings: Settings2,
};

interface TabButtonProps {
  name: HomeTabName;
  isActive: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function TabButton({ name, isActive, onPress, style }: TabButtonProps) {
  const color = isActive ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      label={name}
      isActive={isActive}
      onPress={onPress}
      style={[styles.tab, style]}
    >
      <Icon icon={TAB_ICONS[name]} color={color} />
      <AppText
        variant={isActive ? 'label' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 12, lineHeight: 16 },
});
