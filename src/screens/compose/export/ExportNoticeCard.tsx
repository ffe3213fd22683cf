import Cable from 'lucide-react-native/icons/cable';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/Icon';
import { RADIUS, SPACING } from '@/constants/tokens';
import type { ExportNotice } from '@/export/types';
import { createThemedStyles } from '@/theme/theme';

const INITIAL_LINE_COUNT = 3;
/** A project can have thousands of lines, so they are revealed a page at a time. */
const PAGE_LINE_COUNT = 30;

export function ExportNoticeCard({ notice }: { notice: ExportNotice }) {
  const styles = useStyles();
  const [lineCount, setLineCount] = useState(INITIAL_LINE_COUNT);
  const hiddenCount = notice.details.length - lineCount;
  return (
    <View style={styles.card}>
      <Icon icon={notice.kind === 'ports' ? Cable : TriangleAlert} size={18} color="accentText" />
      <View style={styles.text}>
        <AppText variant="label">{notice.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {notice.message}
        </AppText>
        {notice.details.slice(0, lineCount).map((line, index) => (
          <AppText key={index} variant="caption">
            {line}
          </AppText>
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="plain"
            title={`Show ${Math.min(hiddenCount, PAGE_LINE_COUNT)} more`}
            onPress={() => setLineCount(lineCount + PAGE_LINE_COUNT)}
            style={styles.moreButton}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: SPACING.gap + 2,
    padding: SPACING.screen,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, gap: SPACING.xs },
  moreButton: { alignSelf: 'flex-start', marginVertical: -SPACING.gap },
}));
