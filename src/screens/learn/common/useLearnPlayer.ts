import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { createLearnPlayer, type LearnPlayer, type LearnSound } from '@/store/learn/learnPlayer';
import { usePlaybackStore } from '@/store/playback/playbackStore';

/** A player that has the transport while its screen is in front, and stops when it unmounts. */
export function useLearnPlayer(initialSound: LearnSound): LearnPlayer {
  const playback = usePlaybackStore();
  const isFocused = useIsFocused();
  const [player] = useState(() => createLearnPlayer(playback, initialSound));

  useEffect(() => player.getState().connect(), [player]);

  useEffect(() => {
    if (isFocused) player.getState().cue();
  }, [isFocused, player]);

  return player;
}
