import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/tokens';

import type { ConfirmOptions, MenuOptions } from './dialogStore';
import { Sheet } from './Sheet';

export interface DialogSheetProps<Options> {
  options: Options;
  isOpen: boolean;
  /** Closes the dialog, then runs `action`. */
  close(action?: () => void): void;
}

export function ConfirmSheet({ options, isOpen, close }: DialogSheetProps<ConfirmOptions>) {
  return (
    <Sheet isOpen={isOpen} title={options.title} icon={TriangleAlert} onClose={() => close()}>
      <AppText color="textSecondary">{options.message}</AppText>
      <ButtonRow>
        <Button title="Cancel" variant="secondary" onPress={() => close()} />
        <Button
          title={options.confirmTitle}
          variant={options.confirmVariant ?? 'destructive'}
          onPress={() => close(options.onConfirm)}
        />
      </ButtonRow>
    </Sheet>
  );
}

export function MenuSheet({ options, isOpen, close }: DialogSheetProps<MenuOptions>) {
  return (
    <Sheet isOpen={isOpen} title={options.title} onClose={() => close()}>
      <View>
        {options.actions.map(
          ({ title, icon, detail, isDestructive, isDisabled, onPress }, index) => (
            <Touchable
              key={index}
              label={title}
              hint={detail}
              isDisabled={isDisabled}
              onPress={() => close(onPress)}
              style={styles.menuRow}
            >
              <Icon icon={icon} color={isDestructive ? 'error' : 'textSecondary'} />
              <AppText color={isDestructive ? 'error' : 'textPrimary'} style={styles.menuTitle}>
                {title}
              </AppText>
              {detail !== undefined && (
                <AppText variant="detail" color="textSecondary" style={styles.menuDetail}>
                  {detail}
                </AppText>
              )}
            </Touchable>
          ),
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  menuRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card, minHeight: 50 },
  menuTitle: { flexGrow: 1, flexShrink: 1 },
  menuDetail: { flexShrink: 1, textAlign: 'right' },
});
