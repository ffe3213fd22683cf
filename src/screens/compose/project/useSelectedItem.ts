import { useShallow } from 'zustand/react/shallow';

import { type ClipLocation, findClip } from '@/domain/project/clipEdits';
import type { RatePoint } from '@/domain/project/types';
import type { ProjectSession } from '@/store/compose/projectSession';
import { useProject, useSelection } from '@/store/compose/sessionHooks';

export function useClipLocation(session: ProjectSession, clipId: string | null) {
  return useProject(
    session,
    useShallow((project) => (clipId === null ? null : findClip(project, clipId))),
  );
}

export interface SelectedItem {
  location: ClipLocation | null;
  ratePoint: RatePoint | null;
}

/** The selected clip or rate point, if it still exists. */
export function useSelectedItem(session: ProjectSession): SelectedItem {
  const selectedId = useSelection(session, (state) => state.selectedId);
  const location = useClipLocation(session, selectedId);
  const ratePoint = useProject(
    session,
    ({ ratePoints }) => ratePoints.find(({ id }) => id === selectedId) ?? null,
  );
  return { location, ratePoint };
}
