import { useStore } from 'zustand';

import { loadProjectSummaries } from '@/db/projects/load';

import type { CoreStores } from '../coreStores';
import { createRequiredContext } from '../createStoreContext';
import { createProjectsStore, type ProjectsState, type ProjectsStore } from './projectsStore';

export interface ComposeStores {
  projects: ProjectsStore;
}

/** Loads the project list and reopens the last project. */
export async function loadComposeStores(core: CoreStores): Promise<ComposeStores> {
  const projects = createProjectsStore(await core.database.read(loadProjectSummaries), core);
  const { lastProjectId } = core.settings.getState();
  if (lastProjectId !== null) {
    // An unreadable project must not block the app. Opening it from the list reports the error.
    await projects
      .getState()
      .openProject(lastProjectId)
      .catch(() => null);
  }
  return { projects };
}

export const [ComposeContext, useComposeStores] =
  createRequiredContext<ComposeStores>('ComposeStores');

export function useProjects<Selected>(selector: (state: ProjectsState) => Selected): Selected {
  return useStore(useComposeStores().projects, selector);
}
