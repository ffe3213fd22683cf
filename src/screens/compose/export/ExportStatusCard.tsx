import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileBox from 'lucide-react-native/icons/file-box';
import Info from 'lucide-react-native/icons/info';
import Piano from 'lucide-react-native/icons/piano';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type TextColor } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RADIUS, SPACING } from '@/constants/tokens';
import type { ExportFormat } from '@/export/types';
import { addAlpha, createThemedStyles, useColors } from '@/theme/theme';

import type { StatusDescription } from './describeStatus';

const BADGE_SIZE = 42;
const BADGE_OPACITY = 0.14;

const FORMAT_ICONS: Record<ExportFormat, LucideIcon> = {
  wav: AudioLines,
  midi: Piano,
  project: FileBox,
};
const TONES: Record<StatusDescription['tone'], { color: TextColor; icon?: LucideIcon }> = {
  file: { color: 'accentText' },
  success: { color: 'success', icon: Check },
  cancelled: { color: 'textSecondary', icon: Ban },
  empty: { color: 'textSecondary', icon: Info },
  error: { color: 'error', icon: CircleAlert },
};

interface ExportStatusCardProps {
  description: StatusDescription;
  format: ExportFormat;
  /** Takes the place of the description's message. */
  children?: ReactNode;
}

export function ExportStatusCard({ description, format, children }: ExportStatusCardProps) {
  const styles = useStyles();
  const { tone, title, message } = description;
  const { color, icon = FORMAT_ICONS[format] } = TONES[tone];
  const backgroundColor = addAlpha(useColors()[color], BADGE_OPACITY);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      testID="export-status"
      style={[styles.card, tone === 'error' && styles.errorCard]}
    >
      <View style={[styles.badge, { backgroundColor }]}>
        <Icon icon={icon} color={color} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {children || (
          <AppText variant="detail" color="textSecondary">
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.screen,
    padding: SPACING.screen,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  errorCard: { borderColor: colors.error },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control + 2,
  },
  text: { flex: 1, gap: 2 },
}));
