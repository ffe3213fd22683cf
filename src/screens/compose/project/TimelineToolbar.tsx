import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Magnet from 'lucide-react-native/icons/magnet';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { MAX_TRACK_COUNT } from '@/constants/limits';
import { addTrack } from '@/domain/project/trackEdits';
import type { ProjectSession } from '@/store/compose/projectSession';
import { useLoop, useProject } from '@/store/compose/sessionHooks';
import { useSettings } from '@/store/settingsStore';

import { useProjectEdit } from './useProjectEdit';

interface TimelineToolbarProps {
  session: ProjectSession;
  /** How many of the switches have room for a title: "Follow" first, then all three. */
  titleCount: 0 | 1 | 3;
  style?: StyleProp<ViewStyle>;
}

export function TimelineToolbar({ session, titleCount, style }: TimelineToolbarProps) {
  const applyEdit = useProjectEdit(session);
  const isFull = useProject(session, (project) => project.tracks.length >= MAX_TRACK_COUNT);
  const isFollowing = useProject(session, (project) => project.followPlayhead);
  const isSnapEnabled = useSettings((settings) => settings.isSnapEnabled);
  const setSetting = useSettings((settings) => settings.setSetting);
  const isLooping = useLoop(session) !== null;

  function addActiveTrack() {
    if (!applyEdit(addTrack)) return;
    const activeTrackId = session.getProject().tracks.at(-1)?.id ?? null;
    session.selection.setState({ activeTrackId, selectedId: null });
  }

  return (
    <View style={[styles.toolbar, style]}>
      <Chip icon={Plus} title="Clip" label="Add clip" onPress={() => session.openClipPicker()} />
      <Chip
        icon={Plus}
        title="Track"
        label="Add track"
        hint={isFull ? `A project holds ${MAX_TRACK_COUNT} tracks at most` : undefined}
        isDisabled={isFull}
        onPress={addActiveTrack}
      />
      <View style={styles.switches}>
        <Chip
          role="switch"
          icon={Magnet}
          title={titleCount === 3 ? 'Snap' : undefined}
          label="Snap to grid"
          isActive={isSnapEnabled}
          onPress={() => setSetting('isSnapEnabled', !isSnapEnabled)}
        />
        <Chip
          role="switch"
          icon={Repeat}
          title={titleCount === 3 ? 'Loop' : undefined}
          label="Loop"
          isActive={isLooping}
          onPress={session.toggleLoop}
        />
        <Chip
          role="switch"
          icon={ArrowRightToLine}
          title={titleCount > 0 ? 'Follow' : undefined}
          label="Follow playhead"
          isActive={isFollowing}
          onPress={() => session.setFollowPlayhead(!isFollowing)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  switches: { flexDirection: 'row', gap: 4, marginLeft: 'auto' },
});
