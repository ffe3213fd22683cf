import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { RADIUS, SPACING } from '@/constants/tokens';
import { formatBeatCount, formatPosition } from '@/domain/project/positions';
import { formatMultiplier } from '@/domain/project/rateLane';
import { createThemedStyles } from '@/theme/theme';

import type { Draft } from '../gestures/types';
import { RULER_HEIGHT } from '../layout';
import { useThrottledValue } from '../useThrottledValue';

function describeDraft(draft: Draft): string {
  switch (draft.kind) {
    case 'range':
      return `Loop ${formatPosition(draft.range.startBeat)} to ${formatPosition(draft.range.endBeat)}`;
    case 'ratePoint':
      return `${formatMultiplier(draft.point.multiplier)} at ${formatPosition(draft.point.beat)}`;
    case 'fadeIn':
      return `Fade in ${formatBeatCount(draft.frame.fadeInBeats)}`;
    case 'fadeOut':
      return `Fade out ${formatBeatCount(draft.frame.fadeOutBeats)}`;
    default:
      return `${formatPosition(draft.frame.startBeat)} • ${formatBeatCount(draft.frame.lengthBeats)}`;
  }
}

/** The value that a drag has reached, away from the finger that hides it. */
export function DragReadout({ draft }: { draft: SharedValue<Draft | null> }) {
  const styles = useStyles();
  const shownDraft = useThrottledValue<Draft | null>(() => {
    'worklet';
    return draft.get();
  }, null);
  if (!shownDraft) return null;
  const top = shownDraft.kind === 'range' ? RULER_HEIGHT + SPACING.gap : 0;
  return (
    <View aria-hidden testID="drag-readout" style={[styles.readout, { top }]}>
      <AppText variant="label" isNumeric isCompact style={styles.text}>
        {describeDraft(shownDraft)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  readout: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textPrimary,
  },
  text: { color: colors.background },
}));
