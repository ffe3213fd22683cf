import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { describePatch, getInitialRateHz } from '@/domain/patch/patches';
import type { PatchDefinition } from '@/domain/patch/types';

import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { RingThumbnail } from '../rings/RingThumbnail';

interface PatchRowProps {
  patch: PatchDefinition;
  /** What a tap does, for the label: "Load" gives "Load Major". */
  actionName: string;
  onPress(): void;
  onShowMenu?(): void;
  /** A control at the end of the row, such as a `PreviewButton`. */
  children?: ReactNode;
}

/** A preset or saved clip in a list. */
export function PatchRow({ patch, actionName, onPress, onShowMenu, children }: PatchRowProps) {
  const description = describePatch(patch);
  return (
    <View style={styles.row}>
      <Touchable
        label={`${actionName} ${patch.name}`}
        hint={description}
        onPress={onPress}
        style={styles.main}
      >
        <RingThumbnail voices={patch.voices} baseRateHz={getInitialRateHz(patch)} size={46} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {patch.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {description}
          </AppText>
        </View>
      </Touchable>
      {onShowMenu && (
        <IconButton
          icon={EllipsisVertical}
          size={18}
          color="textSecondary"
          label={`${patch.name} options`}
          onPress={onShowMenu}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.screen,
    paddingVertical: 7,
  },
  text: { flex: 1, gap: 1, marginRight: SPACING.xs },
});
