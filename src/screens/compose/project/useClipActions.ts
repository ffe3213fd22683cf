import {
  type ClipLocation,
  createDuplicate,
  findClip,
  insertClip,
  moveClip,
  removeClip,
  splitClip,
} from '@/domain/project/clipEdits';
import type { ProjectSession } from '@/store/compose/projectSession';

import { useComposeNavigation } from '../routes';
import { useProjectEdit } from './useProjectEdit';

type ClipAction = (clipId: string) => void;

export interface ClipActions {
  openEditor: ClipAction;
  openSettings: ClipAction;
  moveEarlier: ClipAction;
  moveLater: ClipAction;
  split: ClipAction;
  duplicate: ClipAction;
  remove: ClipAction;
}

/** What the selection bar and a screen reader can do with a clip. */
export function useClipActions(session: ProjectSession, openSettings: ClipAction): ClipActions {
  const navigation = useComposeNavigation();
  const applyEdit = useProjectEdit(session);

  function createAction(action: (location: ClipLocation) => void): ClipAction {
    return (clipId) => {
      const location = findClip(session.getProject(), clipId);
      if (location) action(location);
    };
  }

  const createMoveAction = (beats: number) =>
    createAction(({ clip, trackIndex }) =>
      applyEdit((project) => moveClip(project, clip.id, trackIndex, clip.startBeat + beats)),
    );

  return {
    openEditor: (clipId) => navigation.navigate('ClipEditor', { clipId }),
    openSettings,
    moveEarlier: createMoveAction(-1),
    moveLater: createMoveAction(1),
    split: (clipId) =>
      applyEdit((project) => splitClip(project, clipId, session.getPlayheadBeat())),
    duplicate: createAction(({ clip, track }) => {
      const duplicate = createDuplicate(clip);
      if (applyEdit((project) => insertClip(project, track.id, duplicate))) {
        session.selection.setState({ selectedId: duplicate.id });
      }
    }),
    remove(clipId) {
      applyEdit((project) => removeClip(project, clipId));
      session.selection.setState({ selectedId: null });
    },
  };
}
