import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { StyleProp, ViewStyle } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { PlayButton } from '@/components/controls/PlayButton';
import { Card } from '@/components/layout/Card';
import { SettingRow } from '@/components/layout/SettingRow';
import { formatCount } from '@/domain/common/format';

import { type HostState, useHost, useHostStore } from '../hostStore';

function describeTake({ recorderActivity, recordedNoteCount }: HostState): string {
  const notes = formatCount(recordedNoteCount, 'note');
  if (recorderActivity === 'recording') return `Recording • ${notes}`;
  if (recorderActivity === 'playingBack') return `Playing back • ${notes}`;
  return recordedNoteCount > 0 ? notes : 'Record in a MIDI mode to play it back';
}

/** What a host's project would hold for the selected instance. */
export function ProjectCard({ style }: { style: StyleProp<ViewStyle> }) {
  const { playBack, stop, saveState, restoreState, loadNextPreset } = useHostStore().getState();
  const takeDescription = useHost(describeTake);
  const activity = useHost((state) => state.recorderActivity);
  const hasNotes = useHost((state) => state.recordedNoteCount > 0);
  const savedState = useHost((state) => state.savedState);
  const isPlayingBack = activity === 'playingBack';

  return (
    <Card title="Project" icon={FolderOpen} style={style}>
      <SettingRow title="MIDI take" description={takeDescription}>
        {hasNotes && activity !== 'recording' && (
          <PlayButton
            subject="the take"
            isPlaying={isPlayingBack}
            onPress={isPlayingBack ? stop : playBack}
          />
        )}
      </SettingRow>
      <SettingRow
        title="State"
        description={savedState ? `${savedState.length} bytes` : 'Not saved'}
      >
        <Chip title="Save" label="Save the state" onPress={saveState} />
        <Chip
          title="Restore"
          label="Restore the state"
          isDisabled={!savedState}
          onPress={restoreState}
        />
      </SettingRow>
      <SettingRow title="Factory preset" description="From the host’s menu">
        <Chip title="Next" label="Load the next factory preset" onPress={loadNextPreset} />
      </SettingRow>
    </Card>
  );
}
