import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';

import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Makes the title a button; `label` says what it opens. */
  titleAction?: { label: string; onPress(): void };
  /** Controls at the end of the row. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  titleAction,
  children,
}: ScreenHeaderProps) {
  const text = (
    <>
      <View style={styles.titleRow}>
        <AppText variant="heading" role="heading" numberOfLines={1} isCompact style={styles.title}>
          {title}
        </AppText>
        {titleAction && <Icon icon={ChevronDown} size={16} color="textSecondary" />}
      </View>
      {subtitle !== undefined && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1} isCompact>
          {subtitle}
        </AppText>
      )}
    </>
  );
  return (
    <View style={[styles.row, !onBack && styles.inset]}>
      {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
      {titleAction ? (
        <Touchable {...titleAction} style={styles.text}>
          {text}
        </Touchable>
      ) : (
        <View style={styles.text}>{text}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: SPACING.xs },
  inset: { paddingLeft: SPACING.screen + SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
  text: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
