import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAutosave } from '@/store/autosaveStore';
import { usePlayback } from '@/store/playback/playbackStore';

const KEEP_AWAKE_TAG = 'playback';

/** Saves as the app leaves the foreground or is unmounted, since the system may then end it. */
export function useSaveOnBackground(): void {
  const flush = useAutosave((state) => state.flush);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void flush();
    });
    return () => {
      subscription.remove();
      void flush();
    };
  }, [flush]);
}

export function useKeepAwakeWhilePlaying(): void {
  const isPlaying = usePlayback((state) => state.playingSource !== null);
  useEffect(() => {
    if (!isPlaying) return;
    // Both calls reject when Android has no current activity; the screen then sleeps as usual.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
  }, [isPlaying]);
}
