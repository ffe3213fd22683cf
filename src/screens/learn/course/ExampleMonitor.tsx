import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { RateReadout } from '@/components/controls/RateReadout';
import { RateSlider } from '@/components/controls/RateSlider';
import { RADIUS, SPACING } from '@/constants/tokens';
import { clamp } from '@/domain/common/math';
import { getRateReadout } from '@/domain/music/rates';
import type { Size } from '@/hooks/useContainerSize';
import type { LearnPlayer } from '@/store/learn/learnPlayer';
import { createThemedStyles } from '@/theme/theme';

import { PlayerRings } from '../common/PlayerRings';

const SIDE_WIDTH_FRACTION = 0.4;
/** The rate control with its readout at the largest text size, and the padding around the rings. */
const CONTROLS_HEIGHT = 190;
const MIN_CONTROLS_WIDTH = 170;
const RING_SIZE_RANGE = { min: 84, max: 300 };
/** Above the lesson, the rings take at most this much of the height. */
const RING_HEIGHT_FRACTION = 0.24;
const MIN_RING_SIZE_WITH_TITLE = 132;

interface ExampleMonitorProps {
  player: LearnPlayer;
  containerSize: Size;
  isBesideLesson: boolean;
}

/** The current example's live rings and rate control. */
export function ExampleMonitor({ player, containerSize, isBesideLesson }: ExampleMonitorProps) {
  const styles = useStyles();
  const { width, height } = containerSize;
  const sideWidth = width * SIDE_WIDTH_FRACTION;
  const availableSize = isBesideLesson
    ? Math.min(sideWidth - 2 * SPACING.screen, height - CONTROLS_HEIGHT)
    : Math.min(width - MIN_CONTROLS_WIDTH - 4 * SPACING.screen, height * RING_HEIGHT_FRACTION);
  const ringSize = Math.round(clamp(availableSize, RING_SIZE_RANGE));

  return (
    <View style={[styles.card, isBesideLesson ? [styles.side, { width: sideWidth }] : styles.top]}>
      <PlayerRings player={player} size={ringSize} />
      <View style={isBesideLesson ? styles.controlsBelow : styles.controlsBeside}>
        <RateControl player={player} hasTitle={ringSize >= MIN_RING_SIZE_WITH_TITLE} />
      </View>
    </View>
  );
}

function RateControl({ player, hasTitle }: { player: LearnPlayer; hasTitle: boolean }) {
  const title = useStore(player, (state) => state.sound.title);
  const rateHz = useStore(player.throttled, (state) => state.rateHz);
  const { setRate, setIsDraggingRate } = player.getState();
  return (
    <>
      {hasTitle && (
        <AppText variant="label" color="textSecondary" numberOfLines={1} isCompact>
          {title}
        </AppText>
      )}
      <RateReadout {...getRateReadout(rateHz)} />
      <RateSlider
        label="Example rate"
        value={rateHz}
        onChange={setRate}
        onGestureStart={() => setIsDraggingRate(true)}
        onGestureEnd={() => setIsDraggingRate(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: SPACING.gap,
    marginLeft: SPACING.screen,
    marginBottom: SPACING.gap,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  top: {
    flexDirection: 'row',
    marginRight: SPACING.screen,
    padding: SPACING.xs,
    paddingRight: SPACING.screen,
  },
  side: { justifyContent: 'center', padding: SPACING.screen },
  controlsBeside: { flex: 1, gap: 2 },
  controlsBelow: { alignSelf: 'stretch', gap: 2 },
}));
