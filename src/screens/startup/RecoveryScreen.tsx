import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/controls/Button';
import { useAutosave } from '@/store/autosaveStore';
import { usePlayback } from '@/store/playback/playbackStore';

import { FullScreenMessage } from '@/components/layout/FullScreenMessage';

/** Replaces the app after a rendering error. The stores outlive it, so no edit is lost. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const flush = useAutosave((state) => state.flush);
  const isSaved = useAutosave((state) => state.status === 'saved');
  const stop = usePlayback((state) => state.stop);

  useEffect(() => {
    stop();
    void flush();
  }, [flush, stop]);

  return (
    <FullScreenMessage
      title="Something went wrong"
      message={`This screen couldn’t be shown. Your work is ${isSaved ? 'saved' : 'still here'}.`}
    >
      <Button title="Back to the Lab" onPress={() => resetErrorBoundary()} />
    </FullScreenMessage>
  );
}
