import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/layout/Divider';
import { LibraryList, type LibrarySection } from '@/components/library/LibraryList';
import { LibraryRow } from '@/components/library/LibraryRow';
import { succeed } from '@/domain/common/result';
import type { Patch } from '@/domain/patch/types';
import { createClip, insertClip } from '@/domain/project/clipEdits';
import { formatBarAndBeat } from '@/domain/project/time';
import { addTrack } from '@/domain/project/trackEdits';
import { Sheet } from '@/modals/Sheet';
import type { ProjectSession } from '@/store/compose/projectSession';
import { useProject, useSelection } from '@/store/compose/sessionHooks';
import { useLab } from '@/store/lab';
import { useLibrary } from '@/store/libraryStore';

import { TrackChips } from './TrackChips';
import { useProjectEdit } from './useProjectEdit';

export function ClipPickerSheet({ session }: { session: ProjectSession }) {
  const isOpen = useSelection(session, (state) => state.isClipPickerOpen);
  const close = () => session.selection.setState({ isClipPickerOpen: false });
  return (
    <Sheet isOpen={isOpen} title="Add a clip" icon={Plus} layout="list" onClose={close}>
      <ClipPicker session={session} />
    </Sheet>
  );
}

function ClipPicker({ session }: { session: ProjectSession }) {
  const applyEdit = useProjectEdit(session);
  const labPatch = useStore(useLab().history, (state) => state.present);
  const hasSavedClips = useLibrary((state) => state.patches.savedClip.length > 0);
  const [section, setSection] = useState<LibrarySection>(hasSavedClips ? 'savedClip' : 'factory');
  const startBeat = useSelection(session, (state) => state.insertBeat);

  const tracks = useProject(session, (project) => project.tracks);
  const activeTrackId = useSelection(session, (state) => state.activeTrackId);
  const trackIndex = Math.max(
    0,
    tracks.findIndex(({ id }) => id === activeTrackId),
  );

  function insertPatch(patch: Patch) {
    // A repeated tap finds the picker closed.
    if (!session.selection.getState().isClipPickerOpen) return;
    const clip = createClip(session.getProject(), patch, startBeat);
    const isInserted = applyEdit((project) => {
      const prepared = project.tracks.length > 0 ? succeed(project) : addTrack(project);
      if (!prepared.ok) return prepared;
      return insertClip(prepared.value, prepared.value.tracks[trackIndex]?.id ?? '', clip);
    });
    if (isInserted) session.selection.setState({ selectedId: clip.id, isClipPickerOpen: false });
  }

  const header = (
    <>
      <View>
        <Caption
          text={`From ${formatBarAndBeat(startBeat).toLowerCase()}, on ${tracks.length > 0 ? 'track' : 'a new track'}`}
        />
        <TrackChips
          tracks={tracks}
          selectedIndex={trackIndex}
          onSelect={({ id }) => session.selection.setState({ activeTrackId: id })}
        />
      </View>
      <Divider />
      <View>
        <Caption text="In the Lab now" />
        <LibraryRow
          patch={labPatch}
          actionName="Insert the Lab’s"
          onPress={() => insertPatch(labPatch)}
        />
      </View>
    </>
  );

  return (
    <LibraryList
      header={header}
      section={section}
      onChangeSection={setSection}
      actionName="Insert"
      onSelect={insertPatch}
    />
  );
}

function Caption({ text }: { text: string }) {
  return (
    <AppText variant="detail" color="textSecondary">
      {text}
    </AppText>
  );
}
