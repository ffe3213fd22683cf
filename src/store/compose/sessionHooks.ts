import { useStore } from 'zustand';

import type { BeatRange, Project } from '@/domain/project/types';

import { getLoop, type ProjectSession, type SelectionState } from './projectSession';

export function useProject<Selected>(
  session: ProjectSession,
  selector: (project: Project) => Selected,
): Selected {
  return useStore(session.throttledHistory, (state) => selector(state.present));
}

export function useSelection<Selected>(
  session: ProjectSession,
  selector: (state: SelectionState) => Selected,
): Selected {
  return useStore(session.selection, selector);
}

export function useLoop(session: ProjectSession): BeatRange | null {
  const range = useSelection(session, (state) => state.range);
  const isLooping = useSelection(session, (state) => state.isLooping);
  const lengthBeats = useProject(session, (project) => project.lengthBeats);
  return getLoop(range, isLooping, lengthBeats);
}
