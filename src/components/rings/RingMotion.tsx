import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { RADIUS } from '@/constants/tokens';
import { clamp } from '@/domain/common/math';
import { getFlashDotIndex, getFlashIntensity, getHandOpacity } from '@/domain/music/rings';
import type { PatchMotion } from '@/hooks/usePlaybackMotion';
import { addAlpha, useColors } from '@/theme/theme';

import { getDotOffset, type Ring } from './ringGeometry';

/** Multiples of the dot's radius. */
const FLASH_CORE_SCALE = 1.7;
const FLASH_HALO_SCALE = 3.4;
/** Looks like 0 to 1. At exactly 0 or 1 a renderer may redraw the view instead of blending it. */
const FLASH_OPACITY_RANGE = { min: 0.002, max: 0.998 };
const HAND_OVERHANG = 8;

export type Motion = Readonly<SharedValue<PatchMotion | null>>;

interface RingFlashProps extends Ring {
  motion: Motion;
  /** False with Reduce Motion: the dot brightens and does not grow. */
  hasBloom: boolean;
  testID: string;
}

/** One view per ring, which moves to the dot of the latest onset and fades. */
export function RingFlash(props: RingFlashProps) {
  const { radius, dotRadius, dotCount, baseCycleCount, color, toneBlend, motion, hasBloom } = props;
  const colors = useColors();
  const cycle = { dotCount, baseCycleCount };

  // The style depends on these numbers alone, so the view is not updated between flashes.
  const intensity = useDerivedValue(() => {
    const current = motion.get();
    return current ? getFlashIntensity(cycle, current.basePhase, current.baseRateHz) : 0;
  });
  const dotIndex = useDerivedValue(() => getFlashDotIndex(cycle, motion.get()?.basePhase ?? 0));

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getDotOffset(radius, dotIndex.get(), dotCount);
    return {
      opacity: clamp(Math.min(1, 1.5 * intensity.get()) * (1 - toneBlend), FLASH_OPACITY_RANGE),
      transform: [
        { translateX: x },
        { translateY: y },
        { scale: hasBloom ? 0.6 + 0.4 * intensity.get() : 1 },
      ],
    };
  });

  const haloSize = 2 * dotRadius * (hasBloom ? FLASH_HALO_SCALE : 1);
  const coreSize = 2 * dotRadius * (hasBloom ? FLASH_CORE_SCALE : 1);
  const haloStyle = { width: haloSize, height: haloSize, backgroundColor: addAlpha(color, 0.25) };
  const coreColor = hasBloom ? color : colors.textPrimary;
  return (
    <Animated.View testID={props.testID} style={[styles.halo, haloStyle, animatedStyle]}>
      <View
        style={[styles.core, { width: coreSize, height: coreSize, backgroundColor: coreColor }]}
      />
    </Animated.View>
  );
}

interface RingHandProps {
  innerRadius: number;
  outerRadius: number;
  /** One turn, in cycles of the base rate. */
  baseCycleCount: number;
  motion: Motion;
}

export function RingHand({ innerRadius, outerRadius, baseCycleCount, motion }: RingHandProps) {
  const colors = useColors();
  const length = outerRadius - innerRadius * 0.72 + HAND_OVERHANG;
  const centerDistance = outerRadius + HAND_OVERHANG - length / 2;

  const animatedStyle = useAnimatedStyle(() => {
    const current = motion.get();
    const opacity = current ? 0.75 * getHandOpacity(current.baseRateHz / baseCycleCount) : 0;
    const turn = current && opacity > 0 ? (Math.max(0, current.basePhase) / baseCycleCount) % 1 : 0;
    return {
      opacity,
      transform: [{ rotate: `${turn * 360}deg` }, { translateY: -centerDistance }],
    };
  });

  const lineStyle = { height: length, backgroundColor: colors.textPrimary };
  return <Animated.View testID="ring-hand" style={[styles.hand, lineStyle, animatedStyle]} />;
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  core: { borderRadius: RADIUS.pill },
  hand: { position: 'absolute', width: 1.5, borderRadius: 1 },
});
