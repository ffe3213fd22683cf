import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { RADIUS, SPACING } from '@/constants/tokens';
import { addAlpha, createThemedStyles } from '@/theme/theme';

import { useDialogState, useDialogStore } from './dialogStore';

/** The height of the transport and the tab bar. */
const TRANSPORT_CLEARANCE = 128;
const BASE_DURATION_MS = 1800;
const READING_MS_PER_CHARACTER = 40;

export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = useDialogStore();
  const toast = useDialogState((state) => state.toast);
  const isSheetOpen = useDialogState((state) => state.openSheetIds.length > 0);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = BASE_DURATION_MS + toast.message.length * READING_MS_PER_CHARACTER;
    const timer = setTimeout(() => store.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [toast, store]);

  if (!toast) return null;
  const position = isSheetOpen
    ? { top: insets.top + SPACING.gap }
    : { bottom: insets.bottom + TRANSPORT_CLEARANCE };
  return (
    <View style={[styles.layer, position]}>
      <Animated.View key={toast.id} entering={FadeIn.duration(160)} style={styles.toast}>
        <AppText variant="label" role="status" isCentered>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: SPACING.section,
    right: SPACING.section,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: 18,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: addAlpha(colors.textSecondary, 0.4),
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
}));
