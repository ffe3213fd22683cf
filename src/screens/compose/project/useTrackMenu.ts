import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { GAIN_RANGE_DB } from '@/constants/limits';
import { formatCount, formatDecibels, formatPan } from '@/domain/common/format';
import { moveTrack, removeTrack, updateTrack } from '@/domain/project/trackEdits';
import type { Track } from '@/domain/project/types';
import { type MenuAction, useDialogs } from '@/modals/dialogStore';
import { getNameField, getNumberField, getPanField } from '@/modals/promptPresets';
import type { ProjectSession } from '@/store/compose/projectSession';

import { useProjectEdit } from './useProjectEdit';

/** Returns a function that shows a track's menu. */
export function useTrackMenu(session: ProjectSession): (trackId: string) => void {
  const dialogs = useDialogs();
  const applyEdit = useProjectEdit(session);

  function getPromptActions({ id, name, volumeDb, pan }: Track): MenuAction[] {
    const changeTrack = (changes: Partial<Track>) =>
      applyEdit((project) => updateTrack(project, id, changes));
    const promptForName = () =>
      dialogs.prompt({
        ...getNameField(name),
        title: 'Rename track',
        onSubmit: (newName) => changeTrack({ name: newName }),
      });
    const promptForVolume = () =>
      dialogs.prompt({
        ...getNumberField(volumeDb, GAIN_RANGE_DB, 'dB'),
        title: name,
        label: 'Volume',
        onSubmit: (value) => changeTrack({ volumeDb: value }),
      });
    const promptForPan = () =>
      dialogs.prompt({
        ...getPanField(pan),
        title: name,
        onSubmit: (value) => changeTrack({ pan: value }),
      });
    return [
      { title: 'Rename', icon: Pencil, onPress: promptForName },
      {
        title: 'Volume',
        icon: Volume2,
        detail: formatDecibels(volumeDb),
        onPress: promptForVolume,
      },
      { title: 'Pan', icon: MoveHorizontal, detail: formatPan(pan), onPress: promptForPan },
    ];
  }

  function deleteTrack({ id, name, clips }: Track) {
    applyEdit((project) => removeTrack(project, id));
    if (clips.length === 0) return;
    dialogs.showToast(
      `Deleted “${name}” and ${formatCount(clips.length, 'clip')}. You can undo this.`,
    );
  }

  return (trackId) => {
    const { tracks } = session.getProject();
    const index = tracks.findIndex(({ id }) => id === trackId);
    const track = tracks[index];
    if (!track) return;
    const getMoveProps = (toIndex: number) => ({
      isDisabled: tracks[toIndex] === undefined,
      onPress: () => applyEdit((project) => moveTrack(project, trackId, toIndex)),
    });

    dialogs.showMenu({
      title: track.name,
      actions: [
        { title: 'Add a clip here', icon: Plus, onPress: () => session.openClipPicker(trackId) },
        ...getPromptActions(track),
        { title: 'Move up', icon: ArrowUp, ...getMoveProps(index - 1) },
        { title: 'Move down', icon: ArrowDown, ...getMoveProps(index + 1) },
        {
          title: 'Delete track',
          icon: Trash,
          isDestructive: true,
          onPress: () => deleteTrack(track),
        },
      ],
    });
  };
}
