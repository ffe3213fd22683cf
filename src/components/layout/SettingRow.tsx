import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useFontScale } from '@/theme/fontScale';

import { AppText, type TextColor } from '../AppText';
import { Touchable } from '../controls/Touchable';

const MIN_TEXT_WIDTH = 96;

interface SettingRowProps {
  title: string;
  description?: string;
  color?: TextColor;
  /** Makes the whole row a button. */
  onPress?(): void;
  /** The control. It wraps under the text when the row is too narrow. */
  children?: ReactNode;
}

export function SettingRow({ title, description, color, onPress, children }: SettingRowProps) {
  const content = (
    <>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * useFontScale() }]}>
        <AppText color={color}>{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={title} hint={description} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.gap,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
