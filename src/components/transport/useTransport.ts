import { useEffect, useState } from 'react';

import { formatDuration } from '@/domain/common/format';
import { convertSecondsToBeats, formatBarAndBeat } from '@/domain/project/time';
import { type PlaybackState, usePlayback, usePlaybackStore } from '@/store/playback/playbackStore';

export const selectTransportSource = (state: PlaybackState) =>
  state.playingSource ?? state.cuedSource;

/** The state and action of the transport's play button. */
export function useTransportButton() {
  const store = usePlaybackStore();
  const isPlaying = usePlayback((state) => state.playingSource !== null);

  function togglePlayback() {
    const source = selectTransportSource(store.getState());
    if (source) store.getState().toggle(source);
  }

  return { isPlaying, onPress: togglePlayback };
}

function formatTransportPosition(positionSeconds: number, tempoBpm: number): string {
  const beat = convertSecondsToBeats(positionSeconds, tempoBpm);
  return `${formatBarAndBeat(beat)} • ${formatDuration(positionSeconds)}`;
}

/** The transport's second line. For a project it is the position, which renders only when its text changes. */
export function useTransportSubtitle(): string {
  const store = usePlaybackStore();
  const [playingPosition, setPlayingPosition] = useState<string | null>(null);

  useEffect(
    () =>
      store.getState().clock.subscribe((clock) => {
        const content = store.getState().playingSource?.content;
        const isProject = clock && content?.kind === 'arrangement';
        setPlayingPosition(
          isProject
            ? formatTransportPosition(clock.positionSeconds, content.project.tempoBpm)
            : null,
        );
      }),
    [store],
  );

  const restingSubtitle = usePlayback((state) => {
    const source = selectTransportSource(state);
    if (source?.content.kind !== 'arrangement') return source?.subtitle ?? '';
    return formatTransportPosition(
      state.resumePositions[source.id] ?? 0,
      source.content.project.tempoBpm,
    );
  });

  return playingPosition ?? restingSubtitle;
}
