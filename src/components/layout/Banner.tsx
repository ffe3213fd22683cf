import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/tokens';
import { useFontScale } from '@/theme/fontScale';
import { createThemedStyles } from '@/theme/theme';

import { AppText } from '../AppText';
import { Chip } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../Icon';

const MIN_TEXT_WIDTH = 110;

interface BannerProps {
  tone: 'error' | 'hint';
  icon: LucideIcon;
  title: string;
  message: string;
  action: { title: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({ tone, icon, title, message, action, onDismiss }: BannerProps) {
  const styles = useStyles();
  const isError = tone === 'error';

  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [isError, title, message]);

  return (
    <View role={isError ? 'alert' : undefined} style={[styles.banner, styles[tone]]}>
      <Icon icon={icon} color={isError ? 'error' : 'accentText'} />
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * useFontScale() }]}>
        <AppText variant="label" isCompact>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCompact>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Chip title={action.title} label={action.title} onPress={action.onPress} />
        {onDismiss && (
          <IconButton
            icon={X}
            size={18}
            color="textSecondary"
            label="Dismiss"
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.gap + 2,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.gap,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  error: { borderColor: colors.error },
  hint: { borderColor: colors.divider },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs },
  actions: { flexDirection: 'row' },
  dismiss: { marginRight: -SPACING.gap },
}));
