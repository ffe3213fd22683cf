import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { PulseRings } from '@/components/rings/PulseRings';
import { formatProportion } from '@/domain/music/ratios';
import { usePatchMotion } from '@/hooks/usePlaybackMotion';
import type { LearnPlayer } from '@/store/learn/learnPlayer';

/** A longer proportion is not legible inside the innermost ring. */
const MAX_LABELED_VOICE_COUNT = 4;

/** The live rings of the player's current sound. */
export function PlayerRings({ player, size }: { player: LearnPlayer; size: number }) {
  const sourceId = useStore(player, (state) => state.sourceId);
  const voices = useStore(player, (state) => state.sound.patch.voices);
  const rateHz = useStore(player.throttled, (state) => state.rateHz);
  const motion = usePatchMotion(useIsFocused() ? sourceId : null);
  const hasLabel = voices.length > 1 && voices.length <= MAX_LABELED_VOICE_COUNT;
  const title = (hasLabel && formatProportion(voices)) || undefined;
  return (
    <PulseRings voices={voices} baseRateHz={rateHz} size={size} motion={motion} title={title} />
  );
}
