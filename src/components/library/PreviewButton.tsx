import { useEffect } from 'react';

import type { Patch } from '@/domain/patch/types';
import { useIsPlaying, usePlaybackStore } from '@/store/playback/playbackStore';

import { PlayButton } from '../controls/PlayButton';

/** Plays a patch without loading it. The preview ends when the button leaves the screen. */
export function PreviewButton({ patch }: { patch: Patch }) {
  const sourceId = `preview:${patch.id}`;
  const isPlaying = useIsPlaying(sourceId);
  const { toggle, release } = usePlaybackStore().getState();

  useEffect(() => () => release(sourceId), [release, sourceId]);

  const togglePreview = () =>
    toggle({
      id: sourceId,
      title: patch.name,
      subtitle: 'Preview',
      content: { kind: 'patch', patch },
    });

  return (
    <PlayButton
      isPlaying={isPlaying}
      subject={`preview of ${patch.name}`}
      onPress={togglePreview}
    />
  );
}
